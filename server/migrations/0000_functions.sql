CREATE EXTENSION IF NOT EXISTS pg_trgm;
--> statement-breakpoint
CREATE EXTENSION IF NOT EXISTS unaccent;
--> statement-breakpoint
-- Removes case and accents. The ICU collation lower-cases every script, whatever the database's locale.
CREATE FUNCTION fold_text(value text) RETURNS text LANGUAGE sql IMMUTABLE PARALLEL SAFE STRICT
  RETURN lower(public.unaccent('public.unaccent'::regdictionary, normalize(value, NFKC)) COLLATE "und-x-icu");
--> statement-breakpoint
-- Escapes after folding, because folding turns full-width forms into the LIKE wildcards.
CREATE FUNCTION to_contains_pattern(value text) RETURNS text LANGUAGE sql IMMUTABLE PARALLEL SAFE STRICT
  RETURN '%' || regexp_replace(fold_text(value), '([\\%_])', '\\\1', 'g') || '%';
--> statement-breakpoint
-- Extends fold_text: drops Hebrew and Arabic vowel marks and invisible characters, and unifies the forms of sigma and alef.
CREATE FUNCTION fold_search_text(value text) RETURNS text LANGUAGE sql IMMUTABLE PARALLEL SAFE
  RETURN CASE WHEN octet_length(value) = length(value) THEN lower(value COLLATE "C") ELSE translate(
    regexp_replace(
      fold_text(replace(value, U&'\00AD', '')) COLLATE "C",
      '[\u0300-\u036F\u0591-\u05BD\u05BF-\u05C7\u0640\u064B-\u065F\u0670\u200B-\u200F\u202A-\u202E\u2060-\u2069\uFE00-\uFE0F]', '', 'g'),
    U&'\03C2\0622\0623\0625', U&'\03C3\0627\0627\0627') END;
--> statement-breakpoint
-- Folds value and puts one space before each token, so that a word's start is found with LIKE '% word%'.
-- A token is a word of a script that is written with spaces, the Arabic article, or any other single character.
CREATE FUNCTION to_search_text(value text) RETURNS text LANGUAGE plpgsql IMMUTABLE PARALLEL SAFE STRICT AS $$
DECLARE
  search_text text COLLATE "C" := ' ' || fold_search_text(value);
BEGIN
  search_text := regexp_replace(
    search_text,
    '[^ 0-9a-z\u00C0-\u05BD\u05D0-\u05F2\u0620-\u0669\u066E-\u06D3\u06D5-\u0963\u0966-\u0DFF]', ' \& ', 'g');
  search_text := regexp_replace(search_text, ' \u0648?(?:[\u0628\u0641\u0643]?\u0627|\u0644)\u0644', '\& ', 'g');
  RETURN rtrim(regexp_replace(search_text, '\s\s+', ' ', 'g'));
END $$;
--> statement-breakpoint
-- The index terms of a result of to_search_text: each word, cut to 32 characters, and each pair of adjacent characters
-- of an unspaced script. PostgreSQL's own parser is not used, because it depends on the locale and cannot split those.
-- COST keeps the planner from computing the terms row by row in place of reading the index.
CREATE FUNCTION to_search_terms(search_text text) RETURNS tsvector LANGUAGE plpgsql IMMUTABLE PARALLEL SAFE STRICT COST 1000 AS $$
DECLARE
  tokens text[] COLLATE "C" := string_to_array(ltrim(search_text), ' ');
BEGIN
  -- Short ASCII text is the usual message, and needs no query.
  IF octet_length(search_text) = length(search_text) AND length(search_text) < 2000 AND search_text COLLATE "C" !~ '\S{33}' THEN
    RETURN array_to_tsvector(tokens);
  END IF;
  RETURN array_to_tsvector(ARRAY(
    SELECT term FROM (
      SELECT term, sum(octet_length(term)) OVER (ROWS UNBOUNDED PRECEDING) AS total_size_bytes FROM (
        SELECT DISTINCT CASE
          WHEN least(ascii(token), ascii(next_token)) >= x'0E00'::int AND length(token || next_token) = 2 THEN token || next_token
          ELSE left(token, 32) END AS term
        FROM unnest(tokens, tokens[2:]) AS pairs (token, next_token)) terms) sized_terms
    -- The capacity of a tsvector.
    WHERE total_size_bytes < 1048576));
END $$;
--> statement-breakpoint
-- Matches the vectors that have, for each term of search_text, a term that starts with it.
-- A tsvector's text form quotes its terms as a tsquery expects, and no term contains a space.
CREATE FUNCTION to_prefix_query(search_text text) RETURNS tsquery LANGUAGE sql IMMUTABLE PARALLEL SAFE STRICT
  RETURN (replace(to_search_terms(search_text)::text, ' ', ':* & ') || ':*')::tsquery;
--> statement-breakpoint
-- Returns up to 2,000 characters of body that match the first of patterns that title does not match, or else its start.
CREATE FUNCTION find_search_passage(title text, body text, patterns text[]) RETURNS text LANGUAGE plpgsql IMMUTABLE PARALLEL SAFE STRICT AS $$
DECLARE
  pattern text := (SELECT candidate FROM unnest(patterns) candidate WHERE to_search_text(title) NOT LIKE candidate LIMIT 1);
  remainder text := body;
  passage text;
  ellipsis text := '';
BEGIN
  WHILE pattern IS NOT NULL AND octet_length(body) > 2000 AND remainder <> '' LOOP
    -- Unlike left() and substr(), the cast does not count the characters of the whole remainder.
    passage := remainder::varchar(2000);
    IF to_search_text(passage) LIKE pattern THEN
      RETURN ellipsis || passage || CASE WHEN passage = remainder THEN '' ELSE '…' END;
    END IF;
    -- Passages overlap, and start after a space where there is one.
    remainder := right(remainder, -(1600 + strpos(substr(passage, 1601, 100), ' ')));
    ellipsis := '…';
  END LOOP;
  RETURN left(body, 2000);
END $$;

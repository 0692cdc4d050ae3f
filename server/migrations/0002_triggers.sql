CREATE FUNCTION reject_audit_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  RAISE EXCEPTION 'audit_entries is append-only: % is not allowed', TG_OP;
END
$$;
--> statement-breakpoint
CREATE TRIGGER audit_entries_append_only BEFORE UPDATE OR DELETE OR TRUNCATE ON audit_entries
  FOR EACH STATEMENT EXECUTE FUNCTION reject_audit_change();
--> statement-breakpoint
-- Triggers keep search_entries in step with the searched tables, in the transaction of each change.
CREATE FUNCTION save_search_entry(source search_source, target_id uuid, org_id uuid, scope_id uuid, sort_at timestamptz, content text)
RETURNS void LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO search_entries (source, target_id, org_id, scope_id, sort_at, search_text)
  VALUES (source, target_id, org_id, scope_id, sort_at, to_search_text(content))
  ON CONFLICT ON CONSTRAINT search_entries_pkey
  DO UPDATE SET scope_id = excluded.scope_id, sort_at = excluded.sort_at, search_text = excluded.search_text;
END $$;
--> statement-breakpoint
CREATE FUNCTION delete_search_entry() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  DELETE FROM search_entries WHERE target_id = OLD.id AND source = TG_ARGV[0]::search_source;
  RETURN NULL;
END $$;
--> statement-breakpoint
CREATE FUNCTION index_user() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM save_search_entry('user', NEW.id, NEW.org_id, NEW.org_id, NEW.created_at, NEW.name || ' ' || split_part(NEW.email, '@', 1));
  RETURN NULL;
END $$;
--> statement-breakpoint
CREATE TRIGGER users_search_save AFTER INSERT OR UPDATE OF name, email ON users
  FOR EACH ROW EXECUTE FUNCTION index_user();
--> statement-breakpoint
CREATE FUNCTION index_message() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM save_search_entry('message', NEW.id, org_id, id, NEW.sent_at, NEW.body) FROM channels WHERE id = NEW.channel_id;
  RETURN NULL;
END $$;
--> statement-breakpoint
CREATE TRIGGER messages_search_save AFTER INSERT OR UPDATE OF body ON messages
  FOR EACH ROW EXECUTE FUNCTION index_message();
--> statement-breakpoint
CREATE FUNCTION index_task() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM save_search_entry('task', NEW.id, NEW.org_id, NEW.workspace_id, NEW.created_at, NEW.title || ' ' || NEW.description);
  RETURN NULL;
END $$;
--> statement-breakpoint
CREATE TRIGGER tasks_search_save AFTER INSERT OR UPDATE OF title, description, workspace_id ON tasks
  FOR EACH ROW EXECUTE FUNCTION index_task();
--> statement-breakpoint
CREATE TRIGGER tasks_search_delete AFTER DELETE ON tasks
  FOR EACH ROW EXECUTE FUNCTION delete_search_entry('task');
--> statement-breakpoint
CREATE FUNCTION index_event() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM save_search_entry('event', NEW.id, org_id, id, NEW.start, NEW.title) FROM workspaces WHERE id = NEW.workspace_id;
  RETURN NULL;
END $$;
--> statement-breakpoint
CREATE TRIGGER events_search_save AFTER INSERT OR UPDATE OF title, start, workspace_id ON events
  FOR EACH ROW EXECUTE FUNCTION index_event();
--> statement-breakpoint
CREATE FUNCTION index_purchase_order() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM save_search_entry(
    'purchase_order', NEW.id, NEW.org_id, NEW.org_id, NEW.created_at, concat_ws(' ', NEW.number, NEW.supplier, NEW.description));
  RETURN NULL;
END $$;
--> statement-breakpoint
CREATE TRIGGER purchase_orders_search_save AFTER INSERT OR UPDATE OF number, supplier, description ON purchase_orders
  FOR EACH ROW EXECUTE FUNCTION index_purchase_order();
--> statement-breakpoint
-- Repeats name with its joined words apart, so that "report" finds "AnnualReport2026.pdf".
CREATE FUNCTION expand_document_name(name text) RETURNS text LANGUAGE sql IMMUTABLE PARALLEL SAFE STRICT
  RETURN name || ' ' || regexp_replace(name COLLATE "und-x-icu", '[[:lower:]](?=[[:upper:][:digit:]])', '\& ', 'g');
--> statement-breakpoint
-- The entry includes the name, so that a query can have one word in the name and another in the text.
CREATE FUNCTION save_document_text_entry(target_id uuid) RETURNS void LANGUAGE plpgsql AS $$
BEGIN
  PERFORM save_search_entry(
    'document_text', id, org_id, coalesce(workspace_id, org_id), updated_at, expand_document_name(name) || ' ' || content)
  FROM documents JOIN document_texts ON document_id = id WHERE id = target_id;
END $$;
--> statement-breakpoint
CREATE FUNCTION index_document() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM save_search_entry(
    'document_name', NEW.id, NEW.org_id, coalesce(NEW.workspace_id, NEW.org_id), NEW.updated_at, expand_document_name(NEW.name));
  IF NEW.name <> OLD.name THEN
    PERFORM save_document_text_entry(NEW.id);
  END IF;
  RETURN NULL;
END $$;
--> statement-breakpoint
CREATE TRIGGER documents_search_save AFTER INSERT OR UPDATE OF name, updated_at ON documents
  FOR EACH ROW EXECUTE FUNCTION index_document();
--> statement-breakpoint
CREATE TRIGGER documents_search_delete AFTER DELETE ON documents
  FOR EACH ROW EXECUTE FUNCTION delete_search_entry('document_name');
--> statement-breakpoint
CREATE FUNCTION index_document_text() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF TG_OP = 'DELETE' THEN
    DELETE FROM search_entries WHERE target_id = OLD.document_id AND source = 'document_text';
  ELSE
    PERFORM save_document_text_entry(NEW.document_id);
  END IF;
  RETURN NULL;
END $$;
--> statement-breakpoint
CREATE TRIGGER document_texts_search_change AFTER INSERT OR UPDATE OR DELETE ON document_texts
  FOR EACH ROW EXECUTE FUNCTION index_document_text();

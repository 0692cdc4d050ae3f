import {expect, test} from 'vitest';
import {createTestTeam} from '../../../test/factories.ts';
import {createTextDocument, fetchResults, searchMessage, sliceRanges} from '../../../test/searchFactories.ts';

async function findHighlights(body, query) {
  const results = await searchMessage(body, query);
  return results.flatMap(result => sliceRanges(result.snippet, result.snippetMatches));
}

async function searchDocument(filename, content, query) {
  const team = await createTestTeam();
  await createTextDocument(team, filename, content);
  const [result] = await fetchResults(team.member, query, {targetType: 'document'});
  return result;
}

test.each([
  ['the start of a word', 'Import of portable racking', 'port', ['port']],
  ['words in another order', 'The depot in Lyon', 'lyon depot', ['depot', 'Lyon']],
  ['a word on a later line', 'Depot\nLyon', 'lyon', ['Lyon']],
  ['an accented word', 'Le CAFÉ de Zürich', 'zurich cafe', ['CAFÉ', 'Zürich']],
  ['a plain word from an accented query', 'The Lodz depot', 'Łódź', ['Lodz']],
  ['a decomposed accent', 'Cafe\u0301 re\u0301sume\u0301', 'résumé', ['re\u0301sume\u0301']],
  ['a sharp s', 'Große Straße', 'strasse', ['Straße']],
  ['a ligature', 'Œuvre: ﬁnal oﬃce', 'office', ['oﬃce']],
  ['a soft hyphen', 'Lager\u00ADhalle', 'lagerhalle', ['Lager\u00ADhalle']],
  ['a dotted capital I', 'İSTANBUL', 'istanbul', ['İSTANBUL']],
  ['full-width letters', 'ＬＹＯＮ', 'lyon', ['ＬＹＯＮ']],
  ['a word after surrogate pairs', '🎉👍🏽 𠮷 Lyon', 'lyon', ['Lyon']],
  ['an emoji', 'Well done🎉', '🎉', ['🎉']],
  ['Cyrillic', 'Новый СКЛАД готов', 'склад', ['СКЛАД']],
  ['Greek', 'Η αποθήκη', 'ΑΠΟΘΗΚΗ', ['αποθήκη']],
  ['a Greek prefix that ends in sigma', 'οδόστρωμα', 'ΟΔΟΣ', ['οδόσ']],
  ['Arabic with vowel marks', 'هذا مُستودع جديد', 'مستودع', ['مُستودع']],
  ['Arabic after the article', 'وصل المستودع', 'مستودع', ['مستودع']],
  ['Arabic with the article', 'وصل المستودع', 'المست', ['المست']],
  ['Hindi', 'नया गोदाम तैयार है।', 'गोदाम', ['गोदाम']],
  ['one Chinese character', '上海仓库已经开业', '库', ['库']],
  ['the last Chinese character', '上海仓库已经开业', '业', ['业']],
  ['two Chinese characters', '上海仓库已经开业', '仓库', ['仓库']],
  ['a longer Japanese word', '株式会社東京倉庫です', '東京倉庫', ['東京倉庫']],
  ['a Latin word inside Japanese', '来週Lyonへ行く', 'lyon', ['Lyon']],
  ['half-width katakana', '都市ｶﾞｽ料金', 'ガス', ['ｶﾞｽ']],
  ['Korean', '부산물류창고에서', '창고', ['창고']],
  ['Thai', 'เปิดคลังสินค้าใหม่', 'สินค้า', ['สินค้า']],
  ['a long identifier', `Key ${'a1'.repeat(40)}`, 'a1'.repeat(30), ['a1'.repeat(30)]],
  ['words in quotation marks', 'The depot in Lyon', '“Lyon depot”?', ['depot', 'Lyon']],
])('highlights %s', async (_title, body, query, expected) => {
  expect(await findHighlights(body, query)).toEqual(expected);
});

const SYNTAX_QUERIES = [
  '%',
  '_',
  '100%',
  'a_c',
  "'",
  '"',
  "o'brien",
  '&',
  'a|b',
  '!x',
  'a:*',
  '\\',
  'a\\b',
  'c++',
  '[',
];

test.each(SYNTAX_QUERIES)('finds %s as text', async query => {
  expect(await findHighlights(`See ${query} now`, query)).toEqual([query]);
});

test.each([...SYNTAX_QUERIES, '％'])('does not read %s as an operator', async query => {
  expect(await searchMessage('abc 1000 a b c', query)).toEqual([]);
});

test.each([
  ['one of the words is missing', 'The depot in Lyon', 'lyon harbour'],
  ['the query is the middle of a word', 'Import duties', 'port'],
  ['the pairs of a Japanese word occur apart', '東京と京都', '東京都'],
  ['a long word differs near its end', `${'a'.repeat(40)}x`, `${'a'.repeat(40)}y`],
  ['the query is blank', 'The depot', '  '],
  ['the query is only a combining mark', 'The depot', '\u0301'],
])('finds nothing when %s', async (_title, body, query) => {
  expect(await searchMessage(body, query)).toEqual([]);
});

test.each([
  ['Q4_operations-report.pdf', 'oper', ['oper']],
  ['AnnualReport2026.pdf', 'report 2026', ['Report2026']],
  ['Résumé.docx', 'resume.docx', ['Résumé.docx']],
])('highlights the name %s for "%s"', async (filename, query, expected) => {
  const {title, titleMatches} = await searchDocument(filename, 'Notes', query);

  expect(sliceRanges(title, titleMatches)).toEqual(expected);
});

test('the snippet of a long text starts at a word shortly before the match', async () => {
  const filler = 'Große Paletten für Zürich. '.repeat(2000);

  const {snippet} = await searchDocument('Lease.txt', `${filler}Demurrage applies. ${filler}`, 'demurrage');

  expect(snippet).toMatch(/^…Paletten für Zürich\. Demurrage applies\. .{100,140}…$/);
});

test('the snippet shows the word that is not in the name', async () => {
  const content = `${'Warehousing terms. '.repeat(500)}Signed in Lyon`;

  const {snippet} = await searchDocument('Warehousing.txt', content, 'warehousing lyon');

  expect(snippet).toContain('Lyon');
});

test.each([1599, 1999, 3199])('an unspaced word at offset %i is highlighted whole', async offset => {
  const content = `${'𠮷'.repeat(offset)}東京倉庫${'𠮷'.repeat(3000)}`;

  const {snippet, snippetMatches} = await searchDocument('Lease.txt', content, '東京倉庫');

  expect(sliceRanges(snippet, snippetMatches)).toEqual(['東京倉庫']);
});

test('a snippet never splits a surrogate pair', async () => {
  const [{snippet}] = await searchMessage(`${'🎉'.repeat(50)}東京${'🎉'.repeat(200)}`, '京');

  expect(snippet).toMatch(/^…🎉+東京🎉+…$/u);
});

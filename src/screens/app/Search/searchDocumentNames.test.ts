import {searchDocumentNames} from './searchDocumentNames';

function findHighlights(name, query) {
  const results = searchDocumentNames([{id: '1', name, updatedAt: '2027-01-05T09:00:00Z'}], query);
  return results.map(({title, titleMatches}) => titleMatches.map(({start, end}) => title.slice(start, end)));
}

test.each([
  ['Warehouse lease.docx', 'LEASE ware', ['Ware', 'lease']],
  ['Cafe\u0301 menu.pdf', 'café', ['Cafe\u0301']],
  ['Große Straße.pdf', 'strasse', ['Straße']],
  ['Łódź oﬃce.pdf', 'office lodz', ['Łódź', 'oﬃce']],
  ['ΟΔΟΣ.pdf', 'οδός', ['ΟΔΟΣ']],
  ['𠮷野家の倉庫.pdf', '倉庫', ['倉庫']],
  ['부산창고.pdf', '창고', ['창고']],
])('highlights %s for "%s"', (name, query, expected) => {
  expect(findHighlights(name, query)).toEqual([expected]);
});

test.each(['lease lyon', '.*'])('"%s" does not match a name that lacks it', query => {
  expect(findHighlights('Warehouse lease.docx', query)).toEqual([]);
});

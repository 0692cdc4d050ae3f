import {findMentionedUsers, findMentionQuery, insertMention, parseTextSegments, suggestUsers} from './mentions';

const users = ['Chloé Marchand', 'Олена Шевчук', '田中芽衣', 'Ana', 'Ana Silva'].map(name => ({id: name, name}));
const getNames = matchedUsers => matchedUsers.map(user => user.name);

test.each([
  ['Ask @chloe', 'Chloé Marchand'],
  ['(@шев', 'Олена Шевчук'],
  ['こんにちは@田中', '田中芽衣'],
  ['@Ana S', 'Ana Silva'],
])('typing "%s" suggests %s', (text, expectedName) => {
  expect(getNames(suggestUsers(users, findMentionQuery(text).query))).toEqual([expectedName]);
});

test.each(['ana@ex', 'josé@ex', 'Meet @ noon', 'No sign'])('typing "%s" suggests nobody', text => {
  expect(findMentionQuery(text)).toBeUndefined();
});

test('a picked user replaces the query at the caret', () => {
  const text = 'Ask @chl today';

  expect(insertMention(text, findMentionQuery(text, 8), users[0])).toBe('Ask @Chloé Marchand today');
});

test.each([
  ['@Chloé Marchand, please', ['Chloé Marchand']],
  ['Thanks (@Олена Шевчук)!', ['Олена Шевчук']],
  ['@田中芽衣さん、お願いします', ['田中芽衣']],
  ['@Ana Silva? Or @Ana.', ['Ana Silva', 'Ana']],
  ['Write to sales@Ana.example', []],
  ['@Anatol', []],
  ['https://social.example/@Ana', []],
])('"%s" tags %j', (text, expectedNames) => {
  expect(getNames(findMentionedUsers(text, users))).toEqual(expectedNames);
});

test.each([
  ['See https://example.com/a?b=1.', ['https://example.com/a?b=1']],
  ['(www.example.com)', ['https://www.example.com']],
  ['Https://example.com/Wiki_(page)', ['https://example.com/Wiki_(page)']],
  ['javascript:alert(1) file:///notes.txt', []],
])('"%s" links to %j', (text, expectedUrls) => {
  expect(parseTextSegments(text, []).flatMap(segment => segment.url ?? [])).toEqual(expectedUrls);
});

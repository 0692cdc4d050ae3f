import {formatLink, parseLink} from './links';

const ID = '0b9f6c1e-52d4-4c7a-9a55-3f0e8d7c6b21';

test.each(['channel', 'document', 'task', 'event', 'purchase_order', 'dashboard'])(
  'a link with the target type %s survives formatting',
  targetType => {
    const link = {target: {targetType, id: ID}};

    expect(parseLink(formatLink(link))).toEqual(link);
  },
);

test('a link carries its parameters', () => {
  expect(parseLink(`portico://channels/${ID}?sequence=42&section=comments&notification=${ID}`)).toEqual({
    target: {targetType: 'channel', id: ID, sequence: 42, section: 'comments'},
    notificationId: ID,
  });
});

test("an event's occurrenceStart survives formatting", () => {
  const link = {target: {targetType: 'event', id: ID, occurrenceStart: '2027-03-29T07:30:00.000Z'}};

  expect(parseLink(formatLink(link))).toEqual(link);
});

test.each(['0', '-1', '99999999999', 'first'])('ignores the sequence %s', sequence => {
  expect(parseLink(`portico://channels/${ID}?sequence=${sequence}`).target.sequence).toBeUndefined();
});

test.each([
  'portico://auth/callback?authorizationCode=abc',
  'portico://documents/../admin',
  `portico://documents/${ID}/versions`,
  `portico://users/${ID}`,
  `https://example.com/documents/${ID}`,
  '',
])('"%s" names no item', url => {
  expect(parseLink(url)).toBeUndefined();
});

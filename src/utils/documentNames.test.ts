import {createDocumentNameRule, incrementNameSuffix, keepExtension, toNameKey} from './documentNames';

test('names are the same across case and normal form', () => {
  expect(toNameKey('RE\u0301SUME\u0301.pdf')).toBe(toNameKey('r\u00e9sum\u00e9.PDF'));
});

test.each([
  ['Report.pdf', 'Report (2).pdf'],
  ['Report (2).pdf', 'Report (3).pdf'],
  ['Budget (2027).xlsx', 'Budget (2027) (2).xlsx'],
  ['Release 1.2', 'Release 1.2 (2)'],
])('the name after %s is %s', (name, expected) => {
  expect(incrementNameSuffix(name)).toBe(expected);
});

test.each([
  ['Roadmap ', 'plan.pdf', 'Roadmap.pdf'],
  ['Roadmap.PDF', 'plan.pdf', 'Roadmap.PDF'],
  ['Dock.jpeg', 'photo.jpg', 'Dock.jpeg'],
  ['Roadmap', 'README', 'Roadmap'],
])('"%s" typed for %s gives %s', (typedName, originalName, expected) => {
  expect(keepExtension(typedName, originalName)).toBe(expected);
});

test('the name limit counts the extension that will be added', () => {
  expect(createDocumentNameRule('plan.pdf')('a'.repeat(252))).toBe('Use at most 255 characters.');
});

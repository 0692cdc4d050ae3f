import {expect, test} from 'vitest';
import {extractFlatDocumentText} from './flatDocumentText.ts';

test.each([
  ['a word in two styles is joined', '<text:p>de<text:span text:style-name="T1">pot</text:span></text:p>', 'depot'],
  ['headings and tabs separate words', '<text:h>Lyon</text:h><text:p>bay<text:tab/>4</text:p>', 'Lyon bay 4'],
  ['an entity is decoded once', '<text:p>R&amp;D &lt;b&gt; &amp;lt;</text:p>', 'R&D <b> &lt;'],
  ['an embedded image is left out', '<text:p>Plan<office:binary-data>iVBO\nRw0K</office:binary-data></text:p>', 'Plan'],
  ['a tracked deletion is left out', '<text:deletion><text:p>Old</text:p></text:deletion><text:p>New</text:p>', 'New'],
])('%s', (_title, body, expected) => {
  expect(extractFlatDocumentText(`<dc:creator>Amara</dc:creator><office:master-styles/>${body}`)).toBe(expected);
});

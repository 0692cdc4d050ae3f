const NON_TEXT_ELEMENT =
  /<(office:binary-data|office:meta|office:settings|text:deletion|text:note-citation)(?: [^>]*)?(?<!\/)>.*?<\/\1>/gs;
const SEPARATING_TAG = /<\/?text:(?:p|h|s|tab|line-break)(?: [^>]*|\/)?>/g;
const ANY_TAG = /<[^>]*>/g;
// LibreOffice uses numeric references only for tabs and line ends.
const CHARACTER_BY_ENTITY: Record<string, string> = {
  '&amp;': '&',
  '&lt;': '<',
  '&gt;': '>',
  '&quot;': '"',
  '&apos;': "'",
};

/**
 * Returns the text of a flat OpenDocument file, from its headers and footers on.
 * `xml` must be LibreOffice's own output, which escapes every angle bracket and has no CDATA section.
 */
export function extractFlatDocumentText(xml: string): string {
  return xml
    .slice(xml.indexOf('<office:master-styles'))
    .replace(NON_TEXT_ELEMENT, '')
    .replace(SEPARATING_TAG, ' ')
    .replace(ANY_TAG, '')
    .replace(/&#?\w+;/g, entity => CHARACTER_BY_ENTITY[entity] ?? ' ')
    .replace(/\s+/g, ' ')
    .trim();
}

import {strToU8, zipSync} from 'fflate';

const OPEN_XML = 'http://schemas.openxmlformats.org';
const RELATIONSHIP_TYPES = `${OPEN_XML}/officeDocument/2006/relationships`;
const CONTENT_TYPE_PREFIX = 'application/vnd.openxmlformats-officedocument';

function escapeXml(text: string): string {
  return text.replaceAll('&', '&amp;').replaceAll('<', '&lt;');
}

function createRelationships(type: string, target: string): string {
  return `<Relationships xmlns="${OPEN_XML}/package/2006/relationships">
    <Relationship Id="rId1" Type="${RELATIONSHIP_TYPES}/${type}" Target="${target}"/></Relationships>`;
}

function createPackage(
  mainPartName: string,
  contentTypes: Record<string, string>,
  parts: Record<string, string>,
): Buffer {
  const overrides = Object.entries(contentTypes).map(
    ([name, type]) => `<Override PartName="/${name}" ContentType="${CONTENT_TYPE_PREFIX}.${type}+xml"/>`,
  );
  const allParts = {
    '[Content_Types].xml': `<Types xmlns="${OPEN_XML}/package/2006/content-types">
      <Default Extension="rels" ContentType="application/vnd.openxmlformats-package.relationships+xml"/>
      ${overrides.join('')}</Types>`,
    '_rels/.rels': createRelationships('officeDocument', mainPartName),
    ...parts,
  };
  return Buffer.from(zipSync(Object.fromEntries(Object.entries(allParts).map(([name, xml]) => [name, strToU8(xml)]))));
}

function createParagraph(text: string, lineIndex: number): string {
  const [pageBreak, textStyle] =
    lineIndex === 0 ? ['<w:pageBreakBefore/>', '<w:b/><w:sz w:val="44"/>'] : ['', '<w:sz w:val="26"/>'];
  return `<w:p><w:pPr>${pageBreak}<w:spacing w:after="240"/></w:pPr>
    <w:r><w:rPr><w:rFonts w:ascii="Arial" w:hAnsi="Arial"/>${textStyle}</w:rPr><w:t>${escapeXml(text)}</w:t></w:r></w:p>`;
}

/** One page for each of `pageTexts`. A page's first line is its heading. */
export function createDocx(...pageTexts: string[]): Buffer {
  const paragraphs = pageTexts.flatMap(pageText => pageText.split('\n').map(createParagraph));
  return createPackage(
    'word/document.xml',
    {'word/document.xml': 'wordprocessingml.document.main'},
    {
      'word/document.xml': `<w:document xmlns:w="${OPEN_XML}/wordprocessingml/2006/main">
        <w:body>${paragraphs.join('')}</w:body></w:document>`,
    },
  );
}

function createCell(value: string | number): string {
  return typeof value === 'number'
    ? `<c><v>${value}</v></c>`
    : `<c t="inlineStr"><is><t>${escapeXml(value)}</t></is></c>`;
}

export function createXlsx(...rows: (string | number)[][]): Buffer {
  const namespace = `xmlns="${OPEN_XML}/spreadsheetml/2006/main"`;
  const rowElements = rows.map((cells, index) => `<row r="${index + 1}">${cells.map(createCell).join('')}</row>`);
  return createPackage(
    'xl/workbook.xml',
    {'xl/workbook.xml': 'spreadsheetml.sheet.main', 'xl/sheet.xml': 'spreadsheetml.worksheet'},
    {
      'xl/workbook.xml': `<workbook ${namespace} xmlns:r="${RELATIONSHIP_TYPES}">
        <sheets><sheet name="Budget" sheetId="1" r:id="rId1"/></sheets></workbook>`,
      'xl/_rels/workbook.xml.rels': createRelationships('worksheet', 'sheet.xml'),
      'xl/sheet.xml': `<worksheet ${namespace}><cols><col min="1" max="1" width="24" customWidth="1"/></cols>
        <sheetData>${rowElements.join('')}</sheetData></worksheet>`,
    },
  );
}

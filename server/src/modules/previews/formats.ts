interface FormatName {
  name: string;
  /** Lower case, without the dot. */
  extensions: string[];
}

/** LibreOffice converts it to PDF. Without a pinned `importFilter` it would open any bytes as plain text. */
export interface OfficeFormat extends FormatName {
  category: 'writer' | 'spreadsheet' | 'graphics';
  importFilter: string;
}

interface PlainFormat extends FormatName {
  category: 'pdf' | 'image' | 'text' | 'table';
}

export type PreviewFormat = OfficeFormat | PlainFormat;

export const PREVIEW_KIND_BY_CATEGORY = {
  pdf: 'pdf',
  writer: 'pdf',
  spreadsheet: 'pdf',
  graphics: 'pdf',
  image: 'image',
  text: 'text',
  table: 'table',
} as const;

function defineFormat(category: PlainFormat['category'], name: string, extensions: string[]): PlainFormat {
  return {category, name, extensions};
}

function defineWriterFormat(name: string, extensions: string[], importFilter: string): OfficeFormat {
  return {category: 'writer', name, extensions, importFilter};
}

function defineSpreadsheetFormat(name: string, extensions: string[], importFilter: string): OfficeFormat {
  return {category: 'spreadsheet', name, extensions, importFilter};
}

function defineGraphicsFormat(name: string, extensions: string[], importFilter: string): OfficeFormat {
  return {category: 'graphics', name, extensions, importFilter};
}

/** docs/formats.md lists the same formats in the same order. */
export const PREVIEW_FORMATS: PreviewFormat[] = [
  defineFormat('pdf', 'PDF', ['pdf']),

  defineWriterFormat('Word document', ['docx'], 'MS Word 2007 XML'),
  defineWriterFormat('Word macro-enabled document', ['docm'], 'MS Word 2007 XML VBA'),
  defineWriterFormat('Word template', ['dotx', 'dotm'], 'MS Word 2007 XML Template'),
  defineWriterFormat('Word 97–2003 document', ['doc'], 'MS Word 97'),
  defineWriterFormat('Word 97–2003 template', ['dot'], 'MS Word 97 Vorlage'),
  defineWriterFormat('OpenDocument text', ['odt'], 'writer8'),
  defineWriterFormat('OpenDocument text template', ['ott'], 'writer8_template'),
  defineWriterFormat('Flat OpenDocument text', ['fodt'], 'OpenDocument Text Flat XML'),
  defineWriterFormat('Rich Text Format', ['rtf'], 'Rich Text Format'),
  defineWriterFormat('WordPerfect', ['wpd'], 'WordPerfect'),
  defineWriterFormat('Apple Pages', ['pages'], 'Apple Pages'),

  defineSpreadsheetFormat('Excel workbook', ['xlsx'], 'Calc MS Excel 2007 XML'),
  defineSpreadsheetFormat('Excel macro-enabled workbook', ['xlsm'], 'Calc MS Excel 2007 VBA XML'),
  defineSpreadsheetFormat('Excel binary workbook', ['xlsb'], 'Calc MS Excel 2007 Binary'),
  defineSpreadsheetFormat('Excel template', ['xltx', 'xltm'], 'Calc MS Excel 2007 XML Template'),
  defineSpreadsheetFormat('Excel 97–2003 workbook', ['xls'], 'MS Excel 97'),
  defineSpreadsheetFormat('Excel 97–2003 template', ['xlt'], 'MS Excel 97 Vorlage/Template'),
  defineSpreadsheetFormat('OpenDocument spreadsheet', ['ods'], 'calc8'),
  defineSpreadsheetFormat('OpenDocument spreadsheet template', ['ots'], 'calc8_template'),
  defineSpreadsheetFormat('Flat OpenDocument spreadsheet', ['fods'], 'OpenDocument Spreadsheet Flat XML'),
  defineSpreadsheetFormat('Apple Numbers', ['numbers'], 'Apple Numbers'),

  defineGraphicsFormat('PowerPoint presentation', ['pptx'], 'Impress MS PowerPoint 2007 XML'),
  defineGraphicsFormat('PowerPoint macro-enabled presentation', ['pptm'], 'Impress MS PowerPoint 2007 XML VBA'),
  defineGraphicsFormat('PowerPoint show', ['ppsx'], 'Impress MS PowerPoint 2007 XML AutoPlay'),
  defineGraphicsFormat('PowerPoint template', ['potx', 'potm'], 'Impress MS PowerPoint 2007 XML Template'),
  defineGraphicsFormat('PowerPoint 97–2003 presentation', ['ppt'], 'MS PowerPoint 97'),
  defineGraphicsFormat('PowerPoint 97–2003 show', ['pps'], 'MS PowerPoint 97 AutoPlay'),
  defineGraphicsFormat('PowerPoint 97–2003 template', ['pot'], 'MS PowerPoint 97 Vorlage'),
  defineGraphicsFormat('OpenDocument presentation', ['odp'], 'impress8'),
  defineGraphicsFormat('OpenDocument presentation template', ['otp'], 'impress8_template'),
  defineGraphicsFormat('Flat OpenDocument presentation', ['fodp'], 'OpenDocument Presentation Flat XML'),
  defineGraphicsFormat('Apple Keynote', ['key'], 'Apple Keynote'),

  defineGraphicsFormat('Visio drawing', ['vsdx', 'vsdm'], 'Visio Document'),
  defineGraphicsFormat('Visio 2003–2010 drawing', ['vsd'], 'Visio Document'),
  defineGraphicsFormat('Publisher', ['pub'], 'Publisher Document'),
  defineGraphicsFormat('OpenDocument drawing', ['odg'], 'draw8'),
  defineGraphicsFormat('OpenDocument drawing template', ['otg'], 'draw8_template'),
  defineGraphicsFormat('Windows Metafile', ['wmf'], 'WMF - MS Windows Metafile'),
  defineGraphicsFormat('Enhanced Metafile', ['emf'], 'EMF - MS Windows Metafile'),

  defineFormat('image', 'JPEG', ['jpg', 'jpeg', 'jfif']),
  defineFormat('image', 'PNG', ['png']),
  defineFormat('image', 'GIF', ['gif']),
  defineFormat('image', 'WebP', ['webp']),
  defineFormat('image', 'HEIC', ['heic', 'heif']),
  defineFormat('image', 'AVIF', ['avif']),
  defineFormat('image', 'TIFF', ['tif', 'tiff']),
  defineFormat('image', 'BMP', ['bmp']),
  defineFormat('image', 'SVG', ['svg']),

  defineFormat('table', 'CSV', ['csv']),
  defineFormat('table', 'TSV', ['tsv']),

  defineFormat('text', 'Plain text', ['txt', 'log']),
  defineFormat('text', 'Markdown', ['md', 'markdown']),
  defineFormat('text', 'reStructuredText', ['rst']),
  defineFormat('text', 'AsciiDoc', ['adoc']),
  defineFormat('text', 'LaTeX', ['tex']),
  defineFormat('text', 'E-mail message', ['eml']),
  defineFormat('text', 'iCalendar', ['ics']),
  defineFormat('text', 'vCard', ['vcf']),
  defineFormat('text', 'JSON', ['json', 'jsonl']),
  defineFormat('text', 'XML', ['xml']),
  defineFormat('text', 'YAML', ['yaml', 'yml']),
  defineFormat('text', 'TOML', ['toml']),
  defineFormat('text', 'Configuration file', ['ini', 'cfg', 'conf', 'properties']),
  defineFormat('text', 'HTML', ['html', 'htm']),
  defineFormat('text', 'CSS', ['css']),
  defineFormat('text', 'SQL', ['sql']),
  defineFormat('text', 'Patch', ['diff', 'patch']),
  defineFormat('text', 'C', ['c', 'h']),
  defineFormat('text', 'C++', ['cpp', 'cc', 'hpp']),
  defineFormat('text', 'C#', ['cs']),
  defineFormat('text', 'Go', ['go']),
  defineFormat('text', 'Java', ['java']),
  defineFormat('text', 'JavaScript', ['js', 'jsx']),
  defineFormat('text', 'Kotlin', ['kt']),
  defineFormat('text', 'PHP', ['php']),
  defineFormat('text', 'Python', ['py']),
  defineFormat('text', 'Ruby', ['rb']),
  defineFormat('text', 'Rust', ['rs']),
  defineFormat('text', 'Swift', ['swift']),
  defineFormat('text', 'TypeScript', ['ts', 'tsx']),
];

export function findPreviewFormat(extension: string): PreviewFormat | undefined {
  return PREVIEW_FORMATS.find(format => format.extensions.includes(extension));
}

export function isTextFormat({category}: PreviewFormat): boolean {
  return category === 'text' || category === 'table';
}

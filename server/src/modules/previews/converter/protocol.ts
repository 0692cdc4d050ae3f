import type {OfficeFormat} from '../formats.ts';

export type ConverterTask =
  | {type: 'image_to_preview' | 'pdf_to_text'}
  | {type: 'office_to_pdf' | 'writer_to_text' | 'spreadsheet_to_text'; format: OfficeFormat};

/** The converter process's only argument, as JSON. */
export interface ConverterRequest {
  task: ConverterTask;
  /** Holds `inputPath`, `outputPath` and every other plaintext file of the task. */
  workDirectory: string;
  inputPath: string;
  outputPath: string;
  /** A LibreOffice profile that no other process is using. */
  profileDirectory: string;
}

/** The converter process's only message. */
export interface ConverterResult {
  errorMessage?: string;
}

// The entry of a converter process. It runs one task, reports the result, and is then killed by the server.
import {removeDirectory} from './directories.ts';
import type {ConverterRequest, ConverterResult} from './protocol.ts';

/** The imports are dynamic, so that a process loads only the decoder that it needs. */
async function runTask(request: ConverterRequest): Promise<void> {
  const {task} = request;
  switch (task.type) {
    case 'image_to_preview':
      return (await import('./images.ts')).convertImage(request);
    case 'pdf_to_text':
      return (await import('./pdfText.ts')).convertPdfToText(request);
    case 'office_to_pdf':
      return (await import('./libreOffice.ts')).convertOfficeToPdf(request, task.format);
    case 'writer_to_text':
      return (await import('./libreOffice.ts')).convertWriterToText(request, task.format);
    case 'spreadsheet_to_text':
      return (await import('./libreOffice.ts')).convertSpreadsheetToText(request, task.format);
  }
}

function sendResult(result: ConverterResult): void {
  if (process.connected) {
    process.send?.(result);
  }
}

/** Once the server has died, nothing else would remove the plaintext or enforce the timeout. */
async function abandonTask({workDirectory}: ConverterRequest): Promise<void> {
  await removeDirectory(workDirectory).finally(() => process.kill(-process.pid, 'SIGKILL'));
}

const converterRequest: ConverterRequest = JSON.parse(process.argv[2] ?? '');

if (!process.connected) {
  await abandonTask(converterRequest);
}
process.on('disconnect', () => abandonTask(converterRequest));

runTask(converterRequest).then(
  () => sendResult({}),
  error => sendResult({errorMessage: String(error)}),
);

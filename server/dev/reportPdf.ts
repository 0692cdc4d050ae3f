import {randomBytes} from 'node:crypto';
import {PDFDocument, rgb, StandardFonts} from 'pdf-lib';

const BAR_HEIGHTS = [70, 110, 95, 140, 120, 175];
const DEFAULT_TEXT =
  'Volumes rose in every month of the period, led by the northern routes. On-time delivery held above target while ' +
  'the Lyon depot was being fitted out. The chart shows consignments per month.';

interface ReportPdfOptions {
  title: string;
  text?: string;
  pageCount?: number;
  /** The size of an embedded file of random bytes, to give the PDF a realistic size. */
  paddingSizeBytes?: number;
}

/** Builds a report with a heading, a paragraph and a bar chart on each page. */
export async function createReportPdf({
  title,
  text = DEFAULT_TEXT,
  pageCount = 1,
  paddingSizeBytes = 0,
}: ReportPdfOptions): Promise<Buffer> {
  const pdf = await PDFDocument.create();
  const regularFont = await pdf.embedFont(StandardFonts.Helvetica);
  const boldFont = await pdf.embedFont(StandardFonts.HelveticaBold);
  for (let pageNumber = 1; pageNumber <= pageCount; pageNumber += 1) {
    const page = pdf.addPage();
    page.drawText(title, {x: 56, y: 770, size: 26, font: boldFont});
    page.drawText(text, {x: 56, y: 730, size: 13, lineHeight: 20, maxWidth: 480, font: regularFont});
    BAR_HEIGHTS.forEach((height, index) =>
      page.drawRectangle({x: 56 + index * 82, y: 460, width: 66, height, color: rgb(0.6, 0.76, 0.9)}),
    );
    page.drawText(`Page ${pageNumber} of ${pageCount}`, {x: 56, y: 48, size: 10, font: regularFont});
  }
  if (paddingSizeBytes > 0) {
    await pdf.attach(randomBytes(paddingSizeBytes), 'source-data.bin');
  }
  return Buffer.from(await pdf.save());
}

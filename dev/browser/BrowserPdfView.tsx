import {getDocument, GlobalWorkerOptions, PDFWorker, type PDFDocumentProxy} from 'pdfjs-dist/legacy/build/pdf.mjs';
import workerUrl from 'pdfjs-dist/legacy/build/pdf.worker.min.mjs?url';
import {useEffect, useEffectEvent, useRef, type ReactElement} from 'react';
import {View} from 'react-native';
import type {PdfViewProps} from '../../src/types/nativeServices';
import {browserFiles} from './contents';

const CANVAS_WIDTH = 1000;

GlobalWorkerOptions.workerSrc = workerUrl;
// Started once, at launch: in the browser's offline mode a new worker could not fetch its script.
const worker = new PDFWorker();

async function renderPage(pdf: PDFDocumentProxy, pageNumber: number): Promise<HTMLCanvasElement> {
  const page = await pdf.getPage(pageNumber);
  const viewport = page.getViewport({scale: CANVAS_WIDTH / page.getViewport({scale: 1}).width});
  const canvas = Object.assign(document.createElement('canvas'), {
    width: viewport.width,
    height: viewport.height,
    role: 'img',
  });
  canvas.style.cssText = 'width: 100%; margin-bottom: 8px';
  await page.render({canvas, viewport}).promise;
  canvas.ariaLabel = (await page.getTextContent()).items.map(item => ('str' in item ? item.str : '')).join(' ');
  return canvas;
}

/** Each page is an image whose accessible name is the page's text. */
export default function BrowserPdfView({
  path,
  password,
  isThumbnail,
  style,
  onLoad,
  onPageChange,
  onError,
}: PdfViewProps): ReactElement {
  const containerRef = useRef<HTMLDivElement>(null);
  const reportLoad = useEffectEvent((pageCount: number) => onLoad?.(pageCount));
  const reportError = useEffectEvent((error: Error) =>
    onError?.(error.name === 'PasswordException' ? 'password_required' : 'unreadable'),
  );

  useEffect(() => {
    let isCancelled = false;
    async function renderPages(): Promise<void> {
      const pdf = await getDocument({data: await browserFiles.get(path), password, worker}).promise;
      reportLoad(pdf.numPages);
      containerRef.current?.replaceChildren();
      for (let pageNumber = 1; pageNumber <= (isThumbnail ? 1 : pdf.numPages) && !isCancelled; pageNumber += 1) {
        containerRef.current?.append(await renderPage(pdf, pageNumber));
      }
      await pdf.destroy();
    }
    renderPages().catch(error => isCancelled || reportError(error));
    return () => {
      isCancelled = true;
    };
  }, [path, password, isThumbnail]);

  function reportVisiblePage({scrollTop, scrollHeight, childElementCount}: HTMLDivElement): void {
    onPageChange?.(Math.min(childElementCount, Math.round((scrollTop / scrollHeight) * childElementCount) + 1));
  }

  return (
    <View style={style}>
      <div
        ref={containerRef}
        onScroll={event => reportVisiblePage(event.currentTarget)}
        style={{position: 'absolute', inset: 0, overflowY: isThumbnail ? 'hidden' : 'auto'}}
      />
    </View>
  );
}

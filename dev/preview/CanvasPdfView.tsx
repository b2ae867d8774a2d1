import workerUrl from 'pdfjs-dist/build/pdf.worker.min.mjs?url';
import { useEffect, useEffectEvent, useRef } from 'react';

import type { PdfViewProps } from '../../src/shared/services';

/** Browsers shrink a canvas smoothly only down to half its size. */
const CANVAS_WIDTHS = { thumbnail: 560, page: 780 };

export function CanvasPdfView({ uri, isThumbnail = false, onPageCount, onError }: PdfViewProps) {
  const containerRef = useRef<HTMLDivElement>(null);
  const reportPageCount = useEffectEvent((pageCount: number) => onPageCount?.(pageCount));
  const reportError = useEffectEvent(() => onError?.());

  useEffect(() => {
    renderPages(uri, isThumbnail).then(
      ({ canvases, pageCount }) => {
        containerRef.current?.replaceChildren(...canvases);
        reportPageCount(pageCount);
      },
      () => reportError(),
    );
  }, [uri, isThumbnail]);

  return <div ref={containerRef} className="min-h-0 flex-1 space-y-4 overflow-y-auto bg-muted" />;
}

async function renderPages(uri: string, isThumbnail: boolean) {
  const { getDocument, GlobalWorkerOptions } = await import('pdfjs-dist');
  GlobalWorkerOptions.workerSrc = workerUrl;
  const pdf = await getDocument(uri).promise;
  const pageCount = pdf.numPages;
  const canvases = [];
  for (let pageNumber = 1; pageNumber <= (isThumbnail ? 1 : pageCount); pageNumber++) {
    const page = await pdf.getPage(pageNumber);
    const width = CANVAS_WIDTHS[isThumbnail ? 'thumbnail' : 'page'] * devicePixelRatio;
    const viewport = page.getViewport({ scale: width / page.getViewport({ scale: 1 }).width });
    const canvas = Object.assign(document.createElement('canvas'), {
      width: viewport.width,
      height: viewport.height,
      className: 'w-full',
    });
    await page.render({ canvasContext: canvas.getContext('2d')!, viewport }).promise;
    canvases.push(canvas);
  }
  await pdf.destroy();
  return { canvases, pageCount };
}

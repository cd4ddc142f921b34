import type { PDFDocumentProxy, PDFPageProxy } from 'pdfjs-dist';
import {
  useEffect,
  useEffectEvent,
  useRef,
  useState,
  type ReactElement,
  type RefObject,
} from 'react';

const A4_ASPECT_RATIO = 210 / 297;
// iOS refuses a canvas over 16 megapixels, and limits the memory of all canvases together.
const MAX_CANVAS_PIXELS = 8_000_000;

interface PdfPageProps {
  pdf: PDFDocumentProxy;
  pageNumber: number;
  viewportRef: RefObject<HTMLElement | null>;
  /** The largest width, in CSS pixels, at which the page must be sharp. */
  renderWidth: number;
  onError: () => void;
}

async function drawPage(page: PDFPageProxy, renderWidth: number): Promise<HTMLCanvasElement> {
  const { width, height } = page.getViewport({ scale: 1 });
  const scale = Math.min(
    (renderWidth * devicePixelRatio) / width,
    Math.sqrt(MAX_CANVAS_PIXELS / (width * height))
  );
  const viewport = page.getViewport({ scale });
  const canvas = document.createElement('canvas');
  canvas.width = viewport.width;
  canvas.height = viewport.height;
  await page.render({ canvas, viewport }).promise;
  return canvas;
}

/** Reads the stream itself: getTextContent iterates it with `for await`, which WebKit lacks. */
async function extractText(page: PDFPageProxy): Promise<string> {
  const reader = page.streamTextContent().getReader();
  const items: { str: string; hasEOL: boolean }[] = [];
  for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
    items.push(...chunk.value.items);
  }
  return items.map(({ str, hasEOL }) => (hasEOL ? `${str} ` : str)).join('');
}

/** Holds a canvas only while it is near the viewport, so that a long PDF fits in memory. */
export function PdfPage({
  pdf,
  pageNumber,
  viewportRef,
  renderWidth,
  onError,
}: PdfPageProps): ReactElement {
  const pageRef = useRef<HTMLDivElement>(null);
  const canvasParentRef = useRef<HTMLDivElement>(null);
  const [isNearViewport, setIsNearViewport] = useState(false);
  const [details, setDetails] = useState({ aspectRatio: A4_ASPECT_RATIO, text: '' });
  const reportError = useEffectEvent(onError);

  useEffect(() => {
    const observer = new IntersectionObserver(
      entries => setIsNearViewport(entries[entries.length - 1].isIntersecting),
      { root: viewportRef.current, rootMargin: '100%' }
    );
    observer.observe(pageRef.current!);
    return () => observer.disconnect();
  }, [viewportRef]);

  useEffect(() => {
    let isCurrent = true;

    async function showPage(): Promise<void> {
      const page = await pdf.getPage(pageNumber);
      if (!isCurrent) return;
      const [canvas, text] = await Promise.all([drawPage(page, renderWidth), extractText(page)]);
      page.cleanup();
      if (!isCurrent) return;
      canvasParentRef.current?.replaceChildren(canvas);
      setDetails({ aspectRatio: canvas.width / canvas.height, text });
    }

    if (isNearViewport) showPage().catch(() => isCurrent && reportError());
    else canvasParentRef.current?.replaceChildren();
    return () => {
      isCurrent = false;
    };
  }, [pdf, pageNumber, renderWidth, isNearViewport]);

  return (
    <div ref={pageRef} className="document-page" style={{ aspectRatio: details.aspectRatio }}>
      <div ref={canvasParentRef} />
      <p>{details.text}</p>
    </div>
  );
}

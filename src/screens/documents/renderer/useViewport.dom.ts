import { clamp } from 'es-toolkit/math';
import { useCallback, useEffect, useRef, useState, type RefObject } from 'react';
import { flushSync } from 'react-dom';

const MIN_ZOOM = 0.5;
const MAX_ZOOM = 5;
const MAX_FITTED_WIDTH = 900;

interface Point {
  x: number;
  y: number;
}

interface Viewport {
  /** The width of the document at zoom 1, in CSS pixels. */
  fittedWidth: number;
  zoom: number;
  multiplyZoom(factor: number): void;
}

function measurePinch({ touches }: TouchEvent): (Point & { distance: number }) | undefined {
  if (touches.length !== 2) return undefined;
  const [first, second] = Array.from(touches);
  return {
    x: (first.clientX + second.clientX) / 2,
    y: (first.clientY + second.clientY) / 2,
    distance: Math.hypot(first.clientX - second.clientX, first.clientY - second.clientY),
  };
}

/** Tracks the width of the scrolling element, and zooms its child by pinch or by `multiplyZoom`. */
export function useViewport(viewportRef: RefObject<HTMLElement | null>): Viewport {
  const [fittedWidth, setFittedWidth] = useState(0);
  const [zoom, setZoom] = useState(1);
  const zoomRef = useRef(zoom);

  const multiplyZoom = useCallback(
    (factor: number, anchor?: Point) => {
      const viewport = viewportRef.current;
      const content = viewport?.firstElementChild;
      if (!content) return;
      const { left, top, width } = viewport.getBoundingClientRect();
      const { x, y } = anchor ?? { x: left + width / 2, y: top };
      const nextZoom = clamp(zoomRef.current * factor, MIN_ZOOM, MAX_ZOOM);
      const ratio = nextZoom / zoomRef.current;
      zoomRef.current = nextZoom;

      // Lays out at once, and then scrolls the anchor's part of the document back under it.
      const before = content.getBoundingClientRect();
      flushSync(() => setZoom(nextZoom));
      const after = content.getBoundingClientRect();
      viewport.scrollBy(
        after.left + (x - before.left) * ratio - x,
        after.top + (y - before.top) * ratio - y
      );
    },
    [viewportRef]
  );

  useEffect(() => {
    const viewport = viewportRef.current!;
    const observer = new ResizeObserver(() =>
      setFittedWidth(Math.min(viewport.clientWidth, MAX_FITTED_WIDTH))
    );
    observer.observe(viewport);
    return () => observer.disconnect();
  }, [viewportRef]);

  useEffect(() => {
    const controller = new AbortController();
    let previousDistance: number | undefined;

    function handleTouch(event: TouchEvent): void {
      const pinch = measurePinch(event);
      if (pinch && previousDistance && event.type === 'touchmove') {
        if (event.cancelable) event.preventDefault();
        multiplyZoom(pinch.distance / previousDistance, pinch);
      }
      previousDistance = pinch?.distance;
    }

    // React's touch listeners are passive, and so cannot stop the scroll during a pinch.
    const options = { passive: false, signal: controller.signal };
    viewportRef.current?.addEventListener('touchstart', handleTouch, options);
    viewportRef.current?.addEventListener('touchmove', handleTouch, options);
    return () => controller.abort();
  }, [viewportRef, multiplyZoom]);

  return { fittedWidth, zoom, multiplyZoom };
}

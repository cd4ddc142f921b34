import { useState, type ReactElement, type SyntheticEvent } from 'react';

interface OfficeFrameProps {
  title: string;
  html: string;
  zoom: number;
  /** The width at zoom 1. Without it the document keeps its own. */
  fittedWidth?: number;
}

export function OfficeFrame({ title, html, zoom, fittedWidth }: OfficeFrameProps): ReactElement {
  const [size, setSize] = useState({ width: 1, height: 1 });
  const scale = fittedWidth ? (zoom * fittedWidth) / size.width : zoom;

  function measureContent({ currentTarget }: SyntheticEvent<HTMLIFrameElement>): void {
    const body = currentTarget.contentDocument?.body;
    if (body) setSize({ width: body.scrollWidth, height: body.scrollHeight });
  }

  return (
    <div
      className="document-content"
      style={{ width: size.width * scale, height: size.height * scale }}
    >
      {/* Without allow-scripts, the shared origin only lets this page measure the frame. */}
      <iframe
        sandbox="allow-same-origin"
        title={title}
        srcDoc={html}
        className="document-frame"
        style={{ ...size, transform: `scale(${scale})` }}
        onLoad={measureContent}
      />
    </div>
  );
}

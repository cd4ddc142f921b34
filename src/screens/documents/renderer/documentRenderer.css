.document-viewport {
  position: absolute;
  inset: 0;
  overflow: auto;
  touch-action: pan-x pan-y;
}

.document-content {
  margin: 0 auto;
  overflow: hidden;
}

/* Percentages scale with the zoom, which keeps the point between the fingers in place. */
.document-page {
  position: relative;
  margin: 2%;
  background: white;
  box-shadow: 0 1px 4px rgb(0 0 0 / 25%);
}

.document-page canvas {
  position: absolute;
  width: 100%;
  height: 100%;
}

/* For screen readers only. */
.document-page p {
  position: absolute;
  inset: 0;
  margin: 0;
  overflow: hidden;
  color: transparent;
  -webkit-user-select: none;
  user-select: none;
}

/* Touches go to the viewport, which scrolls and zooms. */
.document-frame {
  display: block;
  max-width: none;
  border: 0;
  color-scheme: light;
  pointer-events: none;
  transform-origin: 0 0;
}

// In a DOM component, Metro resolves an asset of these types to its URL.
declare module '*.wasm' {
  const url: string;
  export default url;
}

declare module '*.pfb' {
  const url: string;
  export default url;
}

declare module 'pdfjs-dist/legacy/build/pdf.worker.mjs';

export const PREVIEW_PORT = Number(process.env.PREVIEW_PORT ?? 8090);
export const PREVIEW_URL = `http://localhost:${PREVIEW_PORT}`;
export const PREVIEW_API_URL = `http://localhost:${PREVIEW_PORT + 1}`;

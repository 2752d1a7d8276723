export const PREVIEW_PORT = Number(process.env.E2E_PORT ?? 4100);
export const SERVER_PORT = PREVIEW_PORT + 1;

import { tmpdir } from 'node:os';
import path from 'node:path';

/** The stack uses this port and the next two. */
export const PREVIEW_PORT = Number(process.env.E2E_PORT ?? 4310);
export const API_PORT = PREVIEW_PORT + 1;
export const SMTP_PORT = PREVIEW_PORT + 2;

export const PREVIEW_URL = `http://127.0.0.1:${PREVIEW_PORT}`;
export const API_URL = `http://127.0.0.1:${API_PORT}`;

export const STACK_DIRECTORY = path.join(tmpdir(), `dermafolio-stack-${PREVIEW_PORT}`);
export const MAIL_DIRECTORY = path.join(STACK_DIRECTORY, 'mail');

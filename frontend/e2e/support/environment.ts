import { execSync } from 'node:child_process';

export const API_PORT = Number(process.env.E2E_API_PORT ?? 8100);
export const APP_PORT = Number(process.env.E2E_APP_PORT ?? 8101);
export const API_URL = `http://localhost:${API_PORT}`;

export function findChromiumPath() {
  return process.env.CHROMIUM_PATH ?? execSync('command -v chromium', { encoding: 'utf8' }).trim();
}

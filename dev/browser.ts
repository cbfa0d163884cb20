import { build, preview } from 'vite';
import which from 'which';
import { previewConfig } from './previewConfig.ts';

export function findChromium(): string {
  const path = process.env.CHROMIUM_PATH ?? which.sync('chromium', { nothrow: true });
  if (!path) {
    throw new Error('chromium is not on PATH, and CHROMIUM_PATH is not set');
  }
  return path;
}

/** Builds the browser preview, and serves it on a free loopback port. */
export async function serveBuiltPreview() {
  await build({ ...previewConfig, build: { minify: false } });
  const server = await preview({ ...previewConfig, preview: { host: '127.0.0.1', port: 0 } });
  return { url: server.resolvedUrls!.local[0]!, stop: () => server.close() };
}

import { previewConfig } from '@treadcast/dev/previewConfig.ts';
import { build, preview } from 'vite';

/** Builds the browser preview once, and serves it for all tests at PREVIEW_URL. */
export default async function servePreview() {
  await build({ ...previewConfig, build: { minify: false } });
  const server = await preview({ ...previewConfig, preview: { host: '127.0.0.1', port: 0 } });
  process.env.PREVIEW_URL = server.resolvedUrls.local[0];
  return () => server.close();
}

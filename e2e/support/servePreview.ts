import { serveBuiltPreview } from '@treadcast/dev/browser.ts';

/** Serves one preview for all tests, at PREVIEW_URL. */
export default async function servePreview() {
  const preview = await serveBuiltPreview();
  process.env.PREVIEW_URL = preview.url;
  return preview.stop;
}

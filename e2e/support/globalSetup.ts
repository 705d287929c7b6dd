import { findChromium } from './chromium';
import { servePreview } from './previewServer';

export default async function setUpPreview(): Promise<void> {
  // Fails before the build if Chromium is missing.
  process.env.CHROMIUM_PATH = findChromium();
  process.env.PREVIEW_URL = await servePreview();
}

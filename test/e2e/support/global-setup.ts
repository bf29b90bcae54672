import { startPreview } from './export-preview';

export default async function setUpPreview() {
  // Minifying is 40% of the export's time, and a phone's Hermes build skips it too.
  const preview = await startPreview({ isMinified: false });
  process.env.PREVIEW_URL = preview.url;
  return preview.close;
}

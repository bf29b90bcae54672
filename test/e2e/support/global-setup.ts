import { startPreview } from './export-preview';

export default async function setUpPreview() {
  const preview = await startPreview();
  process.env.PREVIEW_URL = preview.url;
  return preview.close;
}

import { startPreviewServer } from '../../scripts/preview/startPreviewServer';

/** Serves a build of the preview, unless `PREVIEW_URL` names one that is running. */
export default async function setUpPreview() {
  if (process.env.PREVIEW_URL) return;
  const server = await startPreviewServer();
  process.env.PREVIEW_URL = server.url;
  return server.stop;
}

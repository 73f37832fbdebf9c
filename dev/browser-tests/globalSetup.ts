import { buildPreview } from '../preview/previewBuild';

export default async function prepareBrowserTests(): Promise<void> {
  if (process.env.SKIP_PREVIEW_BUILD === undefined) await buildPreview();
}

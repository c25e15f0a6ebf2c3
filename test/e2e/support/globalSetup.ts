import { buildPreview } from '../../../dev/preview/vite/buildPreview';

export default async function setUpRun(): Promise<void> {
  await buildPreview();
}

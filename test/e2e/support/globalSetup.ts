import { buildPreview } from '../../../dev/preview/build/buildPreview';

export default async function setUpRun(): Promise<void> {
  await buildPreview();
}

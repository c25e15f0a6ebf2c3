import { chromium, type Page } from '@playwright/test';
import { buildPreview } from '../vite/buildPreview';
import { DEVICE_MODELS } from '../deviceModels';
import { getLaunchOptions } from './getLaunchOptions';
import { PhoneDriver } from './PhoneDriver';
import { startTestVenue, type TestVenue } from './TestVenue';

export interface PreviewSession {
  page: Page;
  phone: PhoneDriver;
  venue: TestVenue;
}

/** Runs `drivePreview` against a production build in a new Chromium, for scripts outside the test runner. */
export async function withProductionPreview<Result>(
  drivePreview: (session: PreviewSession) => Promise<Result>,
): Promise<Result> {
  const venue = await startTestVenue(await buildPreview());
  const browser = await chromium.launch(getLaunchOptions());
  try {
    const { width, height } = DEVICE_MODELS.phone;
    const page = await browser.newPage({ viewport: { width, height } });
    // tsx wraps named functions in this helper, also inside the functions passed to `page.evaluate`.
    await page.addInitScript('window.__name = value => value');
    return await drivePreview({ page, venue, phone: new PhoneDriver(page, venue) });
  } finally {
    await browser.close();
    await venue.stop();
  }
}

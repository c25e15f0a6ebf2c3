import { test as baseTest, expect, type Page } from '@playwright/test';
import { SITE_DIRECTORY } from '../../../dev/preview/vite/directories';
import type { DeviceState } from '../../../dev/preview/deviceState';
import { PhoneDriver } from '../../../dev/preview/driver/PhoneDriver';
import { startTestVenue, type TestVenue } from '../../../dev/preview/driver/TestVenue';
import type { StandInTv } from '../../../dev/preview/server/StandInTv';

const TV_VIEWPORT = { width: 640, height: 360 };

export interface PreviewFixtures {
  /** An option: the device state under every `launchApp`. */
  initialDeviceState: Partial<DeviceState>;
  venue: TestVenue;
  /** Fails the test if the app throws an uncaught error. */
  phone: PhoneDriver;
  /** Opens the TV's picture in a browser context of its own. */
  openTvPicture(tv: StandInTv): Promise<Page>;
}

export const test = baseTest.extend<PreviewFixtures>({
  initialDeviceState: [{}, { option: true }],

  // Playwright reads a fixture's dependencies from this destructuring pattern.
  // eslint-disable-next-line no-empty-pattern
  async venue({}, provideFixture) {
    const venue = await startTestVenue(SITE_DIRECTORY);
    await provideFixture(venue);
    await venue.stop();
  },

  async phone({ page, venue, initialDeviceState }, provideFixture) {
    const uncaughtErrors: string[] = [];
    page.on('pageerror', error => uncaughtErrors.push(error.stack ?? error.message));
    await provideFixture(new PhoneDriver(page, venue, initialDeviceState));
    expect(uncaughtErrors).toEqual([]);
  },

  async openTvPicture({ browser }, provideFixture) {
    const tvPages: Page[] = [];
    await provideFixture(async tv => {
      const tvPage = await browser.newPage({ viewport: TV_VIEWPORT, deviceScaleFactor: 1 });
      tvPages.push(tvPage);
      await tvPage.goto(tv.player.url);
      return tvPage;
    });
    await Promise.all(tvPages.map(tvPage => tvPage.close()));
  },
});

export { expect };

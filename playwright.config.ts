import { defineConfig } from '@playwright/test';
import { DEVICE_MODELS } from './dev/preview/deviceModels';
import { DEFAULT_DEVICE_STATE } from './dev/preview/deviceState';
import { getLaunchOptions } from './dev/preview/driver/getLaunchOptions';

const { width, height } = DEVICE_MODELS.phone;

export default defineConfig({
  testDir: 'test/e2e',
  globalSetup: require.resolve('./test/e2e/support/globalSetup'),
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  // A retried test is reported as flaky. Gestures depend on frame timing, which a shared runner disturbs.
  retries: process.env.CI ? 2 : 0,
  reporter: 'list',
  // The timeouts allow for software WebGL on two slow cores. No test asserts a duration.
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    viewport: { width, height },
    timezoneId: DEFAULT_DEVICE_STATE.deviceLocale.timezone,
    actionTimeout: 30_000,
    launchOptions: getLaunchOptions(),
    permissions: ['clipboard-read', 'clipboard-write'],
    screenshot: 'only-on-failure',
  },
});

import { defineConfig } from '@playwright/test';
import { DEVICE_MODELS, LARGE_FONT_SCALE, type DeviceModel } from '../../dev/preview/deviceModels';
import baseConfig from '../../playwright.config';
import type { PreviewFixtures } from '../../test/e2e/support/fixtures';

function createProject(name: string, model: DeviceModel, fontScale = 1): { name: string; use: object } {
  const { width, height, safeAreaInsets, keyboardHeight } = model;
  return {
    name,
    use: {
      viewport: { width, height },
      deviceScaleFactor: model === DEVICE_MODELS.tablet ? 1 : 2,
      colorScheme: name.endsWith('dark') ? 'dark' : 'light',
      initialDeviceState: { safeAreaInsets, keyboardHeight, fontScale },
    },
  };
}

/** Captured on request, each in light and, with the suffix "-dark", in dark. */
const OPTIONAL_PROJECTS = ['', '-dark'].flatMap(suffix => [
  createProject(`small${suffix}`, DEVICE_MODELS.small),
  createProject(`tablet${suffix}`, DEVICE_MODELS.tablet),
  createProject(`large-text${suffix}`, DEVICE_MODELS.phone, LARGE_FONT_SCALE),
]);

export default defineConfig<PreviewFixtures>(baseConfig, {
  testDir: '.',
  testMatch: '*.scenes.ts',
  outputDir: '../../test-results/screenshots',
  // One scene can take many pictures.
  timeout: 300_000,
  projects: [
    createProject('light', DEVICE_MODELS.phone),
    createProject('dark', DEVICE_MODELS.phone),
    ...OPTIONAL_PROJECTS.map(project => ({ ...project, default: false })),
  ],
});

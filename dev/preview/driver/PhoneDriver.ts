import { mkdtemp } from 'node:fs/promises';
import path from 'node:path';
import type { Page } from '@playwright/test';
import type { FileSystem } from '../../../src/services/FileSystem';
import type { LibraryData } from '../../../src/store/libraryData';
import { loadLibraryData } from '../../../src/store/persistence/loadLibraryData';
import { createNodeFileSystem } from '../../node/createNodeFileSystem';
import { DEFAULT_DEVICE_STATE, type DeviceState } from '../deviceState';
import { openLibrarySeeder, type LibrarySeeder } from './LibrarySeeder';
import { downloadTextDocuments, uploadDocuments } from './phoneFiles';
import type { TestVenue } from './TestVenue';

export interface LaunchOptions<SeedResult> {
  device?: Partial<DeviceState>;
  seed?: (seeder: LibrarySeeder) => SeedResult | Promise<SeedResult>;
}

/** Drives the stand-in phone in `page`. The app itself is driven through `page`, by role and label. */
export class PhoneDriver {
  constructor(
    private readonly page: Page,
    private readonly venue: TestVenue,
    private readonly initialState: Partial<DeviceState> = {},
  ) {}

  /** Starts a fresh install, with the library that `seed` prepares. Returns the result of `seed`. */
  async launchApp<SeedResult = undefined>({
    device,
    seed,
  }: LaunchOptions<SeedResult> = {}): Promise<SeedResult> {
    const state = { ...DEFAULT_DEVICE_STATE, ...this.initialState, ...device };
    await this.openPage();
    await this.updateDevice(state);
    const seedResult = seed && (await this.installLibrary(seed, state));
    await this.startApp();
    return seedResult as SeedResult;
  }

  /** Kills the app, with no chance to save, and starts it again. `changeFiles` runs while it is stopped. */
  async restartApp(changeFiles?: () => Promise<unknown>): Promise<void> {
    await this.openPage();
    await changeFiles?.();
    await this.startApp();
  }

  async updateDevice(changes: Partial<DeviceState>): Promise<void> {
    await this.page.evaluate(state => window.previewPhone.updateDevice(state), changes);
  }

  /** Returns what the app would load if it were restarted now. */
  async readSavedData(): Promise<LibraryData> {
    const fileSystem = await this.createStagingFileSystem();
    await downloadTextDocuments(this.page, 'library', fileSystem.documentsDirectory);
    const result = await loadLibraryData(fileSystem);
    if (result.status !== 'loaded') throw new Error(`Expected status "loaded", received "${result.status}"`);
    return result.data;
  }

  private async openPage(): Promise<void> {
    await this.page.goto(`${this.venue.url}/phone.html?manualStart`);
    await this.page.waitForFunction(() => window.previewPhone !== undefined);
  }

  private async startApp(): Promise<void> {
    await this.page.evaluate(() => window.previewPhone.startApp());
    await this.page.locator('#app').getByRole('heading').first().waitFor();
  }

  private async createStagingFileSystem(): Promise<FileSystem> {
    return createNodeFileSystem(await mkdtemp(path.join(this.venue.directory, 'phone-')));
  }

  private async installLibrary<SeedResult>(
    seed: (seeder: LibrarySeeder) => SeedResult | Promise<SeedResult>,
    state: DeviceState,
  ): Promise<SeedResult> {
    const fileSystem = await this.createStagingFileSystem();
    const seeder = await openLibrarySeeder(fileSystem, state);
    const seedResult = await seed(seeder);
    await seeder.library.closeLibrary();
    await uploadDocuments(this.page, fileSystem.documentsDirectory);
    return seedResult;
  }
}

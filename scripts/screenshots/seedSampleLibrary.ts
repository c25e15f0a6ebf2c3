import { Duration } from 'luxon';
import type { LibrarySeeder } from '../../dev/preview/driver/LibrarySeeder';
import type { StandInTv } from '../../dev/preview/server/StandInTv';
import { createStarterDraft, type StarterId } from '../../src/domain/starters/createStarterDraft';

type SampleMenuIds = Record<'dinner' | 'brunch' | 'coffee' | 'cocktails' | 'bakery' | 'tacos', string>;

interface SampleTvs {
  /** Shows Dinner, and is out of date. */
  frontBar?: StandInTv;
  /** Shows Brunch, and is current. */
  window?: StandInTv;
}

/** Adds one menu in each style, of which Dinner was edited last, and publishes to the given TVs. */
export async function seedSampleLibrary(seeder: LibrarySeeder, tvs: SampleTvs = {}): Promise<SampleMenuIds> {
  const { library } = seeder;

  function addMenu(name: string, starterId: StarterId, ageInDays: number, firstPageIndex = 0): string {
    const draft = createStarterDraft(starterId, 'GBP');
    const pages = [...draft.pages.slice(firstPageIndex), ...draft.pages.slice(0, firstPageIndex)];
    seeder.setAge(Duration.fromObject({ days: ageInDays }).toMillis());
    return library.createMenu({ ...draft, name, pages });
  }

  const menuIds = {
    tacos: addMenu('Taco Night', 'foodTruck', 40),
    bakery: addMenu('Bakery', 'bakery', 12),
    cocktails: addMenu('Cocktails', 'bar', 10),
    coffee: addMenu('Coffee', 'cafe', 8),
    brunch: addMenu('Brunch', 'restaurant', 1),
    dinner: addMenu('Dinner', 'pub', 1, 1),
  };
  if (tvs.window) await seeder.publishMenu(menuIds.brunch, tvs.window);
  if (tvs.frontBar) await seeder.publishMenu(menuIds.dinner, tvs.frontBar);

  seeder.setAge(Duration.fromObject({ minutes: 5 }).toMillis());
  const soldOutItem = library.getMenu(menuIds.dinner)?.pages[0]?.items[2];
  if (soldOutItem) library.updateItem(menuIds.dinner, soldOutItem.id, { soldOut: true });
  seeder.setAge(0);
  return menuIds;
}

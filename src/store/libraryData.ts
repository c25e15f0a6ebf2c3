import * as v from 'valibot';
import { imageSchema } from '../domain/image';
import { listImageIds, menuDocumentSchema, type MenuDocument } from '../domain/menuDocument';
import { idSchema } from '../domain/primitives';
import { publishJobSchema } from '../domain/publishJob';
import { scheduleDaysSchema, timezoneSchema } from '../domain/schedule';
import { screenSchema } from '../domain/screen';
import { DEFAULT_SETTINGS, settingsSchema } from '../domain/settings';
import { publishedSnapshotSchema } from '../protocol/publishedSnapshot';

const FORMAT_VERSION = 1;

/** `id` is the screen's id, here and in `snapshotRowSchema`. */
export const scheduleRowSchema = v.object({
  id: idSchema,
  days: scheduleDaysSchema,
  timezone: timezoneSchema,
});
export const snapshotRowSchema = v.object({ id: idSchema, ...publishedSnapshotSchema.entries });

const libraryFieldsSchema = v.object({
  images: v.array(imageSchema),
  settings: settingsSchema,
  menus: v.array(menuDocumentSchema),
  screens: v.array(screenSchema),
  schedules: v.array(scheduleRowSchema),
  snapshots: v.array(snapshotRowSchema),
  publishJobs: v.array(publishJobSchema),
});

/** Everything that the app stores, apart from the image files. */
export type LibraryData = v.InferOutput<typeof libraryFieldsSchema>;

export type LibraryParseResult =
  { status: 'valid'; data: LibraryData } | { status: 'invalid' | 'newerVersion' };

export const EMPTY_LIBRARY_DATA: LibraryData = {
  images: [],
  settings: DEFAULT_SETTINGS,
  menus: [],
  screens: [],
  schedules: [],
  snapshots: [],
  publishJobs: [],
};

function hasUniqueIds({ menus, screens }: LibraryData): boolean {
  const pages = menus.flatMap(menu => menu.pages);
  const recordLists = [menus, screens, pages, pages.flatMap(page => page.items)];
  return recordLists.every(records => new Set(records.map(record => record.id)).size === records.length);
}

function hasValidReferences({ images, menus, screens }: LibraryData): boolean {
  const imageIds = new Set(images.map(image => image.id));
  const menuIds = new Set(menus.map(menu => menu.id));
  return (
    menus.flatMap(listImageIds).every(imageId => imageIds.has(imageId)) &&
    screens.every(screen => screen.assignedMenuId === null || menuIds.has(screen.assignedMenuId)) &&
    menus.every(menu =>
      menu.pages.every(page => page.menuId === menu.id && page.items.every(item => item.pageId === page.id)),
    )
  );
}

const libraryDataSchema = v.pipe(libraryFieldsSchema, v.check(hasUniqueIds), v.check(hasValidReferences));

const envelopeSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.looseObject({ formatVersion: v.pipe(v.number(), v.integer(), v.minValue(1)) }),
);

/** Menus are immutable, so a save serializes only those that changed since the previous one. */
const serializedMenus = new WeakMap<MenuDocument, string>();

function serializeMenu(menu: MenuDocument): string {
  const json = serializedMenus.get(menu) ?? JSON.stringify(menu);
  serializedMenus.set(menu, json);
  return json;
}

/** `images` comes first, so that a truncated file still names the image files to keep. */
export function serializeLibraryData({ images, menus, ...otherData }: LibraryData): string {
  const otherMembers = JSON.stringify({ formatVersion: FORMAT_VERSION, images, ...otherData }).slice(1, -1);
  return `{${otherMembers},"menus":[${menus.map(serializeMenu).join(',')}]}`;
}

export function parseLibraryData(text: string): LibraryParseResult {
  const envelope = v.safeParse(envelopeSchema, text);
  if (!envelope.success) return { status: 'invalid' };
  if (envelope.output.formatVersion > FORMAT_VERSION) return { status: 'newerVersion' };

  const result = v.safeParse(libraryDataSchema, envelope.output, { abortEarly: true });
  return result.success ? { status: 'valid', data: result.output } : { status: 'invalid' };
}

import * as v from 'valibot';
import { MAX_PAGES_PER_MENU, menuSchema } from '../src/domain/menu';
import { menuItemSchema } from '../src/domain/menuItem';
import { MAX_ITEMS_PER_PAGE, pageSchema } from '../src/domain/page';
import { priceFormatSchema } from '../src/domain/priceFormat';

const itemSchema = v.object({
  name: menuItemSchema.entries.name,
  ...v.partial(v.pick(menuItemSchema, ['description', 'priceCents', 'sizes', 'tags', 'soldOut'])).entries,
});

const filePageSchema = v.object({
  title: pageSchema.entries.title,
  items: v.pipe(v.array(itemSchema), v.maxLength(MAX_ITEMS_PER_PAGE)),
});

const menuFileSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({
    name: menuSchema.entries.name,
    ...priceFormatSchema.entries,
    pages: v.pipe(v.array(filePageSchema), v.maxLength(MAX_PAGES_PER_MENU)),
  }),
);

export type MenuFile = v.InferOutput<typeof menuFileSchema>;

/** Parses the JSON menu format of the development tools. The error names the first invalid field. */
export function parseMenuFile(text: string): MenuFile {
  const result = v.safeParse(menuFileSchema, text, { abortEarly: true });
  if (!result.success) throw new Error(v.summarize(result.issues));
  return result.output;
}

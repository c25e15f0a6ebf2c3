import * as v from 'valibot';
import { createItemListSchema } from '../domain/menuDocument';
import { formatPrice } from '../domain/formatPrice';
import { ITEM_DEFAULTS, MAX_SIZE_COUNT } from '../domain/menuItem';
import type { PriceFormat } from '../domain/priceFormat';
import { createDefaultDisplaySettings } from '../domain/screen';
import {
  createPageListSchema,
  menuPayloadSchema,
  payloadItemSchema,
  payloadMenuSchema,
  payloadPageSchema,
  payloadSizeSchema,
  type MenuPayload,
  type PayloadPage,
} from './menuPayload';

const partialItemSchema = v.object({
  ...v.partial(payloadItemSchema, ['soldOut', 'tags', 'priceText']).entries,
  sizes: v.optional(
    v.pipe(v.array(v.partial(payloadSizeSchema, ['priceText'])), v.maxLength(MAX_SIZE_COUNT)),
  ),
});

const partialPageSchema = v.object({
  ...v.partial(payloadPageSchema, ['timeWindow']).entries,
  items: createItemListSchema(partialItemSchema),
});

/** Accepts either form of `PUT /menu`: every addition to the basic form is optional. */
export const partialPayloadSchema = v.object({
  ...v.partial(menuPayloadSchema, ['locale', 'portraitRotation']).entries,
  menu: v.object({
    ...v.partial(payloadMenuSchema, ['orientation']).entries,
    pages: createPageListSchema(partialPageSchema),
  }),
});

type PartialPayload = v.InferOutput<typeof partialPayloadSchema>;

function getPriceText(
  { priceCents, priceText }: { priceCents: number | null; priceText?: string | null },
  priceFormat: PriceFormat,
): string | null {
  return priceCents === null ? null : (priceText ?? formatPrice(priceCents, priceFormat));
}

function expandPage(page: v.InferOutput<typeof partialPageSchema>, priceFormat: PriceFormat): PayloadPage {
  const items = page.items.map(item => ({
    ...ITEM_DEFAULTS,
    ...item,
    priceText: getPriceText(item, priceFormat),
    sizes: (item.sizes ?? []).map(size => ({ ...size, priceText: getPriceText(size, priceFormat) })),
  }));
  return { timeWindow: null, ...page, items };
}

/** Defaults every addition, so that the board can draw it. `priceFormat` applies to prices without a text. */
export function expandPayload(payload: PartialPayload, priceFormat: PriceFormat): MenuPayload {
  const pages = payload.menu.pages.map(page => expandPage(page, priceFormat));
  return {
    locale: priceFormat.locale,
    portraitRotation: createDefaultDisplaySettings(payload.timezone).portraitRotation,
    ...payload,
    menu: { orientation: 'landscape', ...payload.menu, pages },
  };
}

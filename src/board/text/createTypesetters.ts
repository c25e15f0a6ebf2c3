import type { SkCanvas } from '@shopify/react-native-skia';
import { LRUCache } from 'lru-cache';
import type { TextPaint } from '../drawing/Painter';
import type { SkiaApi } from '../drawing/skiaEnums';
import type { TextBox } from '../layout/SlideLayout';
import type { FontSpec, ShapedText, TextMeasurer } from '../layout/TextMeasurer';
import type { FontLibrary } from './createFontLibrary';
import { createParagraphCache } from './createParagraphCache';
import { createShapedText, toParagraphWidth } from './createShapedText';
import { getDisplayText, REFERENCE_SIZE } from './createTextStyle';
import { getFontKey } from './getFontKey';

/** The strings of the largest menu in two styles. */
export const MAX_SHAPED_TEXT_COUNT = 2500;

const ALIGNED_SHARE = { left: 0, center: 0.5, right: 1 };

/** Measures and draws text with the same paragraphs, so that both break lines identically. */
export interface Typesetter extends TextMeasurer {
  drawText(canvas: SkCanvas, text: TextBox, paint: TextPaint): void;
}

/** Returns a function that gives the typesetter of a locale. All locales share the caches. */
export function createTypesetters(skia: SkiaApi, fontLibrary: FontLibrary): (locale: string) => Typesetter {
  const getParagraph = createParagraphCache(skia, fontLibrary);
  const shapedTexts = new LRUCache<string, ShapedText>({ max: MAX_SHAPED_TEXT_COUNT });

  function shapeText(text: string, font: FontSpec, locale: string): ShapedText {
    const key = `${getFontKey(font)} ${locale} ${text}`;
    let shaped = shapedTexts.get(key);
    if (!shaped) {
      const spec = { text, font, locale, align: 'left', color: 'black', strokeWidth: 0 } as const;
      shaped = createShapedText(text, getDisplayText(text, font, locale), font, width =>
        getParagraph(spec, width),
      );
      shapedTexts.set(key, shaped);
    }
    return shaped;
  }

  function drawText(canvas: SkCanvas, box: TextBox, paint: TextPaint, locale: string): void {
    const { text, font, breaks } = box;
    const align = breaks.lines.length === 1 ? 'left' : box.align;
    const paragraphWidth = toParagraphWidth(breaks.wrapWidth);
    const left = ALIGNED_SHARE[align] * (breaks.width * REFERENCE_SIZE - paragraphWidth);
    const addedStroke = (font.embolden ?? 0) + (paint.outline ?? 0);

    canvas.save();
    canvas.translate(box.x + (paint.offset?.x ?? 0), box.y + (paint.offset?.y ?? 0));
    canvas.scale(box.fontSize / REFERENCE_SIZE, box.fontSize / REFERENCE_SIZE);
    for (const strokeWidth of addedStroke > 0 ? [addedStroke, 0] : [0]) {
      const spec = { text, font, locale, align, color: paint.color, strokeWidth };
      getParagraph(spec, paragraphWidth).paint(canvas, left, 0);
    }
    canvas.restore();
  }

  return locale => ({
    shapeText: (text, font) => shapeText(text, font, locale),
    drawText: (canvas, box, paint) => drawText(canvas, box, paint, locale),
  });
}

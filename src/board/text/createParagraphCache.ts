import type { SkParagraph, SkParagraphBuilder } from '@shopify/react-native-skia';
import { LRUCache } from 'lru-cache';
import { runInScope } from '../drawing/DisposalScope';
import { ROUND_JOIN, STROKE_STYLE, TEXT_ALIGNS, TEXT_DIRECTIONS, type SkiaApi } from '../drawing/skiaEnums';
import type { TextAlign } from '../layout/SlideLayout';
import { isRightToLeft } from '../layout/textDirection';
import type { FontSpec } from '../layout/TextMeasurer';
import { getFontKey } from './getFontKey';
import type { FontLibrary } from './createFontLibrary';
import { createTextStyle, getDisplayText, REFERENCE_SIZE } from './createTextStyle';

/** About two of the densest slides, each string with its measuring, fill, stroke and glow variants. */
const MAX_PARAGRAPH_COUNT = 800;

/** Skia fixes all of these when it builds a paragraph. */
interface ParagraphSpec {
  text: string;
  font: FontSpec;
  locale: string;
  align: TextAlign;
  color: string;
  /** In em. 0 fills the glyphs. */
  strokeWidth: number;
}

/** Returns a paragraph that is laid out at `width`. It stays valid until the next call, which may evict it. */
type GetParagraph = (spec: ParagraphSpec, width: number) => SkParagraph;

export function createParagraphCache(skia: SkiaApi, fontLibrary: FontLibrary): GetParagraph {
  const paragraphs = new LRUCache<string, { paragraph: SkParagraph; width: number | null }>({
    max: MAX_PARAGRAPH_COUNT,
    dispose: ({ paragraph }) => paragraph.dispose(),
  });

  // Each builder creates a font collection, which is slow to fill and which CanvasKit never frees.
  const builders = new Map<string, SkParagraphBuilder>();

  function getBuilder({ text, align }: ParagraphSpec): SkParagraphBuilder {
    const direction = isRightToLeft(text) ? 'rightToLeft' : 'leftToRight';
    const key = `${align} ${direction}`;
    const builder =
      builders.get(key) ??
      skia.ParagraphBuilder.Make(
        { textAlign: TEXT_ALIGNS[align], textDirection: TEXT_DIRECTIONS[direction] },
        fontLibrary.provider,
      );
    builders.set(key, builder);
    builder.reset();
    return builder;
  }

  function buildParagraph(spec: ParagraphSpec): SkParagraph {
    const { font, locale } = spec;
    const text = getDisplayText(spec.text, font, locale);
    const textStyle = createTextStyle(
      text,
      font,
      fontLibrary.listFamilies(font.asset, spec.text, locale),
      locale,
    );
    const color = skia.Color(spec.color);
    if (spec.strokeWidth === 0)
      return getBuilder(spec)
        .pushStyle({ ...textStyle, color })
        .addText(text)
        .build();

    return runInScope(scope => {
      const stroke = scope.add(skia.Paint());
      stroke.setColor(color);
      stroke.setStyle(STROKE_STYLE);
      stroke.setStrokeWidth(spec.strokeWidth * REFERENCE_SIZE);
      stroke.setStrokeJoin(ROUND_JOIN);
      // Without a background paint, CanvasKit's binding makes one that cannot be freed.
      const background = scope.add(skia.Paint());
      background.setAlphaf(0);
      return getBuilder(spec).pushStyle(textStyle, stroke, background).addText(text).build();
    });
  }

  return (spec, width) => {
    const key = `${getFontKey(spec.font)} ${spec.locale} ${spec.align} ${spec.color} ${spec.strokeWidth} ${spec.text}`;
    let entry = paragraphs.get(key);
    if (!entry) {
      entry = { paragraph: buildParagraph(spec), width: null };
      paragraphs.set(key, entry);
    }
    // Skia repeats part of the layout even for an unchanged width.
    if (entry.width !== width) entry.paragraph.layout(width);
    entry.width = width;
    return entry.paragraph;
  };
}

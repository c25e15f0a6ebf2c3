import { LRUCache } from 'lru-cache';
import { getBoardStrings } from '../../domain/boardStrings/getBoardStrings';
import { layoutPage } from '../layout/layoutPage';
import type { SlideLayout } from '../layout/SlideLayout';
import type { TextMeasurer } from '../layout/TextMeasurer';
import { getBoardStyle } from '../styles/getBoardStyle';
import type { PageInput } from './PageInput';

/** The pages of the largest menu, a few times over. */
const MAX_LAYOUT_COUNT = 48;

export interface PageLayouts {
  /** Returns the page's slides only if they are cached. */
  findLayout(input: PageInput): SlideLayout[] | undefined;
  /** The page's fonts must be loaded. */
  layoutPage(input: PageInput): SlideLayout[];
}

export function createPageLayouts(getMeasurer: (locale: string) => TextMeasurer): PageLayouts {
  const layouts = new LRUCache<string, SlideLayout[]>({ max: MAX_LAYOUT_COUNT });
  return {
    findLayout: input => layouts.get(input.key),
    layoutPage({ key, content, styleId, orientation, textScale, locale }) {
      const context = {
        style: getBoardStyle(styleId),
        orientation,
        textScale,
        strings: getBoardStrings(locale),
        measurer: getMeasurer(locale),
      };
      const slides = layouts.get(key) ?? layoutPage(content, context);
      layouts.set(key, slides);
      return slides;
    },
  };
}

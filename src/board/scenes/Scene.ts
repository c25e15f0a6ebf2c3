import type { Orientation } from '../../domain/menu';
import type { ImageAssetName } from '../assets/bundledAssets';
import type { Painter, PhotoSource } from '../drawing/Painter';
import type { PageInput } from '../engine/PageInput';
import type { SlideLayout, TextBox } from '../layout/SlideLayout';
import type { TextMeasurer } from '../layout/TextMeasurer';
import type { FontRequest } from '../text/createFontLibrary';

interface SceneTools {
  measurer: TextMeasurer;
  /** Returns a page's slides, from a cache if the page is unchanged. */
  layoutPage(input: PageInput): SlideLayout[];
}

/** A scene after layout. */
export interface Composition {
  /** The text that the scene shows, in reading order. */
  texts: TextBox[];
  photos: PhotoSource[];
  draw(painter: Painter): void;
}

/** One picture that a board can show: a slide of a menu or a status slide. Creating one is cheap. */
export interface Scene {
  /** Scenes with equal keys draw the same picture. */
  contentKey: string;
  /** A live board cross-fades when this key changes, and otherwise redraws at once. */
  transitionKey: string;
  orientation: Orientation;
  fontRequest: FontRequest;
  images: ImageAssetName[];
  /** Lays the scene out. Called once the fonts are loaded. */
  compose(tools: SceneTools): Composition;
}

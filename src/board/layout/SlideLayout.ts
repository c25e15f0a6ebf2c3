import type { DietaryTag } from '../../domain/menuItem';
import type { Point, Rect } from './geometry';
import type { FontSpec, LineBreaks } from './TextMeasurer';

export type TextRole = 'title' | 'name' | 'description' | 'price' | 'priceLabel' | 'soldOut' | 'caption';
export type TextAlign = 'left' | 'center' | 'right';

/** Positioned text. The rectangle encloses its lines, in board pixels. */
export interface TextBox extends Rect {
  role: TextRole;
  /** The owner's text, before any change of case. */
  text: string;
  font: FontSpec;
  fontSize: number;
  align: TextAlign;
  breaks: LineBreaks;
}

export interface TitleLayout {
  /** The text before rotation. */
  text: TextBox;
  /** Clockwise degrees about the center of `text`. */
  rotation: number;
  /** Encloses the rotated text. */
  bounds: Rect;
  titleScale: number;
  /** True if the title stands in the middle of a slide that has no items. */
  isStandalone: boolean;
  /** True if the geometry is reflected about the middle of the box, for a right-to-left page. */
  isMirrored: boolean;
}

export interface TagBadge extends Rect {
  tag: DietaryTag;
}

export interface SoldOutBadge extends Rect {
  label: TextBox;
}

/** Evenly spaced dots from `x` to `x + width`, centered on `y`. A width of 0 is one dot. */
export interface DotRun extends Point {
  width: number;
  pitch: number;
  radius: number;
}

interface PhotoBox extends Rect {
  imageId: string;
}

export interface ItemLayout {
  /** The item's index in its page. */
  itemIndex: number;
  bounds: Rect;
  /** The name first, then the description and the prices. */
  texts: TextBox[];
  tags: TagBadge[];
  soldOutBadge: SoldOutBadge | null;
  dots: DotRun | null;
  /** The dashes for missing sizes and the rules beside a price that spans the price columns. */
  rules: Rect[];
  photo: PhotoBox | null;
}

export interface ColumnLayout {
  /** From the top of the price labels to the bottom of the last item. */
  bounds: Rect;
  priceLabels: TextBox[];
  items: ItemLayout[];
  /** The spaces between consecutive items. */
  rowGaps: Rect[];
}

export interface ListLayout {
  kind: 'rows' | 'cards';
  /** The size that the other sizes derive from. */
  nameSize: number;
  isCentered: boolean;
  /** The area available to the items. */
  area: Rect;
  columns: ColumnLayout[];
  /** The spaces between columns, as tall as the tallest column. */
  gutters: Rect[];
}

export interface LegendEntry {
  badge: TagBadge;
  label: TextBox;
}

export interface FooterLayout {
  bounds: Rect;
  legend: LegendEntry[];
  /** The outer end of the page marks' center line: the right end, or the left if `isMirrored`. */
  pageMarkAnchor: Point;
  isMirrored: boolean;
}

export type Backdrop =
  | { kind: 'texture' }
  /** The photo alone, with no text over it. */
  | { kind: 'photo'; imageId: string }
  | { kind: 'scrim'; imageId: string }
  | { kind: 'panel'; imageId: string; panel: Rect };

export interface ListSlideLayout {
  kind: 'list';
  backdrop: Backdrop;
  /** The box that holds all text. */
  box: Rect;
  title: TitleLayout | null;
  /** Null if the page has no items. */
  list: ListLayout | null;
  footer: FooterLayout;
}

export interface FullScreenSlideLayout {
  kind: 'fullScreen';
  imageId: string;
  plate: Rect;
  nameSize: number;
  item: ItemLayout;
}

export type SlideLayout = ListSlideLayout | FullScreenSlideLayout;

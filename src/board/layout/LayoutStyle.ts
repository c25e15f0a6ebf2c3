import type { Rect } from './geometry';
import type { FontSpec } from './TextMeasurer';

/** The position of an item's price: after the name, before it, or centered together with it. */
export type ItemArrangement = 'priceLast' | 'priceFirst' | 'centered';

/** A font whose size is `sizeRatio` (default 1) times the size that the layout chooses for its role. */
export interface RoleFont extends FontSpec {
  sizeRatio?: number;
}

interface StyleFonts {
  name: RoleFont;
  description: RoleFont;
  price: RoleFont;
  /** Price column labels and the sold-out badge. */
  label: FontSpec;
  /** The tag legend and the slide counter. */
  legend: RoleFont;
}

export interface HeaderInput {
  /** The box that holds all of the slide's text. */
  box: Rect;
  /** 1 for a full-size header. Dense pages use less and a standalone title more. */
  titleScale: number;
  /** Empty if the page has no title. */
  title: string;
}

export interface TitleSlot {
  font: FontSpec;
  /** The nominal size. The title shrinks until it fits `bounds`. */
  fontSize: number;
  /** Encloses the title after rotation. The title is centered vertically in it. */
  bounds: Rect;
  align: 'left' | 'center';
  /** True if the title reads from the bottom up. */
  isVertical?: boolean;
  /** Returns the clockwise tilt, in degrees, of a title that is `width` wide. */
  getTilt?(width: number): number;
}

/** What the layout needs to know of a style. */
export interface LayoutStyle {
  fonts: StyleFonts;
  /** The score factor for each column after the first. Above 1 favors more columns. */
  extraColumnFactor: number;
  /** True if a single column stays narrower than a wide board. */
  hasColumnWidthLimit: boolean;
  /** True if dots lead from a name to its price in the `priceLast` arrangement. */
  hasLeaders: boolean;
  /** A legend too long to be centered clear of the page marks starts at the left in every style. */
  legendAlign: 'left' | 'center';
  getArrangement(itemCount: number): ItemArrangement;
  /** Returns the part of the box that the header leaves for the items and the footer. */
  getBody(input: HeaderInput): Rect;
  /** For a standalone title, the layout moves the returned bounds and centers the text in them. */
  getTitleSlot(input: HeaderInput & { isStandalone: boolean }): TitleSlot;
}

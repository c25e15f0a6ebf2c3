export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

export interface Rect extends Point, Size {}

interface Insets {
  left?: number;
  top?: number;
  right?: number;
  bottom?: number;
}

export function getRight(rect: Rect): number {
  return rect.x + rect.width;
}

export function getBottom(rect: Rect): number {
  return rect.y + rect.height;
}

export function getCenter(rect: Rect): Point {
  return { x: rect.x + rect.width / 2, y: rect.y + rect.height / 2 };
}

export function createCenteredRect(center: Point, width: number, height: number): Rect {
  return { x: center.x - width / 2, y: center.y - height / 2, width, height };
}

/** Negative insets grow the rectangle. */
export function insetRect(rect: Rect, insetX: number, insetY: number = insetX): Rect {
  return createCenteredRect(getCenter(rect), rect.width - 2 * insetX, rect.height - 2 * insetY);
}

export function insetEdges(rect: Rect, { left = 0, top = 0, right = 0, bottom = 0 }: Insets): Rect {
  return {
    x: rect.x + left,
    y: rect.y + top,
    width: rect.width - left - right,
    height: rect.height - top - bottom,
  };
}

/** Returns the corners clockwise from the top left. */
export function listCorners(rect: Rect): Point[] {
  return [
    { x: rect.x, y: rect.y },
    { x: getRight(rect), y: rect.y },
    { x: getRight(rect), y: getBottom(rect) },
    { x: rect.x, y: getBottom(rect) },
  ];
}

/** Returns the size of the axis-aligned rectangle that encloses `size` rotated by `degrees`. */
export function getRotatedSize({ width, height }: Size, degrees: number): Size {
  const sine = Math.abs(Math.sin((degrees * Math.PI) / 180));
  const cosine = Math.abs(Math.cos((degrees * Math.PI) / 180));
  return { width: width * cosine + height * sine, height: width * sine + height * cosine };
}

export function clampNumber(value: number, min: number, max: number): number {
  return Math.min(max, Math.max(min, value));
}

export function sumNumbers(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

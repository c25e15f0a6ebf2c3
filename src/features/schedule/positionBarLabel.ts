import { SPACING } from '../../ui/tokens';

const BAR_LABEL_INSET = 10;

/** The mean advance of a label's characters at the default text size, rounded up. */
const CHARACTER_WIDTH = 6.5;

interface BarGeometry {
  trackWidth: number;
  left: number;
  width: number;
  /** The end of the bar that the moon occupies. */
  overnightWidth: number;
}

interface BarLabel {
  lines: string[];
  isInside: boolean;
  position: { left: number } | { right: number };
}

/** Puts `label` in the bar, or else on the side with more space. It takes two lines if one fits in neither. */
export function positionBarLabel(label: string, bar: BarGeometry, fontScale: number): BarLabel {
  const { trackWidth, left, width, overnightWidth } = bar;
  const right = trackWidth - left - width;
  const insideWidth = width - overnightWidth - BAR_LABEL_INSET;
  const outsideWidth = Math.max(left, right) - SPACING.small;
  const measureLine = (line: string): number => line.length * CHARACTER_WIDTH * fontScale;

  const isOneLine = measureLine(label) <= Math.max(insideWidth, outsideWidth);
  const lines = isOneLine ? [label] : label.split(/(?<=–) /);
  const textWidth = Math.max(...lines.map(measureLine));
  if (textWidth <= insideWidth) return { lines, isInside: true, position: { left: left + BAR_LABEL_INSET } };

  // Where neither side is wide enough, the label covers the end of the bar and stays within the track.
  const offset = trackWidth - Math.max(outsideWidth, textWidth);
  return { lines, isInside: false, position: right >= left ? { left: offset } : { right: offset } };
}

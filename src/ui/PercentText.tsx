import type { ReactElement } from 'react';
import { Text } from './Text';
import { MAX_COMPACT_FONT_SCALE } from './typography';
import { useLayout } from './useLayout';

interface PercentTextProps {
  /** Null shows nothing and keeps the width. */
  percent: number | null;
  /** At the default text size. It keeps the bar beside the text from resizing. */
  minWidth: number;
}

/** The value beside a slider or a progress bar, which reports it to screen readers itself. */
export function PercentText({ percent, minWidth }: PercentTextProps): ReactElement {
  const { compactFontScale } = useLayout();
  return (
    <Text
      aria-hidden
      variant="callout"
      color="textSecondary"
      align="right"
      isTabular
      maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
      style={{ minWidth: minWidth * compactFontScale }}
    >
      {percent === null ? '' : `${percent}%`}
    </Text>
  );
}

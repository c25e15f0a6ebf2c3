import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { STYLE_IDS, type StyleId } from '../domain/menu';
import { STYLE_NAMES } from './styleNames';
import { StyleOption } from './StyleOption';
import { SPACING } from './tokens';
import { useLayout } from './useLayout';

const COLUMN_COUNT = 3;

interface StyleGridProps {
  accessibilityLabel: string;
  selectedStyleId: StyleId;
  /** Portrait boards fit in one row, without labels. */
  isPortrait?: boolean;
  onSelect: (styleId: StyleId) => void;
  /** Returns a board in a `BoardFrame` of this width. */
  renderPicture: (styleId: StyleId, width: number) => ReactNode;
}

/** Every style as one choice, across the width between the margins. */
export function StyleGrid({
  accessibilityLabel,
  selectedStyleId,
  isPortrait = false,
  onSelect,
  renderPicture,
}: StyleGridProps): ReactElement {
  const { contentWidth } = useLayout();
  const columnCount = isPortrait ? STYLE_IDS.length : COLUMN_COUNT;
  const gap = isPortrait ? SPACING.control : SPACING.group;
  const width = Math.floor((contentWidth - (columnCount - 1) * gap) / columnCount);
  return (
    <View role="radiogroup" aria-label={accessibilityLabel} style={styles.grid}>
      {STYLE_IDS.map(styleId => (
        <StyleOption
          key={styleId}
          label={STYLE_NAMES[styleId]}
          width={width}
          isLabelHidden={isPortrait}
          isSelected={styleId === selectedStyleId}
          onPress={() => onSelect(styleId)}
        >
          {renderPicture(styleId, width)}
        </StyleOption>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', rowGap: SPACING.padding },
});

import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { StarterId } from '../../domain/starters/createStarterDraft';
import { SPACING } from '../../ui/tokens';
import { StarterPicture } from './StarterPicture';

/** `shift` moves a row from the centre, in board widths. */
const ROWS: { starterIds: StarterId[]; shift: number }[] = [
  { starterIds: ['bakery', 'bar', 'foodTruck'], shift: -0.22 },
  { starterIds: ['restaurant', 'pub', 'cafe'], shift: 0.09 },
];

const BOARD_WIDTH_PER_HEIGHT = 0.68;
const MAX_BOARD_WIDTH = 420;
const MIN_HEIGHT = 130;
const TILT = '-8deg';

/** Two tilted rows of starter boards, sized to the height that is left over. */
export function BoardCollage(): ReactElement {
  const [height, setHeight] = useState(0);
  const boardWidth = Math.min(Math.round(height * BOARD_WIDTH_PER_HEIGHT), MAX_BOARD_WIDTH);

  return (
    <View aria-hidden style={styles.area} onLayout={event => setHeight(event.nativeEvent.layout.height)}>
      {boardWidth > 0 && (
        <View style={[StyleSheet.absoluteFill, styles.rows]}>
          {ROWS.map(({ starterIds, shift }) => (
            <View key={shift} style={[styles.row, { left: shift * boardWidth }]}>
              {starterIds.map(starterId => (
                <StarterPicture key={starterId} starterId={starterId} width={boardWidth} hasShadow />
              ))}
            </View>
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flexGrow: 1, minHeight: MIN_HEIGHT, pointerEvents: 'none' },
  rows: { alignItems: 'center', justifyContent: 'center', gap: SPACING.group, transform: [{ rotate: TILT }] },
  row: { flexDirection: 'row', gap: SPACING.group },
});

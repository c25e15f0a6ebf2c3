import { useState, type ReactElement } from 'react';
import { Image, StyleSheet, View, type ImageSourcePropType } from 'react-native';
import chalk from '../../../assets/collage/chalk.jpg';
import linen from '../../../assets/collage/linen.jpg';
import neon from '../../../assets/collage/neon.jpg';
import paper from '../../../assets/collage/paper.jpg';
import slate from '../../../assets/collage/slate.jpg';
import woodgrain from '../../../assets/collage/woodgrain.jpg';
import { BoardFrame } from '../../ui/BoardFrame';
import { SPACING } from '../../ui/tokens';

/** `shift` moves a row from the centre, in board widths. */
const ROWS = [
  { pictures: [paper, neon, slate], shift: -0.22 },
  { pictures: [linen, woodgrain, chalk], shift: 0.09 },
];

const BOARD_WIDTH_PER_HEIGHT = 0.68;
const MAX_BOARD_WIDTH = 420;
const MIN_HEIGHT = 130;
const TILT = '-8deg';

/**
 * Two tilted rows of starter boards, sized to the height that is left over. The pictures are baked by
 * `scripts/bakeCollage.ts`, because drawing six boards would delay the app's very first screen.
 */
export function BoardCollage(): ReactElement {
  const [height, setHeight] = useState(0);
  const boardWidth = Math.min(Math.round(height * BOARD_WIDTH_PER_HEIGHT), MAX_BOARD_WIDTH);

  return (
    <View aria-hidden style={styles.area} onLayout={event => setHeight(event.nativeEvent.layout.height)}>
      {boardWidth > 0 && (
        <View style={[StyleSheet.absoluteFill, styles.rows]}>
          {ROWS.map(({ pictures, shift }) => (
            <View key={shift} style={[styles.row, { left: shift * boardWidth }]}>
              {pictures.map((picture, index) => (
                <BoardFrame key={index} width={boardWidth} hasShadow>
                  <Image
                    source={picture as ImageSourcePropType}
                    accessibilityIgnoresInvertColors
                    style={styles.picture}
                  />
                </BoardFrame>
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
  picture: { width: '100%', height: '100%' },
  row: { flexDirection: 'row', gap: SPACING.group },
});

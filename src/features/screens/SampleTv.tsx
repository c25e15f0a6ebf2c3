import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../../ui/theme';
import { getTvPictureWidth, TvFrame } from '../../ui/TvFrame';
import { StarterPicture } from '../menus/StarterPicture';

const FOOT = { width: 22, height: 7, radius: 4, inset: '12%' } as const;

/** A TV on its stand, showing a starter menu. */
export function SampleTv({ width }: { width: number }): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.tv}>
      <TvFrame width={width}>
        <StarterPicture starterId="cafe" width={getTvPictureWidth(width)} />
      </TvFrame>
      <View style={styles.feet}>
        <View style={styles.foot} />
        <View style={styles.foot} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  tv: { alignSelf: 'center' },
  feet: { flexDirection: 'row', justifyContent: 'space-between', paddingHorizontal: FOOT.inset },
  foot: {
    width: FOOT.width,
    height: FOOT.height,
    borderBottomLeftRadius: FOOT.radius,
    borderBottomRightRadius: FOOT.radius,
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: colors.boardOutline,
    backgroundColor: colors.tvBezel,
  },
}));

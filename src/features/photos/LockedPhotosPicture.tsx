import Croissant from 'lucide-react-native/icons/croissant';
import Lock from 'lucide-react-native/icons/lock';
import Salad from 'lucide-react-native/icons/salad';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '../../ui/Icon';
import { createThemedStyles } from '../../ui/theme';
import { RADIUS, SHADOW } from '../../ui/tokens';

const CENTER_TILE_SIZE = 104;
const SIDE_TILE_SIZE = 92;
const SIDE_TILE_OVERLAP = 14;
const SIDE_TILE_OFFSET = 6;
const FOOD_ICON_SIZE = 44;
const LOCK_ICON_SIZE = 34;

export function LockedPhotosPicture(): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <View style={[styles.tile, styles.leftTile]}>
        <Icon icon={Croissant} size={FOOD_ICON_SIZE} color="accentText" strokeWidth={1.4} />
      </View>
      <View style={[styles.tile, styles.centerTile]}>
        <Icon icon={Lock} size={LOCK_ICON_SIZE} />
      </View>
      <View style={[styles.tile, styles.rightTile]}>
        <Icon icon={Salad} size={FOOD_ICON_SIZE} color="success" strokeWidth={1.4} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: { flexDirection: 'row', alignItems: 'center' },
  tile: {
    width: SIDE_TILE_SIZE,
    height: SIDE_TILE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.group,
  },
  leftTile: {
    backgroundColor: colors.accentSubtle,
    transform: [{ translateY: SIDE_TILE_OFFSET }, { rotate: '-10deg' }],
  },
  rightTile: {
    backgroundColor: colors.successSubtle,
    transform: [{ translateY: SIDE_TILE_OFFSET }, { rotate: '10deg' }],
  },
  centerTile: {
    width: CENTER_TILE_SIZE,
    height: CENTER_TILE_SIZE,
    zIndex: 1,
    marginHorizontal: -SIDE_TILE_OVERLAP,
    backgroundColor: colors.surface,
    boxShadow: SHADOW.floating,
  },
}));

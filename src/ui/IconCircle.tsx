import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, ICON_SIZE } from './Icon';
import { createThemedStyles } from './theme';
import { RADIUS } from './tokens';

const CIRCLE_SIZE = 60;

/** The picture of a `Message` that has no board to show. */
export function IconCircle({ icon }: { icon: LucideIcon }): ReactElement {
  return (
    <View style={useStyles().circle}>
      <Icon icon={icon} size={ICON_SIZE.tile} />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  circle: {
    width: CIRCLE_SIZE,
    height: CIRCLE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
    backgroundColor: colors.fill,
  },
}));

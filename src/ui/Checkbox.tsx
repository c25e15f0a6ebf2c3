import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, ICON_SIZE } from './Icon';
import { createThemedStyles } from './theme';
import { OUTLINE_WIDTH, RADIUS } from './tokens';

const CHECKBOX_SIZE = 26;

interface CheckboxProps {
  state: 'off' | 'on' | 'complete';
}

/** The mark alone. The row around it is the target and carries the role and `aria-checked`. */
export function Checkbox({ state }: CheckboxProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.circle, styles[state]]}>
      {state !== 'off' && (
        <Icon
          icon={Check}
          size={ICON_SIZE.tiny}
          strokeWidth={3}
          color={state === 'on' ? 'onPrimary' : 'onStatus'}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  circle: {
    width: CHECKBOX_SIZE,
    height: CHECKBOX_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
  },
  off: { borderWidth: OUTLINE_WIDTH, borderColor: colors.borderStrong },
  on: { backgroundColor: colors.primary },
  complete: { backgroundColor: colors.success },
}));

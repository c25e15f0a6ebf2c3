import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from './Text';
import { createThemedStyles } from './theme';
import { RADIUS, SPACING } from './tokens';

const MARKER_SIZE = 44;
const COMPACT_MARKER_SIZE = 36;

interface FactRowProps {
  /** An icon or a number, shown in a circle. */
  marker: ReactNode;
  title: string;
  detail: string;
  isCompact?: boolean;
}

export function FactRow({ marker, title, detail, isCompact = false }: FactRowProps): ReactElement {
  const styles = useStyles();
  return (
    <View accessible style={[styles.row, isCompact && styles.compactRow]}>
      <View style={[styles.circle, isCompact && styles.compactCircle]}>{marker}</View>
      <View style={styles.text}>
        <Text variant={isCompact ? 'headline' : 'title3'}>{title}</Text>
        <Text variant="callout" color="textSecondary">
          {detail}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: { flexDirection: 'row', gap: SPACING.padding },
  compactRow: { gap: SPACING.group },
  circle: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
    backgroundColor: colors.fill,
  },
  compactCircle: { width: COMPACT_MARKER_SIZE, height: COMPACT_MARKER_SIZE, marginTop: SPACING.tiny },
  text: { flex: 1 },
}));

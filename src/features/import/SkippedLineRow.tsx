import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { SkippedLine } from '../../domain/import/importResult';
import { Icon, ICON_SIZE } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { createThemedStyles } from '../../ui/theme';
import { SPACING, TOUCH_TARGET_SIZE } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';

const ROW_RADIUS = 12;
const LINE_NUMBER_WIDTH = 44;
/** More than the two lines of a row can show. */
const EXCERPT_LENGTH = 160;

interface SkippedLineRowProps {
  line: SkippedLine;
  /** Omitted when the line cannot or need not be fixed here. */
  onFix?: (line: SkippedLine) => void;
}

export function SkippedLineRow({ line, onFix }: SkippedLineRowProps): ReactElement {
  const styles = useStyles();
  const excerpt = (line.itemName ?? line.text).trim().slice(0, EXCERPT_LENGTH).replace(/\s+/g, ' ');
  const content = (
    <>
      <Text variant="caption" color="textSecondary" style={styles.lineNumber}>
        Line {line.lineNumber}
      </Text>
      <Text variant="callout" numberOfLines={2} style={styles.excerpt}>
        {excerpt}
      </Text>
    </>
  );
  if (!onFix) {
    return (
      <View accessible style={styles.row}>
        {content}
      </View>
    );
  }
  return (
    <Touchable
      role="button"
      aria-label={`Fix line ${line.lineNumber}, ${excerpt}`}
      onPress={() => onFix(line)}
      style={styles.row}
    >
      {content}
      <Text variant="label">Fix</Text>
      <Icon icon={ChevronRight} size={ICON_SIZE.small} color="textSecondary" />
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: {
    minHeight: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.small,
    paddingHorizontal: SPACING.group,
    paddingVertical: SPACING.small,
    borderRadius: ROW_RADIUS,
    backgroundColor: colors.surface,
  },
  lineNumber: { minWidth: LINE_NUMBER_WIDTH, paddingRight: SPACING.tiny },
  excerpt: { flex: 1 },
}));

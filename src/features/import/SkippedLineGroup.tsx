import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import type { SkippedLine, SkipReason } from '../../domain/import/importResult';
import { Button } from '../../ui/Button';
import { Text } from '../../ui/Text';
import { createThemedStyles } from '../../ui/theme';
import { RADIUS, SPACING } from '../../ui/tokens';
import { formatCount } from '../../ui/wording';
import { SKIP_MESSAGES } from './skipMessages';
import { SkippedLineRow } from './SkippedLineRow';

const INITIAL_ROW_COUNT = 3;
const ROW_COUNT_STEP = 50;

interface SkippedLineGroupProps {
  reason: SkipReason;
  lines: SkippedLine[];
  onFix?: (line: SkippedLine) => void;
}

/** The lines that are left out, in whole or in part, or are ambiguous, for one reason. */
export function SkippedLineGroup({ reason, lines, onFix }: SkippedLineGroupProps): ReactElement {
  const styles = useStyles();
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  const { title, consequence, isProblem } = SKIP_MESSAGES[reason];
  const nextRowCount = Math.min(lines.length - rowCount, ROW_COUNT_STEP);
  return (
    <View style={[styles.group, isProblem && styles.attention]}>
      <View style={styles.header}>
        <Text role="heading" variant="headline">
          {formatCount(lines.length, ...title)}
        </Text>
        <Text variant="footnote" color={isProblem ? 'accentText' : 'textSecondary'}>
          {consequence}
        </Text>
      </View>
      {lines.slice(0, rowCount).map(line => (
        <SkippedLineRow key={line.lineNumber} line={line} onFix={isProblem ? onFix : undefined} />
      ))}
      {nextRowCount > 0 && (
        <Button
          size="small"
          variant="plain"
          label={`Show ${nextRowCount} more`}
          onPress={() => setRowCount(rowCount + nextRowCount)}
          style={styles.moreButton}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  group: {
    gap: SPACING.small,
    padding: SPACING.padding,
    borderRadius: RADIUS.group,
    backgroundColor: colors.fill,
  },
  attention: { backgroundColor: colors.accentSubtle },
  header: { marginBottom: SPACING.hairline },
  moreButton: { marginBottom: -SPACING.control },
}));

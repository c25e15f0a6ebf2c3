import type { ReactElement } from 'react';
import { FlatList, type FlatListProps } from 'react-native';
import { RowDivider } from './RowDivider';
import { Text } from './Text';
import { createThemedStyles } from './theme';
import { RADIUS, SPACING } from './tokens';

/** In viewports. Each typed character renders every mounted row again. */
const WINDOW_SIZE = 3;

interface SearchResultListProps<Item> extends FlatListProps<Item> {
  /** Shown when `data` is empty. */
  emptyMessage: string;
}

/** The virtualized rows under a `SearchField`, in a sheet that does not scroll itself. */
export function SearchResultList<Item>({
  emptyMessage,
  ...listProps
}: SearchResultListProps<Item>): ReactElement {
  const styles = useStyles();
  return (
    <FlatList
      {...listProps}
      ItemSeparatorComponent={RowDivider}
      ListEmptyComponent={
        <Text color="textSecondary" align="center" style={styles.emptyText}>
          {emptyMessage}
        </Text>
      }
      windowSize={WINDOW_SIZE}
      keyboardShouldPersistTaps="handled"
      style={styles.list}
    />
  );
}

const useStyles = createThemedStyles(colors => ({
  list: { flexGrow: 0, borderRadius: RADIUS.group, backgroundColor: colors.surface },
  emptyText: { padding: SPACING.margin },
}));

import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { HeaderRow } from './HeaderRow';
import { Text } from './Text';
import { SPACING } from './tokens';

const HEADER_HEIGHT = 68;

interface TabHeaderProps {
  title: string;
  /** Controls at the trailing edge. */
  children?: ReactNode;
}

export function TabHeader({ title, children }: TabHeaderProps): ReactElement {
  return (
    <HeaderRow trailing={children} style={styles.header}>
      <Text role="heading" variant="display">
        {title}
      </Text>
    </HeaderRow>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: HEADER_HEIGHT, gap: SPACING.group, paddingHorizontal: SPACING.margin },
});

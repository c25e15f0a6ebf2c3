import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

interface HeaderRowProps {
  leading?: ReactNode;
  trailing?: ReactNode;
  style: StyleProp<ViewStyle>;
  /** The titles, which take the width that the controls leave. */
  children: ReactNode;
}

/** The layout of every route's and sheet's header. */
export function HeaderRow({ leading, trailing, style, children }: HeaderRowProps): ReactElement {
  return (
    <View style={[styles.row, style]}>
      {leading}
      <View style={styles.titles}>{children}</View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  titles: { flex: 1 },
});

import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from './tokens';

const ROW_PADDING = 14;

interface ThumbnailRowProps {
  minHeight: number;
  /** Decorative. Omit it where the text needs its width. */
  thumbnail?: ReactNode;
  trailing?: ReactNode;
  children: ReactNode;
}

/** A row of a `ListGroup`: a picture, text that takes the remaining width, and a control. */
export function ThumbnailRow({ minHeight, thumbnail, trailing, children }: ThumbnailRowProps): ReactElement {
  return (
    <View style={[styles.row, { minHeight }]}>
      {thumbnail ? <View aria-hidden>{thumbnail}</View> : null}
      <View style={styles.text}>{children}</View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.group,
    paddingHorizontal: ROW_PADDING,
    paddingVertical: SPACING.control,
  },
  text: { flex: 1 },
});

import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './Text';
import { SPACING } from './tokens';
import { useLayout } from './useLayout';

/** Keeps lines short enough to read on a tablet. */
const MAX_TEXT_WIDTH = 460;

interface MessageProps {
  picture?: ReactNode;
  title: string;
  message: ReactNode;
}

/** A centred picture, title and explanation: the body of a dialog, an empty state or an error state. */
export function Message({ picture, title, message }: MessageProps): ReactElement {
  const { isNarrow } = useLayout();
  return (
    <View style={styles.message}>
      {picture ? <View style={styles.picture}>{picture}</View> : null}
      <Text role="heading" variant={isNarrow ? 'title2' : 'title1'} align="center" style={styles.text}>
        {title}
      </Text>
      <Text color="textSecondary" align="center" style={styles.text}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  message: { alignItems: 'center', gap: SPACING.control, paddingVertical: SPACING.group },
  picture: { marginBottom: SPACING.group },
  text: { width: '100%', maxWidth: MAX_TEXT_WIDTH, paddingHorizontal: SPACING.control },
});

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useColors } from './theme';
import { RADIUS } from './tokens';

const DOT_SIZE = 8;

interface StatusDotProps {
  isOnline: boolean;
  onlineColor?: 'success' | 'onPreviewSuccess';
}

/** Decorative: the text or the accessibility label beside it must state the status too. */
export function StatusDot({ isOnline, onlineColor = 'success' }: StatusDotProps): ReactElement {
  const colors = useColors();
  const stateStyle = isOnline
    ? { backgroundColor: colors[onlineColor] }
    : { borderWidth: 1, borderColor: colors.borderStrong };
  return <View style={[styles.dot, stateStyle]} />;
}

const styles = StyleSheet.create({ dot: { width: DOT_SIZE, height: DOT_SIZE, borderRadius: RADIUS.round } });

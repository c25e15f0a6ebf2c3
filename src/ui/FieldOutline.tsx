import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useColors } from './theme';
import { FOCUS_OUTLINE_WIDTH, RADIUS } from './tokens';

interface FieldOutlineProps {
  isFocused: boolean;
  isInvalid: boolean;
  shape?: 'box' | 'underline';
}

/** Draws a field's outline over its parent, so that a thicker outline moves no content. */
export function FieldOutline({ isFocused, isInvalid, shape = 'box' }: FieldOutlineProps): ReactElement {
  const colors = useColors();
  const width = isFocused || isInvalid ? FOCUS_OUTLINE_WIDTH : 1;
  const idleColor = shape === 'box' ? colors.border : colors.track;
  const validColor = isFocused ? colors.primary : idleColor;
  return (
    <View
      style={[
        StyleSheet.absoluteFill,
        styles.outline,
        { borderColor: isInvalid ? colors.danger : validColor },
        shape === 'box' ? { borderWidth: width, borderRadius: RADIUS.field } : { borderBottomWidth: width },
      ]}
    />
  );
}

const styles = StyleSheet.create({ outline: { pointerEvents: 'none' } });

import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import type { ColorToken } from './colors';
import { useColors } from './theme';

/** Six strokes with round caps and almost no length, which draw as dots. */
const DOTS_PATH = 'M9 5h.01M15 5h.01M9 12h.01M15 12h.01M9 19h.01M15 19h.01';
const DOT_DIAMETER = 4;

interface GripIconProps {
  size: number;
  color: ColorToken;
}

/** Marks what can be dragged. Every row has one, and Lucide's `grip-vertical` mounts a native view for each dot. */
export function GripIcon({ size, color }: GripIconProps): ReactElement {
  const colors = useColors();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 24 24" style={styles.icon}>
      <Path d={DOTS_PATH} stroke={colors[color]} strokeWidth={DOT_DIAMETER} strokeLinecap="round" />
    </Svg>
  );
}

const styles = StyleSheet.create({ icon: { flexShrink: 0 } });

import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { ColorToken } from './colors';
import { useColors } from './theme';

export const ICON_SIZE = { tiny: 14, small: 17, regular: 20, tile: 26 } as const;

interface IconProps {
  icon: LucideIcon;
  size?: number;
  color?: ColorToken;
  strokeWidth?: number;
  isFilled?: boolean;
}

/** A decorative icon. The control around it carries the accessibility label. */
export function Icon({
  icon: Glyph,
  size = ICON_SIZE.regular,
  color = 'textPrimary',
  isFilled = false,
  strokeWidth = size > ICON_SIZE.regular ? 1.7 : 2,
}: IconProps): ReactElement {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Glyph
        size={size}
        color={colors[color]}
        fill={isFilled ? colors[color] : 'none'}
        strokeWidth={strokeWidth}
      />
    </View>
  );
}

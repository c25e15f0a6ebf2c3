import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { Icon, ICON_SIZE } from './Icon';
import { Text } from './Text';
import { createThemedStyles } from './theme';
import { RADIUS, SHADOW, SPACING } from './tokens';
import { Touchable } from './Touchable';

const TILE_HEIGHT = 92;

interface ActionTileProps {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  subtitle?: string;
  /** Makes the tile one choice of several, in place of a button. */
  isSelected?: boolean;
  isDestructive?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** Tiles in a row share its width. */
export function ActionTile({
  icon,
  label,
  onPress,
  subtitle,
  isSelected,
  isDestructive = false,
  style,
}: ActionTileProps): ReactElement {
  const styles = useStyles();
  const unselectedColor = isDestructive ? 'danger' : 'textPrimary';
  const color = isSelected ? 'onPrimary' : unselectedColor;
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-label={label}
      aria-checked={isSelected}
      accessibilityHint={subtitle}
      onPress={onPress}
      style={[styles.tile, isSelected && styles.selected, style]}
    >
      <Icon icon={icon} size={ICON_SIZE.tile} color={color} />
      <Text variant="label" color={color} align="center" style={styles.label}>
        {label}
      </Text>
      {subtitle !== undefined && (
        <Text variant="caption" weight="medium" color="textSecondary" align="center" numberOfLines={2}>
          {subtitle}
        </Text>
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  tile: {
    flexGrow: 1,
    flexBasis: 0,
    minHeight: TILE_HEIGHT,
    alignItems: 'center',
    gap: SPACING.hairline,
    paddingHorizontal: SPACING.small,
    paddingVertical: SPACING.margin - SPACING.hairline,
    borderRadius: RADIUS.group,
    backgroundColor: colors.surface,
    boxShadow: SHADOW.group,
  },
  selected: { backgroundColor: colors.primary },
  label: { marginTop: SPACING.tiny },
}));

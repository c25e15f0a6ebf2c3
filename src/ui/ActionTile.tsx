import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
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
  /** Puts the icon beside the text, for tiles that are stacked at full width. */
  isRow?: boolean;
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
  isRow = false,
  style,
}: ActionTileProps): ReactElement {
  const styles = useStyles();
  const unselectedColor = isDestructive ? 'danger' : 'textPrimary';
  const color = isSelected ? 'onPrimary' : unselectedColor;
  const align = isRow ? undefined : 'center';
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-label={label}
      aria-checked={isSelected}
      accessibilityHint={subtitle}
      onPress={onPress}
      style={[styles.tile, isRow ? styles.row : styles.column, isSelected && styles.selected, style]}
    >
      <Icon icon={icon} size={ICON_SIZE.tile} color={color} />
      <View style={isRow ? styles.rowText : styles.text}>
        <Text variant="label" color={color} align={align} numberOfLines={1} adjustsFontSizeToFit>
          {label}
        </Text>
        {subtitle !== undefined && (
          <Text variant="caption" weight="medium" color="textSecondary" align={align} numberOfLines={2}>
            {subtitle}
          </Text>
        )}
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  column: {
    flexGrow: 1,
    flexBasis: 0,
    minHeight: TILE_HEIGHT,
    gap: SPACING.small,
    paddingHorizontal: SPACING.small,
    paddingVertical: SPACING.margin - SPACING.hairline,
  },
  row: { flexDirection: 'row', gap: SPACING.padding, padding: SPACING.padding },
  tile: {
    alignItems: 'center',
    borderRadius: RADIUS.group,
    backgroundColor: colors.surface,
    boxShadow: SHADOW.group,
  },
  selected: { backgroundColor: colors.primary },
  text: { alignSelf: 'stretch', gap: SPACING.hairline },
  rowText: { flex: 1 },
}));

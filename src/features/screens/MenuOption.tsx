import CircleOff from 'lucide-react-native/icons/circle-off';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { getBoardRadius } from '../../ui/BoardFrame';
import { Icon, ICON_SIZE } from '../../ui/Icon';
import { RadioOption } from '../../ui/RadioOption';
import { SelectionRing } from '../../ui/SelectionRing';
import { Text } from '../../ui/Text';
import { createThemedStyles } from '../../ui/theme';
import { BOARD_ASPECT_RATIO, OUTLINE_WIDTH, SPACING } from '../../ui/tokens';
import { useHasNarrowRows } from '../../ui/useHasNarrowRows';
import { MenuThumbnail } from '../menus/MenuThumbnail';
import type { MenuReference } from '../status/ScreenStatus';

interface MenuOptionProps {
  /** Null is the "No menu" option. */
  menu: MenuReference | null;
  width: number;
  isSelected: boolean;
  isPlaying: boolean;
  onPress: () => void;
}

export function MenuOption({ menu, width, isSelected, isPlaying, onPress }: MenuOptionProps): ReactElement {
  const styles = useStyles();
  const isCaptionRow = !useHasNarrowRows();
  const name = menu?.name ?? 'No menu';
  const radius = getBoardRadius(width);
  return (
    <RadioOption
      accessibilityLabel={isPlaying ? `${name}, on now` : name}
      isSelected={isSelected}
      onPress={onPress}
      style={[styles.option, { width }]}
    >
      <View aria-hidden>
        {menu ? (
          <MenuThumbnail menuId={menu.id} width={width} />
        ) : (
          <View style={[styles.noMenu, { borderRadius: radius }]}>
            <Icon icon={CircleOff} size={ICON_SIZE.tile} color="textSecondary" />
          </View>
        )}
        {isSelected && <SelectionRing radius={radius} />}
      </View>
      <View style={isCaptionRow && styles.captionRow}>
        <Text variant="title3" numberOfLines={1} style={isCaptionRow && styles.name}>
          {name}
        </Text>
        {isPlaying && (
          <Text variant="caption" weight="medium" color="textSecondary">
            On now
          </Text>
        )}
      </View>
    </RadioOption>
  );
}

const useStyles = createThemedStyles(colors => ({
  option: { gap: SPACING.control },
  noMenu: {
    alignItems: 'center',
    justifyContent: 'center',
    aspectRatio: BOARD_ASPECT_RATIO,
    borderWidth: OUTLINE_WIDTH,
    borderStyle: 'dashed',
    borderColor: colors.borderStrong,
  },
  captionRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.control },
  name: { flex: 1 },
}));

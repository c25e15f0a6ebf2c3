import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { Icon } from './Icon';
import { Text } from './Text';
import { createThemedStyles, useColors } from './theme';
import { RADIUS, SHADOW, SPACING } from './tokens';
import { Touchable } from './Touchable';
import { MAX_COMPACT_FONT_SCALE } from './typography';

const BAR_WIDTH = 296;
const BAR_HEIGHT = 62;
const MIN_BOTTOM_OFFSET = 26;

function useBottomOffset(): number {
  return Math.max(MIN_BOTTOM_OFFSET, useSafeAreaInsets().bottom);
}

/** Returns the bottom padding that keeps the end of a tab's content clear of the floating bar. */
export function useTabBarPadding(): number {
  return useBottomOffset() + BAR_HEIGHT + SPACING.large;
}

interface TabBarProps {
  tabs: readonly { label: string; icon: LucideIcon; isSelected: boolean; onPress: () => void }[];
}

export function TabBar({ tabs }: TabBarProps): ReactElement | null {
  const styles = useStyles();
  const colors = useColors();
  const bottomOffset = useBottomOffset();
  const isKeyboardVisible = useKeyboardState(keyboard => keyboard.isVisible);
  if (isKeyboardVisible) return null;

  return (
    <View style={[styles.container, { paddingBottom: bottomOffset }]}>
      <View aria-hidden style={[StyleSheet.absoluteFill, styles.fade]}>
        <Svg width="100%" height="100%">
          <Defs>
            <LinearGradient id="tabBarFade" x1="0" y1="0" x2="0" y2="1">
              <Stop offset="0" stopColor={colors.background} stopOpacity={0} />
              <Stop offset="0.6" stopColor={colors.background} />
            </LinearGradient>
          </Defs>
          <Rect width="100%" height="100%" fill="url(#tabBarFade)" />
        </Svg>
      </View>
      <View role="tablist" style={styles.bar}>
        {tabs.map(({ label, icon, isSelected, onPress }) => {
          const color = isSelected ? 'textPrimary' : 'textSecondary';
          return (
            <Touchable
              key={label}
              role="tab"
              aria-label={label}
              aria-selected={isSelected}
              onPress={onPress}
              style={[styles.tab, isSelected && styles.selectedTab]}
            >
              <Icon icon={icon} color={color} />
              <Text variant="caption" color={color} maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
                {label}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  container: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    alignItems: 'center',
    paddingTop: SPACING.group,
    pointerEvents: 'box-none',
  },
  fade: { pointerEvents: 'none' },
  bar: {
    width: BAR_WIDTH,
    height: BAR_HEIGHT,
    flexDirection: 'row',
    padding: SPACING.tiny,
    borderRadius: RADIUS.round,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: SHADOW.floating,
  },
  tab: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.hairline,
    borderRadius: RADIUS.round,
  },
  selectedTab: { backgroundColor: colors.fill },
}));

import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Checkbox } from './Checkbox';
import { Icon, ICON_SIZE } from './Icon';
import { Text } from './Text';
import { SPACING } from './tokens';
import { Touchable } from './Touchable';
import { useLayout } from './useLayout';

const ROW_HEIGHT = 56;
const SUBTITLE_ROW_HEIGHT = 64;

interface ListRowProps {
  title: string;
  subtitle?: string;
  value?: string;
  icon?: LucideIcon;
  /** Replaces the chevron. */
  trailing?: ReactNode;
  onPress?: () => void;
  /** Makes the row one choice of several, with a leading checkbox. */
  isSelected?: boolean;
}

export function ListRow({
  title,
  subtitle,
  value,
  icon,
  trailing,
  onPress,
  isSelected,
}: ListRowProps): ReactElement {
  const { isLargeText } = useLayout();
  const isChoice = isSelected !== undefined;
  const rowStyle = [styles.row, { minHeight: subtitle ? SUBTITLE_ROW_HEIGHT : ROW_HEIGHT }];
  const chevron = onPress && !isChoice && (
    <Icon icon={ChevronRight} size={ICON_SIZE.small} color="textSecondary" />
  );
  const content = (
    <>
      {isChoice && <Checkbox state={isSelected ? 'on' : 'off'} />}
      {icon && <Icon icon={icon} />}
      <View style={styles.titles}>
        <Text weight="medium">{title}</Text>
        {subtitle ? (
          <Text variant="footnote" color="textSecondary">
            {subtitle}
          </Text>
        ) : null}
        {value && isLargeText ? <Text color="textSecondary">{value}</Text> : null}
      </View>
      {value && !isLargeText ? (
        <Text color="textSecondary" align="right" numberOfLines={2} style={styles.value}>
          {value}
        </Text>
      ) : null}
      {trailing ?? chevron}
    </>
  );

  if (!onPress) return <View style={rowStyle}>{content}</View>;
  return (
    <Touchable
      role={isChoice ? 'radio' : 'button'}
      aria-label={[title, subtitle, value].filter(Boolean).join(', ')}
      aria-checked={isSelected}
      feedback="dim"
      onPress={onPress}
      style={rowStyle}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.group,
    paddingHorizontal: SPACING.padding,
    paddingVertical: SPACING.small,
  },
  titles: { flex: 1, paddingVertical: SPACING.tiny },
  value: { maxWidth: '55%' },
});

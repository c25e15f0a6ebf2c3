import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';
import { createThemedStyles } from './theme';
import { RADIUS, SPACING } from './tokens';
import { useAnnouncement } from './useAnnouncement';
import { useLayout } from './useLayout';

const BANNER_ICON_SIZE = 22;

interface BannerProps {
  icon?: LucideIcon;
  title: string;
  message: string;
  action?: { label: string; onPress: () => void };
  children?: ReactNode;
}

export function Banner({ icon, title, message, action, children }: BannerProps): ReactElement {
  const styles = useStyles();
  const { isLargeText } = useLayout();
  useAnnouncement(title);
  return (
    <View style={styles.banner}>
      {icon && !isLargeText && <Icon icon={icon} size={BANNER_ICON_SIZE} color="accentText" />}
      <View style={styles.content}>
        <Text role="heading" variant="headline">
          {title}
        </Text>
        <Text variant="callout">{message}</Text>
        {children}
        {action && (
          <Button size="small" label={action.label} onPress={action.onPress} style={styles.action} />
        )}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  banner: {
    flexDirection: 'row',
    gap: SPACING.group,
    padding: SPACING.padding,
    borderRadius: RADIUS.group,
    backgroundColor: colors.accentSubtle,
  },
  content: { flex: 1, gap: SPACING.hairline },
  action: { alignSelf: 'flex-start', marginTop: SPACING.control + SPACING.hairline },
}));

import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { HeaderRow } from './HeaderRow';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { SPACING, TOUCH_TARGET_SIZE } from './tokens';
import { MAX_COMPACT_FONT_SCALE } from './typography';

interface NavigationHeaderProps {
  title: string;
  onBack: () => void;
}

export function NavigationHeader({ title, onBack }: NavigationHeaderProps): ReactElement {
  return (
    <HeaderRow
      leading={<IconButton icon={ChevronLeft} accessibilityLabel="Back" background="fill" onPress={onBack} />}
      style={styles.header}
    >
      <Text
        role="heading"
        variant="title3"
        align="center"
        numberOfLines={2}
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        style={styles.title}
      >
        {title}
      </Text>
    </HeaderRow>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SPACING.margin, paddingVertical: SPACING.small },
  title: { marginRight: TOUCH_TARGET_SIZE, paddingHorizontal: SPACING.tiny },
});

import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { HeaderRow } from './HeaderRow';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { SPACING } from './tokens';

const HEADER_HEIGHT = 56;

interface PreviewHeaderProps {
  title: string;
  status: string;
  /** A small icon or dot before `status`. */
  statusIcon?: ReactNode;
  onBack: () => void;
  /** Controls at the trailing edge. */
  children?: ReactNode;
}

/** The header of a route whose background is `previewBackground`. */
export function PreviewHeader({
  title,
  status,
  statusIcon,
  onBack,
  children,
}: PreviewHeaderProps): ReactElement {
  return (
    <HeaderRow
      leading={<IconButton icon={ChevronLeft} accessibilityLabel="Back" color="onPreview" onPress={onBack} />}
      trailing={children}
      style={styles.header}
    >
      <Text role="heading" variant="title3" color="onPreview" numberOfLines={1}>
        {title}
      </Text>
      <View style={styles.statusRow}>
        {statusIcon}
        <Text
          variant="caption"
          weight="medium"
          color="onPreviewSecondary"
          numberOfLines={1}
          style={styles.status}
        >
          {status}
        </Text>
      </View>
    </HeaderRow>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: HEADER_HEIGHT,
    paddingVertical: SPACING.tiny,
    paddingLeft: SPACING.tiny,
    paddingRight: SPACING.control,
  },
  statusRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.small },
  status: { flexShrink: 1 },
});

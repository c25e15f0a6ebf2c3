import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../ui/Text';
import { ThumbnailRow } from '../../ui/ThumbnailRow';
import { SPACING } from '../../ui/tokens';
import { useLayout } from '../../ui/useLayout';
import type { RowText } from './rowText';

export const ROW_THUMBNAIL_WIDTH = 84;
const ROW_HEIGHT = 74;

/** Below this width, or with large text, the thumbnail would leave the message a few letters a line. */
const MIN_WIDTH_WITH_THUMBNAIL = 300;

interface PublishRowContentProps {
  thumbnail: ReactNode;
  name: string;
  /** Follows the name. */
  statusDot?: ReactNode;
  texts: RowText[];
  progressBar?: ReactNode;
  trailing?: ReactNode;
}

/** The layout that every state of a row shares. */
export function PublishRowContent({
  thumbnail,
  name,
  statusDot,
  texts,
  progressBar,
  trailing,
}: PublishRowContentProps): ReactElement {
  const { contentWidth, isLargeText } = useLayout();
  const hasThumbnail = contentWidth >= MIN_WIDTH_WITH_THUMBNAIL && !isLargeText;
  return (
    <ThumbnailRow minHeight={ROW_HEIGHT} thumbnail={hasThumbnail && thumbnail} trailing={trailing}>
      <View style={styles.nameLine}>
        <Text variant="headline" numberOfLines={1} style={styles.name}>
          {name}
        </Text>
        {statusDot}
      </View>
      {texts.map(({ text, color }) => (
        <Text key={text} variant="footnote" color={color}>
          {text}
        </Text>
      ))}
      {progressBar ? <View style={styles.progress}>{progressBar}</View> : null}
    </ThumbnailRow>
  );
}

const styles = StyleSheet.create({
  nameLine: { flexDirection: 'row', alignItems: 'center', gap: SPACING.control },
  name: { flexShrink: 1 },
  progress: { marginTop: SPACING.small },
});

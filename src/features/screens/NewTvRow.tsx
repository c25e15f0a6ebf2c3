import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../ui/Button';
import { StatusDot } from '../../ui/StatusDot';
import { Text } from '../../ui/Text';
import { ThumbnailRow } from '../../ui/ThumbnailRow';
import { SPACING } from '../../ui/tokens';
import { useHasNarrowRows } from '../../ui/useHasNarrowRows';
import { ScreenThumbnail } from '../publish/ScreenThumbnail';
import type { ScreenStatus } from '../status/ScreenStatus';
import { CONNECTION_LABELS } from './screenText';

const ROW_HEIGHT = 72;
const THUMBNAIL_WIDTH = 72;

interface NewTvRowProps {
  screen: ScreenStatus;
  onSetUp: () => void;
}

export function NewTvRow({ screen, onSetUp }: NewTvRowProps): ReactElement {
  const hasThumbnail = !useHasNarrowRows();
  const label = `New TV found, ${screen.name}, ${CONNECTION_LABELS[screen.connection].toLowerCase()}`;
  return (
    <ThumbnailRow
      minHeight={ROW_HEIGHT}
      thumbnail={hasThumbnail && <ScreenThumbnail screen={screen} width={THUMBNAIL_WIDTH} />}
      trailing={
        <Button size="small" label="Set up" accessibilityLabel={`Set up ${screen.name}`} onPress={onSetUp} />
      }
    >
      <View accessible aria-label={label}>
        <Text variant="headline">New TV found</Text>
        <View style={styles.nameRow}>
          <StatusDot isOnline={screen.connection === 'online'} />
          <Text variant="footnote" color="textSecondary" numberOfLines={1} style={styles.name}>
            {screen.name}
          </Text>
        </View>
        {!screen.isCompatible && (
          <Text variant="footnote" color="danger">
            Update the TV app
          </Text>
        )}
      </View>
    </ThumbnailRow>
  );
}

const styles = StyleSheet.create({
  name: { flex: 1 },
  nameRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.small },
});

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { MenuPayload } from '../../protocol/menuPayload';
import { ListGroup } from '../../ui/ListGroup';
import { ScanIndicator } from '../../ui/ScanIndicator';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/tokens';
import { useNetworkStatus } from '../status/useNetworkStatus';
import { ChoiceRow } from './ChoiceRow';
import { ProgressRow } from './ProgressRow';
import type { PublishSession } from './usePublishSession';

interface PublishScreenListProps {
  session: PublishSession;
  payload: MenuPayload;
}

export function PublishScreenList({ session, payload }: PublishScreenListProps): ReactElement | null {
  const { isAccessDenied } = useNetworkStatus();
  const { phase, entries, isNetworkAvailable } = session;

  if (entries.length === 0) {
    if (!isNetworkAvailable || isAccessDenied) return null;
    return (
      <ListGroup>
        <View style={styles.scanRow}>
          <ScanIndicator />
          <Text variant="headline" style={styles.scanText}>
            Looking for TVs…
          </Text>
        </View>
      </ListGroup>
    );
  }

  return (
    <ListGroup>
      {entries.map(entry => {
        const { id } = entry.screen;
        const props = { entry, payload, isNetworkAvailable };
        return phase === 'choosing' ? (
          <ChoiceRow key={id} {...props} onToggle={() => session.toggleScreen(id)} />
        ) : (
          <ProgressRow key={id} {...props} onRetry={() => session.sendToScreens([id])} />
        );
      })}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  scanRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.group,
    paddingHorizontal: SPACING.padding,
    paddingVertical: SPACING.large,
  },
  scanText: { flex: 1 },
});

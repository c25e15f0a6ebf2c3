import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { parseAddressInput } from '../../network/client/playerAddress';
import { usePlayerNetwork } from '../../network/PlayerNetworkContext';
import { BottomSheet } from '../../ui/BottomSheet';
import { Button } from '../../ui/Button';
import { FieldError } from '../../ui/FieldError';
import { Text } from '../../ui/Text';
import { TextField } from '../../ui/TextField';
import { SPACING } from '../../ui/tokens';
import { useDiscardGuard } from '../../ui/useDiscardGuard';
import { useLayout } from '../../ui/useLayout';
import { useSheet } from '../../ui/useSheet';
import { useSheetAutoFocus } from '../../ui/useSheetAutoFocus';
import { EXAMPLE_HOST, WaitingTv } from './WaitingTv';

const PICTURE_WIDTH = 150;

const ERROR_MESSAGES = {
  invalidHost: `Enter an address like ${EXAMPLE_HOST}.`,
  publicHost: 'That address isn’t on a local network. Check the numbers on the TV.',
  invalidPort: 'Enter a port from 1 to 65535, or leave it empty.',
  unreachable: 'No TV answered at that address. Check the numbers and the Wi-Fi.',
  protocolMismatch: 'Update the TV app, then try again.',
  duplicateId: 'That TV is a copy of one you already have. Reinstall the player on it, then try again.',
};

interface AddByAddressSheetProps {
  /** `onAdded` and `onAlreadySaved` run after the sheet has closed. */
  onAdded: (screenId: string) => void;
  onAlreadySaved: (screenId: string) => void;
  onClose: () => void;
}

export function AddByAddressSheet({
  onAdded,
  onAlreadySaved,
  onClose,
}: AddByAddressSheetProps): ReactElement {
  const network = usePlayerNetwork();
  const { sheetRef, closeSheet } = useSheet();
  const { isLargeText } = useLayout();
  const autoFocusProps = useSheetAutoFocus();
  const [fields, setFields] = useState({ host: '', port: '' });
  const [error, setError] = useState<keyof typeof ERROR_MESSAGES | null>(null);
  const [isConnecting, setIsConnecting] = useState(false);
  const { onCloseRequest, discardDialog } = useDiscardGuard({
    hasChanges: fields.host !== '',
    title: 'Discard this address?',
    message: 'The TV hasn’t been added yet.',
    onDiscard: closeSheet,
  });

  function changeFields(changes: Partial<typeof fields>): void {
    setFields({ ...fields, ...changes });
    setError(null);
  }

  async function connectToTv(): Promise<void> {
    if (isConnecting) return;
    const input = parseAddressInput(fields.host, fields.port);
    if ('error' in input) return setError(input.error);

    setError(null);
    setIsConnecting(true);
    const result = await network.addScreenByAddress(input.address);
    setIsConnecting(false);
    if (result.status === 'added') closeSheet(() => onAdded(result.screenId));
    else if (result.status === 'alreadySaved') closeSheet(() => onAlreadySaved(result.screenId));
    else setError(result.status);
  }

  const hostMessage = error === null || error === 'invalidPort' ? null : ERROR_MESSAGES[error];
  const portMessage = error === 'invalidPort' ? ERROR_MESSAGES[error] : null;
  return (
    <BottomSheet
      ref={sheetRef}
      title="Add by address"
      footer={
        <Button
          label={isConnecting ? 'Connecting…' : 'Connect'}
          isBusy={isConnecting}
          onPress={connectToTv}
        />
      }
      onClose={onClose}
      onCloseRequest={onCloseRequest}
    >
      <View style={styles.hint}>
        {!isLargeText && <WaitingTv width={PICTURE_WIDTH} />}
        <Text variant="callout" color="textSecondary" style={styles.hintText}>
          Type the numbers your TV shows under “Ready for a menu”.
        </Text>
      </View>
      <View>
        <View style={[styles.fields, !isLargeText && styles.row]}>
          <TextField
            label="Address"
            placeholder={EXAMPLE_HOST}
            value={fields.host}
            isInvalid={hostMessage !== null}
            error={isLargeText ? hostMessage : null}
            inputMode="decimal"
            {...autoFocusProps}
            onChangeText={host => changeFields({ host })}
            onSubmitEditing={connectToTv}
            style={!isLargeText && styles.host}
          />
          <TextField
            label="Port"
            placeholder="Optional"
            value={fields.port}
            isInvalid={portMessage !== null}
            inputMode="numeric"
            onChangeText={port => changeFields({ port })}
            onSubmitEditing={connectToTv}
            style={!isLargeText && styles.port}
          />
        </View>
        <FieldError message={isLargeText ? portMessage : (hostMessage ?? portMessage)} />
      </View>
      {discardDialog}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  hint: { flexDirection: 'row', alignItems: 'center', gap: SPACING.padding, marginBottom: SPACING.tiny },
  hintText: { flex: 1 },
  row: { flexDirection: 'row' },
  fields: { gap: SPACING.control },
  host: { flex: 2 },
  port: { flex: 1 },
});

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { MenuPayload } from '../../protocol/menuPayload';
import { BoardFrame } from '../../ui/BoardFrame';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/tokens';
import { useLayout } from '../../ui/useLayout';
import type { SheetText } from './getSheetText';
import { PayloadPicture } from './PayloadPicture';

interface PublishHeaderProps extends SheetText {
  payload: MenuPayload;
  boardWidth: number;
}

export function PublishHeader({ payload, boardWidth, title, message }: PublishHeaderProps): ReactElement {
  const { isNarrow } = useLayout();
  return (
    <View style={styles.header}>
      <View aria-hidden style={styles.board}>
        <BoardFrame width={boardWidth} hasShadow>
          <PayloadPicture payload={payload} width={boardWidth} />
        </BoardFrame>
      </View>
      <Text role="heading" variant={isNarrow ? 'title2' : 'title1'} align="center">
        {title}
      </Text>
      {message !== null && (
        <Text variant="callout" color="textSecondary" align="center">
          {message}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.hairline, paddingBottom: SPACING.small },
  board: { alignSelf: 'center', marginBottom: SPACING.padding },
});

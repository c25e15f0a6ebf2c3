import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import type { PublishContent } from '../../domain/publishJob';
import { usePlayerNetwork } from '../../network/PlayerNetworkContext';
import type { MenuPayload } from '../../protocol/menuPayload';
import { BottomSheet } from '../../ui/BottomSheet';
import { Message } from '../../ui/Message';
import { BOARD_ASPECT_RATIO, SPACING } from '../../ui/tokens';
import { useLayout } from '../../ui/useLayout';
import { useSheet } from '../../ui/useSheet';
import { useNetworkStatus } from '../status/useNetworkStatus';
import { getSheetText } from './getSheetText';
import { NetworkBanner } from './NetworkBanner';
import { PublishedPicture } from './PublishedPicture';
import { PublishFooter } from './PublishFooter';
import { PublishHeader } from './PublishHeader';
import { PublishScreenList } from './PublishScreenList';
import { usePublishFeedback } from './usePublishFeedback';
import { usePublishSession } from './usePublishSession';

/** The board's greatest share of the window's height, which leaves the screens in view on a short phone. */
const BOARD_HEIGHT_FRACTION = { regular: 0.235, compact: 0.16 };

export interface PublishSheetProps {
  menuId: string;
  /** The screen that the owner came from. It is preselected. */
  screenId?: string;
  /** Sends this content to `screenId` without a further tap, as soon as that is possible. */
  autoStart?: PublishContent;
  onClose: () => void;
}

export function PublishSessionSheet({
  menuId,
  screenId,
  autoStart,
  payload,
  onClose,
}: PublishSheetProps & { payload: MenuPayload }): ReactElement {
  const network = usePlayerNetwork();
  const { sheetRef, closeSheet } = useSheet();
  const content = autoStart ?? 'menu';
  const session = usePublishSession(menuId, content, screenId);
  const sheetText = getSheetText(session, payload.menu.name, content);
  usePublishFeedback(session, sheetText, payload.menu);

  useEffect(() => void network.refreshPlayers(), [network]);

  const shouldStart = autoStart !== undefined && session.isNetworkAvailable;
  const startSending = useEffectEvent(() => {
    if (screenId !== undefined && session.phase === 'choosing') session.sendToScreens([screenId]);
  });
  useEffect(() => {
    if (shouldStart) startSending();
  }, [shouldStart]);

  const { isAvailable, isAccessDenied } = useNetworkStatus();
  const { contentWidth, isLargeText, isShort } = useLayout();
  const isCompact = !isAvailable || isAccessDenied || isLargeText || (isShort && session.entries.length > 1);
  const heightFraction = BOARD_HEIGHT_FRACTION[isCompact ? 'compact' : 'regular'];
  const maxBoardWidth = Math.round(useWindowDimensions().height * heightFraction * BOARD_ASPECT_RATIO);
  const boardWidth = Math.min(contentWidth, maxBoardWidth);

  return (
    <BottomSheet
      ref={sheetRef}
      title={`Publish ${payload.menu.name}`}
      hasHeader={false}
      contentStyle={styles.content}
      footer={<PublishFooter session={session} closeSheet={closeSheet} />}
      onClose={onClose}
    >
      {session.phase === 'published' ? (
        <Message
          {...sheetText}
          picture={<PublishedPicture payload={payload} width={boardWidth - SPACING.padding} />}
        />
      ) : (
        <>
          <PublishHeader {...sheetText} payload={payload} boardWidth={boardWidth} />
          <NetworkBanner wifiMessage="Your changes are saved. Publish once you’re on the same Wi-Fi as your TVs." />
          <PublishScreenList session={session} payload={payload} />
        </>
      )}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({ content: { paddingBottom: SPACING.group } });

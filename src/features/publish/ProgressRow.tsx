import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Unplug from 'lucide-react-native/icons/unplug';
import type { ReactElement } from 'react';
import type { PublishState } from '../../network/publish/publishRun';
import type { MenuPayload } from '../../protocol/menuPayload';
import { Button } from '../../ui/Button';
import { Checkbox } from '../../ui/Checkbox';
import { PercentText } from '../../ui/PercentText';
import { ProgressBar } from '../../ui/ProgressBar';
import { getTvPictureWidth } from '../../ui/TvFrame';
import { MenuWipe } from './MenuWipe';
import { PublishRowContent, ROW_THUMBNAIL_WIDTH } from './PublishRowContent';
import { getStateText } from './rowText';
import { ScreenThumbnail } from './ScreenThumbnail';
import type { PublishEntry } from './usePublishSession';

const PERCENT_WIDTH = 32;

interface ProgressRowProps {
  entry: PublishEntry;
  payload: MenuPayload;
  isNetworkAvailable: boolean;
  onRetry: () => void;
}

function getOverlayIcon(state: PublishState | null): LucideIcon | null {
  if (state?.status !== 'failed') return null;
  return state.reason === 'unreachable' ? Unplug : CircleAlert;
}

/** A screen once the publish has started: its progress, its result, or that it is not included. */
export function ProgressRow({
  entry: { screen, state },
  payload,
  isNetworkAvailable,
  onRetry,
}: ProgressRowProps): ReactElement {
  const isActive = state?.status === 'queued' || state?.status === 'sending';
  const progress = state?.status === 'sending' ? state.progress : null;
  const transferFraction = progress && progress.step !== 'connecting' ? progress.fraction : null;

  return (
    <PublishRowContent
      thumbnail={
        <ScreenThumbnail screen={screen} width={ROW_THUMBNAIL_WIDTH} overlayIcon={getOverlayIcon(state)}>
          {transferFraction !== null && (
            <MenuWipe
              payload={payload}
              width={getTvPictureWidth(ROW_THUMBNAIL_WIDTH)}
              fraction={transferFraction}
            />
          )}
        </ScreenThumbnail>
      }
      name={screen.name}
      texts={[getStateText(state, payload.menu)]}
      progressBar={
        isActive && (
          <ProgressBar accessibilityLabel={`Sending to ${screen.name}`} progress={progress?.fraction ?? 0} />
        )
      }
      trailing={
        <>
          {isActive && (
            <PercentText
              percent={transferFraction === null ? null : Math.round(transferFraction * 100)}
              minWidth={PERCENT_WIDTH}
            />
          )}
          {state?.status === 'done' && <Checkbox state="complete" />}
          {state?.status === 'failed' && (
            <Button
              variant="secondary"
              size="small"
              label="Retry"
              accessibilityLabel={`Retry ${screen.name}`}
              isDisabled={!isNetworkAvailable}
              onPress={onRetry}
            />
          )}
        </>
      }
    />
  );
}

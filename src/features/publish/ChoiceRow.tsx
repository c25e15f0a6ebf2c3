import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import type { MenuPayload } from '../../protocol/menuPayload';
import { Checkbox } from '../../ui/Checkbox';
import { Icon } from '../../ui/Icon';
import { StatusDot } from '../../ui/StatusDot';
import { Touchable } from '../../ui/Touchable';
import { PublishRowContent, ROW_THUMBNAIL_WIDTH } from './PublishRowContent';
import { listChoiceTexts } from './rowText';
import { ScreenThumbnail } from './ScreenThumbnail';
import type { PublishEntry } from './usePublishSession';

interface ChoiceRowProps {
  entry: PublishEntry;
  payload: MenuPayload;
  isNetworkAvailable: boolean;
  onToggle: () => void;
}

/** A screen in the checklist. */
export function ChoiceRow({
  entry: { screen, isSelected },
  payload,
  isNetworkAvailable,
  onToggle,
}: ChoiceRowProps): ReactElement {
  const texts = listChoiceTexts(screen, isSelected, payload);
  const isOnline = screen.connection === 'online';
  const labelParts = [screen.name, ...(isOnline ? ['Online'] : []), ...texts.map(({ text }) => text)];

  return (
    <Touchable
      role="checkbox"
      aria-label={labelParts.join(', ')}
      aria-checked={isSelected}
      feedback="dim"
      isDisabled={!isNetworkAvailable || !screen.isCompatible}
      haptic="selection"
      onPress={onToggle}
    >
      <PublishRowContent
        thumbnail={<ScreenThumbnail screen={screen} width={ROW_THUMBNAIL_WIDTH} overlayIcon={null} />}
        name={screen.name}
        statusDot={<StatusDot isOnline={isOnline} />}
        texts={texts}
        trailing={
          screen.isCompatible ? (
            <Checkbox state={isSelected ? 'on' : 'off'} />
          ) : (
            <Icon icon={TriangleAlert} color="textSecondary" />
          )
        }
      />
    </Touchable>
  );
}

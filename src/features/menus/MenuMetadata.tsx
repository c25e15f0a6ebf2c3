import type { ReactElement } from 'react';
import type { MenuDocument } from '../../domain/menuDocument';
import { Text } from '../../ui/Text';
import { formatRelativeTime } from '../../ui/timeText';
import { useCurrentTime } from '../../ui/useCurrentTime';
import { useLayout } from '../../ui/useLayout';
import { formatCount } from '../../ui/wording';

/** On a narrower phone the full text would wrap beside the Publish button. */
const MIN_FULL_TEXT_WIDTH = 320;

interface MenuMetadataProps {
  menu: MenuDocument;
  /** Leaves out the word "Edited", for a narrow card. */
  isCompact?: boolean;
}

/** Shows the page count and the time of the last edit. */
export function MenuMetadata({ menu, isCompact = false }: MenuMetadataProps): ReactElement {
  const time = formatRelativeTime(menu.updatedAt, useCurrentTime());
  const { contentWidth, isLargeText } = useLayout();
  const hasRoom = !isCompact && !isLargeText && contentWidth >= MIN_FULL_TEXT_WIDTH;
  const editText = hasRoom ? `Edited ${time}` : time.charAt(0).toUpperCase() + time.slice(1);
  return (
    <Text variant="footnote" color="textSecondary">
      {`${formatCount(menu.pages.length, 'page')} · ${editText}`}
    </Text>
  );
}

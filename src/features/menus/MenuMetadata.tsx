import type { ReactElement } from 'react';
import type { MenuDocument } from '../../domain/menuDocument';
import { capitalizeText } from '../../domain/text';
import { Text } from '../../ui/Text';
import { formatRelativeTime } from '../../ui/timeText';
import { useCurrentTime } from '../../ui/useCurrentTime';
import { useHasNarrowRows } from '../../ui/useHasNarrowRows';
import { formatCount } from '../../ui/wording';

interface MenuMetadataProps {
  menu: MenuDocument;
  /** Leaves out the word "Edited", for a narrow card. */
  isCompact?: boolean;
}

/** Shows the page count and the time of the last edit. */
export function MenuMetadata({ menu, isCompact = false }: MenuMetadataProps): ReactElement {
  const time = formatRelativeTime(menu.updatedAt, useCurrentTime());
  const isNarrow = useHasNarrowRows();
  const editText = isCompact || isNarrow ? capitalizeText(time) : `Edited ${time}`;
  return (
    <Text variant="footnote" color="textSecondary">
      {`${formatCount(menu.pages.length, 'page')} · ${editText}`}
    </Text>
  );
}

import { useMemo, type ReactElement } from 'react';
import { createMenuDocument, type MenuDraft } from '../../domain/createMenuDocument';
import { formatTimestamp } from '../../domain/primitives';
import { DEFAULT_SETTINGS } from '../../domain/settings';
import { MenuPicture, type MenuPictureProps } from './MenuPicture';

/** The draft is drawn and never stored, so its ids and dates have no meaning. */
const SAMPLE_CONTEXT = {
  createId: () => 'sample',
  timestamp: formatTimestamp(0),
  dwellSeconds: DEFAULT_SETTINGS.defaultDwellSeconds,
};

type DraftPictureProps = Omit<MenuPictureProps, 'menu'> & Pick<MenuDraft, 'styleId' | 'pages'>;

/** A `MenuPicture` of pages that are not stored. */
export function DraftPicture({ styleId, pages, ...frameProps }: DraftPictureProps): ReactElement {
  const menu = useMemo(
    () => createMenuDocument({ name: '', styleId, pages }, SAMPLE_CONTEXT),
    [styleId, pages],
  );
  return <MenuPicture menu={menu} {...frameProps} />;
}

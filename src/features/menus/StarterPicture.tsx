import { useMemo, type ReactElement } from 'react';
import { createMenuDocument } from '../../domain/createMenuDocument';
import { formatTimestamp } from '../../domain/primitives';
import { DEFAULT_SETTINGS } from '../../domain/settings';
import { createStarterDraft, type StarterId } from '../../domain/starters/createStarterDraft';
import { usePriceFormat } from '../usePriceFormat';
import { MenuPicture, type MenuPictureProps } from './MenuPicture';

/** A starter is drawn and never stored, so its ids and dates have no meaning. */
const SAMPLE_CONTEXT = {
  createId: () => 'sample',
  timestamp: formatTimestamp(0),
  dwellSeconds: DEFAULT_SETTINGS.defaultDwellSeconds,
};

/** A `MenuPicture` of a starter menu, priced in the owner's currency. */
export function StarterPicture({
  starterId,
  ...frameProps
}: Omit<MenuPictureProps, 'menu'> & { starterId: StarterId }): ReactElement {
  const { currency } = usePriceFormat();
  const menu = useMemo(
    () => createMenuDocument(createStarterDraft(starterId, currency), SAMPLE_CONTEXT),
    [starterId, currency],
  );
  return <MenuPicture menu={menu} {...frameProps} />;
}

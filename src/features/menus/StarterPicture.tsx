import { useMemo, type ReactElement } from 'react';
import { createStarterDraft, type StarterId } from '../../domain/starters/createStarterDraft';
import { usePriceFormat } from '../usePriceFormat';
import { DraftPicture } from './DraftPicture';
import type { MenuPictureProps } from './MenuPicture';

type StarterPictureProps = Omit<MenuPictureProps, 'menu'> & { starterId: StarterId };

/** A `MenuPicture` of a starter menu, priced in the owner's currency. */
export function StarterPicture({ starterId, ...frameProps }: StarterPictureProps): ReactElement {
  const { currency } = usePriceFormat();
  const { styleId, pages } = useMemo(() => createStarterDraft(starterId, currency), [starterId, currency]);
  return <DraftPicture styleId={styleId} pages={pages} {...frameProps} />;
}

import { useEffect, useState, type ReactElement } from 'react';
import { usePlayerNetwork } from '../../network/PlayerNetworkContext';
import { useLibraryQuery } from '../../store/useLibraryQuery';
import { RenameSheet } from '../../ui/RenameSheet';
import { useHasNarrowRows } from '../../ui/useHasNarrowRows';
import { useScreenStatuses } from '../status/useScreenStatuses';
import { getScreenNameError } from './screenText';

const NAME_SUGGESTIONS = ['Counter', 'Bar', 'Window', 'Kitchen', 'Entrance', 'Upstairs', 'Patio'];
const SUGGESTION_COUNT = 4;
const NARROW_SUGGESTION_COUNT = 3;

interface NameTvSheetProps {
  screenId: string;
  /** Runs after the sheet has closed, if the TV was named and the library has a menu for it. */
  onChooseMenu: () => void;
  onClose: () => void;
}

/** Flashes a newly found TV while the owner names it. */
export function NameTvSheet({ screenId, onChooseMenu, onClose }: NameTvSheetProps): ReactElement {
  const network = usePlayerNetwork();
  const screens = useScreenStatuses();
  const hasMenus = useLibraryQuery(queries => queries.listMenus().length > 0);
  const [hasIdentifyFailed, setHasIdentifyFailed] = useState(false);
  const suggestionCount = useHasNarrowRows() ? NARROW_SUGGESTION_COUNT : SUGGESTION_COUNT;
  const otherNames = screens.filter(screen => screen.id !== screenId).map(screen => screen.name);

  useEffect(() => {
    void network.identifyScreen(screenId).then(result => setHasIdentifyFailed(result !== 'done'));
  }, [network, screenId]);

  return (
    <RenameSheet
      title="Name this TV"
      subtitle={
        hasIdentifyFailed ? 'Name it after where it hangs.' : 'It’s flashing so you can tell which one.'
      }
      initialName={screens.find(screen => screen.id === screenId)?.name ?? ''}
      getNameError={getScreenNameError}
      suggestions={NAME_SUGGESTIONS.filter(name => !otherNames.includes(name)).slice(0, suggestionCount)}
      saveLabel={hasMenus ? 'Save and choose a menu' : 'Save'}
      onSave={name => network.renameScreen(screenId, name)}
      onAfterSave={hasMenus ? onChooseMenu : undefined}
      onClose={onClose}
    />
  );
}

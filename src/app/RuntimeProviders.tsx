import type { ReactElement, ReactNode } from 'react';
import { BoardProvider } from '../board/components/BoardProvider';
import { PlayerNetworkContext } from '../network/PlayerNetworkContext';
import { LibraryContext } from '../store/LibraryContext';
import type { AppRuntime } from './createAppRuntime';
import { SaveFailureProvider } from './SaveFailureProvider';

interface RuntimeProvidersProps {
  runtime: AppRuntime;
  children: ReactNode;
}

export function RuntimeProviders({ runtime, children }: RuntimeProvidersProps): ReactElement {
  return (
    <LibraryContext value={runtime.library}>
      <PlayerNetworkContext value={runtime.network}>
        <BoardProvider>
          <SaveFailureProvider>{children}</SaveFailureProvider>
        </BoardProvider>
      </PlayerNetworkContext>
    </LibraryContext>
  );
}

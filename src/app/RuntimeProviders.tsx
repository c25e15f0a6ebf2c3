import type { ReactElement, ReactNode } from 'react';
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
      <SaveFailureProvider>{children}</SaveFailureProvider>
    </LibraryContext>
  );
}

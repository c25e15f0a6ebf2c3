import CircleArrowUp from 'lucide-react-native/icons/circle-arrow-up';
import type { ReactElement } from 'react';
import { RouteContainer } from '../ui/RouteContainer';
import { ErrorBoundary } from './ErrorBoundary';
import { ProblemView } from './ProblemView';
import { RecoveredLibraryDialog } from './RecoveredLibraryDialog';
import { RootNavigator } from './RootNavigator';
import { RuntimeProviders } from './RuntimeProviders';
import { UnreadableLibraryView } from './UnreadableLibraryView';
import { useStartup } from './useStartup';

/** Loads the library, then shows the navigator or the reason why it cannot. */
export function Startup(): ReactElement {
  const { result, hasStartedEmpty, retryStartup } = useStartup();
  if (!result) return <RouteContainer>{null}</RouteContainer>;

  switch (result.status) {
    case 'unreadable':
      return (
        <UnreadableLibraryView
          onRetry={retryStartup}
          onStartEmpty={() => retryStartup({ shouldStartEmpty: true })}
        />
      );
    case 'newerVersion':
      return (
        <ProblemView
          icon={CircleArrowUp}
          title="Update Menu Board"
          message="Your menus were saved by a newer version of the app. They’re untouched, and will open once you update."
        />
      );
    case 'ready':
      return (
        <RuntimeProviders runtime={result.runtime}>
          <ErrorBoundary>
            <RootNavigator />
          </ErrorBoundary>
          {result.isRecovered && !hasStartedEmpty && <RecoveredLibraryDialog />}
        </RuntimeProviders>
      );
  }
}

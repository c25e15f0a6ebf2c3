import type { ReactElement } from 'react';
import { RouteContainer } from '../../ui/RouteContainer';
import type { RouteProps } from '../routes';
import { useScreenStatus } from '../status/useScreenStatuses';
import { ScreenDetail } from './ScreenDetail';

export function ScreenDetailRoute({ route }: RouteProps<'ScreenDetail'>): ReactElement {
  const screen = useScreenStatus(route.params.screenId);
  // A forgotten screen has nothing to show while its route slides away.
  return screen?.isSaved ? <ScreenDetail screen={screen} /> : <RouteContainer>{null}</RouteContainer>;
}

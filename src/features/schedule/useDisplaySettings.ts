import type { DisplaySettings } from '../../domain/screen';
import { useLibraryQuery } from '../../store/useLibraryQuery';
import { useDeviceLocale } from '../../ui/useDeviceLocale';

export function useDisplaySettings(screenId: string): DisplaySettings {
  const { timezone } = useDeviceLocale();
  return useLibraryQuery(queries => queries.getDisplaySettings(screenId, timezone));
}

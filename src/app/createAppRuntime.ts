import type { Services } from '../services/Services';
import type { Library } from '../store/Library';
import { openLibrary } from '../store/openLibrary';
import type { LoadFailure, LoadOptions } from '../store/persistence/loadLibraryData';

/** The long-lived objects behind the interface. They outlive a render error. */
export interface AppRuntime {
  library: Library;
  stopRuntime(): Promise<void>;
}

export type StartupResult = { status: 'ready'; runtime: AppRuntime; wasRecovered: boolean } | LoadFailure;

export async function createAppRuntime(services: Services, options?: LoadOptions): Promise<StartupResult> {
  const result = await openLibrary(services, options);
  if (result.status !== 'ready') return result;

  const { library, wasRecovered } = result;
  return { status: 'ready', runtime: { library, stopRuntime: library.closeLibrary }, wasRecovered };
}

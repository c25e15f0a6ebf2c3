import { v4 as createUuid } from 'uuid';
import { createPlayerNetwork, type NetworkServices } from '../network/createPlayerNetwork';
import type { PlayerNetwork } from '../network/PlayerNetwork';
import type { Repository } from '../network/Repository';
import type { Services } from '../services/Services';
import { getPriceFormat } from '../store/getPriceFormat';
import type { Library } from '../store/Library';
import { openLibrary } from '../store/openLibrary';
import type { LoadFailure, LoadOptions } from '../store/persistence/loadLibraryData';

/** The long-lived objects behind the interface. They outlive a render error. */
export interface AppRuntime {
  library: Library;
  network: PlayerNetwork;
  stopRuntime(): Promise<void>;
}

export type RuntimeServices = NetworkServices & Pick<Services, 'localization'>;

export type StartupResult = { status: 'ready'; runtime: AppRuntime; isRecovered: boolean } | LoadFailure;

function createRepository(library: Library, { localization }: RuntimeServices): Repository {
  return {
    ...library,
    getPriceFormat: () => getPriceFormat(library.getSettings(), localization.getDeviceLocale()),
    getDisplaySettings: screenId =>
      library.getDisplaySettings(screenId, localization.getDeviceLocale().timezone),
  };
}

export async function createAppRuntime(
  services: RuntimeServices,
  options?: LoadOptions,
): Promise<StartupResult> {
  const result = await openLibrary(services, options);
  if (result.status !== 'ready') return result;

  const { library, isRecovered } = result;
  const network = createPlayerNetwork(services, createRepository(library, services), createUuid);

  function stopRuntime(): Promise<void> {
    network.dispose();
    return library.closeLibrary();
  }

  return { status: 'ready', runtime: { library, network, stopRuntime }, isRecovered };
}

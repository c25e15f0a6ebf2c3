import { useEffect, useState } from 'react';
import { BRIDGE_ROUTES, type TvCommand, type TvStatus } from '../bridgeProtocol';

async function fetchStatuses(): Promise<TvStatus[]> {
  return (await fetch(BRIDGE_ROUTES.tvs)).json();
}

export function useTvStatuses(): [statuses: TvStatus[], sendCommand: (command: TvCommand) => Promise<void>] {
  const [statuses, setStatuses] = useState<TvStatus[]>([]);
  useEffect(() => void fetchStatuses().then(setStatuses), []);

  async function sendCommand(command: TvCommand): Promise<void> {
    const headers = { 'Content-Type': 'application/json' };
    await fetch(BRIDGE_ROUTES.tvs, { method: 'POST', headers, body: JSON.stringify(command) });
    setStatuses(await fetchStatuses());
  }

  return [statuses, sendCommand];
}

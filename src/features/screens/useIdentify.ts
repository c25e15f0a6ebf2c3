import { useState } from 'react';
import { usePlayerNetwork } from '../../network/PlayerNetworkContext';
import { useHaptics } from '../../ui/useHaptics';
import type { ScreenStatus } from '../status/ScreenStatus';

interface IdentifyState {
  isIdentifying: boolean;
  /** The outcome of the last attempt, in the owner's words. */
  message: string | null;
  identifyScreen(): Promise<void>;
  clearMessage(): void;
}

export function useIdentify({ id, name }: ScreenStatus): IdentifyState {
  const network = usePlayerNetwork();
  const triggerHaptic = useHaptics();
  const [isIdentifying, setIsIdentifying] = useState(false);
  const [message, setMessage] = useState<string | null>(null);

  async function identifyScreen(): Promise<void> {
    if (isIdentifying) return;
    setIsIdentifying(true);
    setMessage(null);
    const result = await network.identifyScreen(id);
    const messages = {
      done: `${name} is flashing its name.`,
      unreachable: `${name} didn’t answer. Check that it’s on and on this Wi-Fi.`,
      protocolMismatch: 'Update the TV app first.',
    };
    setIsIdentifying(false);
    setMessage(messages[result]);
    triggerHaptic(result === 'done' ? 'success' : 'error');
  }

  return { isIdentifying, message, identifyScreen, clearMessage: () => setMessage(null) };
}

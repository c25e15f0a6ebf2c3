import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { usePlayerNetwork } from '../../network/PlayerNetworkContext';
import { useServices } from '../../services/ServicesContext';
import { announceMessage } from '../../ui/useAnnouncement';
import { useHaptics } from '../../ui/useHaptics';

/** A dead TV can hold a refresh for its whole timeout, so "Scanning…" takes over from the spinner. */
const SPINNER_DURATION_MS = 800;

/** Scans whenever the route gains focus and on `refreshScreens`, and signals each rise of `newTvCount`. */
export function useDiscovery(newTvCount: number): { isRefreshing: boolean; refreshScreens: () => void } {
  const network = usePlayerNetwork();
  const { clock } = useServices();
  const triggerHaptic = useHaptics();
  const [isRefreshing, setIsRefreshing] = useState(false);
  const previousCountRef = useRef(newTvCount);
  const isFocused = useIsFocused();

  useEffect(() => {
    if (isFocused) network.startDiscovery();
  }, [isFocused, network]);

  useEffect(() => {
    if (isRefreshing) return clock.startTimer(() => setIsRefreshing(false), SPINNER_DURATION_MS);
  }, [clock, isRefreshing]);

  useEffect(() => {
    if (isFocused && newTvCount > previousCountRef.current) {
      triggerHaptic('lightImpact');
      announceMessage('New TV found');
    }
    previousCountRef.current = newTvCount;
  }, [isFocused, newTvCount, triggerHaptic]);

  return {
    isRefreshing,
    refreshScreens() {
      setIsRefreshing(true);
      void network.refreshPlayers();
    },
  };
}

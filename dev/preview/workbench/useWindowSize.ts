import { useSyncExternalStore } from 'react';

function subscribeToResize(listener: () => void): () => void {
  window.addEventListener('resize', listener);
  return () => window.removeEventListener('resize', listener);
}

export function useWindowSize(): { width: number; height: number } {
  return {
    width: useSyncExternalStore(subscribeToResize, () => window.innerWidth),
    height: useSyncExternalStore(subscribeToResize, () => window.innerHeight),
  };
}

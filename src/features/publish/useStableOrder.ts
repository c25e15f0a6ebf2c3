import { useState } from 'react';

/** Returns `entries` in the order in which each id first appeared, so that rows keep their positions. */
export function useStableOrder<Entry extends { id: string }>(entries: Entry[]): Entry[] {
  const [orderedIds, setOrderedIds] = useState(() => entries.map(entry => entry.id));
  const newIds = entries.map(entry => entry.id).filter(id => !orderedIds.includes(id));
  if (newIds.length > 0) setOrderedIds([...orderedIds, ...newIds]);
  return orderedIds.flatMap(id => entries.find(entry => entry.id === id) ?? []);
}

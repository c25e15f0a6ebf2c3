import { useState } from 'react';
import { v4 as createUuid } from 'uuid';

/** Makes a gesture one undo step: pass `undoGroup` with each change, and call `endGroup` when it ends. */
export function useUndoGroup(): { undoGroup: string; endGroup: () => void } {
  const [undoGroup, setUndoGroup] = useState(() => createUuid());
  return { undoGroup, endGroup: () => setUndoGroup(createUuid()) };
}

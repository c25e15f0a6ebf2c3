import type { ReactElement } from 'react';
import { createRoot } from 'react-dom/client';

export function renderInto(elementId: string, content: ReactElement): void {
  const container = document.getElementById(elementId);
  if (!container) throw new Error(`The page has no element with id "${elementId}"`);
  createRoot(container).render(content);
}

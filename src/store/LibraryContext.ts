import { createRequiredContext } from '../services/createRequiredContext';
import type { Library } from './Library';

/** `useLibrary` does not subscribe. Use it for actions, and `useLibraryQuery` for data that is rendered. */
export const [LibraryContext, useLibrary] = createRequiredContext<Library>('LibraryContext');

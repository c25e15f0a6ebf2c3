import type { PageFields } from '../../../domain/page';
import type { EditOptions } from '../../../store/createEditActions';

/** Edits the page whose settings are open. */
export type UpdatePage = (changes: Partial<PageFields>, options?: EditOptions) => void;

import type { ReactElement } from 'react';
import { Divider } from './Divider';
import { SPACING } from './tokens';

/** The divider between two rows of a group or a list. */
export function RowDivider(): ReactElement {
  return <Divider inset={SPACING.padding} />;
}

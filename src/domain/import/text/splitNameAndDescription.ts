import { MAX_ITEM_NAME_LENGTH } from '../../menuItem';
import { isWithinLength } from '../../text';
import { trimSeparators } from './trimSeparators';

/** A tab, or a dash or colon with a space beside it, outside parentheses. */
const NAME_END = /\t|(?: ?[-–] | [-–]|—|: |：)(?![^(]*\))/;
/** Where a name that would be too long can end instead. */
const LONG_NAME_END = /, |\. | (?=\(|with |served )/;

export function splitNameAndDescription(text: string): { name: string; description: string } {
  const [firstField = ''] = text.split(NAME_END, 1);
  const [name = ''] = isWithinLength(firstField, MAX_ITEM_NAME_LENGTH)
    ? [firstField]
    : firstField.split(LONG_NAME_END, 1);
  const descriptionFields = text.slice(name.length).split('\t').map(trimSeparators);
  return { name: name.trim(), description: descriptionFields.filter(field => field !== '').join(' ') };
}

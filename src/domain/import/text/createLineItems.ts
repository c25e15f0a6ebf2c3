import { MAX_ITEM_NAME_LENGTH } from '../../menuItem';
import { isWithinLength } from '../../text';
import type { ParsedItem } from '../parsedMenu';
import type { LineEntry } from './splitPricedLine';
import type { TextLine } from './textLine';
import { trimSeparators } from './trimSeparators';

/** A tab, a spaced dash or a colon, outside parentheses. */
const NAME_END = /\t|(?: ?[-–] | [-–]|—|: |：)(?![^(]*\))/;
const LONG_NAME_END = /, |\. | (?=\(|with |served )/;

function splitNameAndDescription(text: string): Pick<ParsedItem, 'name' | 'description'> {
  const endIndex = text.search(NAME_END);
  const firstField = endIndex === -1 ? text : text.slice(0, endIndex);
  const name = isWithinLength(firstField, MAX_ITEM_NAME_LENGTH)
    ? firstField
    : (firstField.split(LONG_NAME_END)[0] ?? '');
  const descriptionFields = text.slice(name.length).split('\t').map(trimSeparators);
  return { name: name.trim(), description: descriptionFields.filter(field => field !== '').join(' ') };
}

/** Returns the line's items. `columnLabels` name the prices of an item that has as many unlabeled prices. */
export function createLineItems(line: TextLine, columnLabels: string[]): ParsedItem[] {
  const entries: LineEntry[] = line.entries.length > 0 ? line.entries : [{ text: line.text, prices: [] }];
  return entries.map(({ text, prices }) => {
    const isNamedBySize = text === '';
    const defaultLabels = prices.length === columnLabels.length ? columnLabels : [];
    return {
      ...splitNameAndDescription(isNamedBySize ? (prices[0]?.label ?? '') : text),
      prices: prices.map(({ label, result }, index) => ({
        label: isNamedBySize ? '' : label || (defaultLabels[index] ?? ''),
        result,
        source: line.priceSources?.[index] ?? line.source,
      })),
      tags: [...line.tags],
      soldOut: line.soldOut,
      source: line.source,
    };
  });
}

import { capitalizeText } from '../../text';
import { startsInLowerCase } from '../vocabulary/letterCase';
import type { LineRole } from './assignLineRoles';
import { isDescriptionUsual } from './detectTextConventions';
import { isTitleLike } from './lineHeuristics';
import type { TextLine } from './textLine';

interface ItemBlock {
  itemLine: TextLine;
  descriptionLines: TextLine[];
}

/** A description that ends like this continues on the next line. */
const UNFINISHED_ENDING = /(?:[,&]| and| with| or)$/;

/** Returns the item blocks of each section. */
function groupItemBlocks(lines: TextLine[], roles: LineRole[]): ItemBlock[][] {
  const sections: ItemBlock[][] = [[]];
  lines.forEach((line, index) => {
    const blocks = sections.at(-1);
    if (roles[index] === 'heading') sections.push([]);
    if (roles[index] === 'item') blocks?.push({ itemLine: line, descriptionLines: [] });
    if (roles[index] === 'description') blocks?.at(-1)?.descriptionLines.push(line);
  });
  return sections;
}

/** Returns how many description lines an item of `blocks` usually has: 0, 1, or `Infinity` for several. */
function getUsualLineCount(blocks: ItemBlock[]): number {
  if (isDescriptionUsual(blocks, block => block.descriptionLines.length > 1)) return Infinity;
  return isDescriptionUsual(blocks, block => block.descriptionLines.length > 0) ? 1 : 0;
}

/** Returns whether `line` is written like the name in `itemLine`: short, and not indented or bulleted under it. */
function isNameLike(line: TextLine, itemLine: TextLine): boolean {
  if (line.indentWidth > itemLine.indentWidth || line.hasListMarker) return false;
  return isTitleLike(startsInLowerCase(itemLine.text) ? capitalizeText(line.text) : line.text);
}

/**
 * Returns the description lines that could be items without a price: those that read like a name, where
 * neither the section nor the whole text usually has such a line below an item.
 */
export function findAmbiguousDescriptions(lines: TextLine[], roles: LineRole[]): TextLine[] {
  const sections = groupItemBlocks(lines, roles);
  const textLineCount = getUsualLineCount(sections.flat());
  return sections.flatMap(blocks => {
    const usualLineCount = Math.max(textLineCount, getUsualLineCount(blocks));
    return blocks.flatMap(({ itemLine, descriptionLines }) =>
      descriptionLines.filter(
        (line, index) =>
          index >= usualLineCount &&
          isNameLike(line, itemLine) &&
          !UNFINISHED_ENDING.test(descriptionLines[index - 1]?.text ?? ''),
      ),
    );
  });
}

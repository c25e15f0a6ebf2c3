import type { PriceFormat } from '../../priceFormat';
import type { SkippedLine, SourceLine } from '../importResult';
import type { ParsedItem, ParsedMenu, ParsedSection } from '../parsedMenu';
import { joinSourceLines } from '../splitSourceLines';
import { startsInLowerCase } from '../vocabulary/letterCase';
import { assignLineRoles } from './assignLineRoles';
import { createLineItems } from './createLineItems';
import { discardFalsePrices } from './discardFalsePrices';
import { findAmbiguousDescriptions } from './findAmbiguousDescriptions';
import { joinItemLines } from './joinItemLines';
import { readLeadingPrices } from './readLeadingPrices';
import { readTextLines } from './readTextLines';
import { removeItemNumbers } from './removeItemNumbers';
import type { TextLine } from './textLine';
import { trimSeparators } from './trimSeparators';

function appendDescription(item: ParsedItem, line: TextLine): void {
  const text = trimSeparators(line.text.replaceAll('\t', ' '));
  if (text !== '') {
    const isContinuation = startsInLowerCase(text) || /[,.&]/.test(item.description.slice(-1));
    item.description += item.description === '' ? text : `${isContinuation ? ' ' : ' · '}${text}`;
  }
  item.source = joinSourceLines(item.source, [line.source]);
  item.tags.push(...line.tags);
  item.soldOut ||= line.soldOut;
}

/** Reads a menu that is written as free text. */
export function parseText(sourceLines: SourceLine[], priceFormat: PriceFormat): ParsedMenu {
  const singleLines = discardFalsePrices(readTextLines(sourceLines, priceFormat));
  const lines = joinItemLines(readLeadingPrices(singleLines, priceFormat));
  const roles = assignLineRoles(lines);
  const sections: ParsedSection[] = [];
  const skippedLines = findAmbiguousDescriptions(lines, roles).map((line): SkippedLine => ({
    ...line.source,
    reason: 'ambiguousDescription',
  }));
  let columnLabels: string[] = [];

  const startSection = (title: string, source: SourceLine): ParsedSection => {
    const section = { title: title.replaceAll('\t', ' '), items: [], source };
    sections.push(section);
    return section;
  };

  lines.forEach((line, index) => {
    const section = sections.at(-1);
    const lastItem = section?.items.at(-1);
    const role = roles[index];
    if (role === 'heading') {
      startSection(line.text, line.source);
      columnLabels = [];
    } else if (line.sizeHeader) {
      // Labels in parentheses are part of the heading: "Sashimi (3 pieces / 6 pieces)".
      const { title } = line.sizeHeader;
      if (title !== '') startSection(line.text.endsWith(')') ? line.text : title, line.source);
      columnLabels = line.sizeHeader.labels;
    } else if (role === 'item') {
      (section ?? startSection('', line.source)).items.push(...createLineItems(line, columnLabels));
    } else if (role === 'description' && lastItem) {
      appendDescription(lastItem, line);
    } else {
      skippedLines.push({ ...line.source, reason: 'notUnderstood' });
    }
  });
  return {
    sections: sections.map(section => ({ ...section, items: removeItemNumbers(section.items) })),
    skippedLines,
  };
}

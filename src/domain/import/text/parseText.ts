import type { PriceFormat } from '../../priceFormat';
import type { SkippedLine, SourceLine } from '../importResult';
import type { ParsedItem, ParsedMenu, ParsedSection } from '../parsedMenu';
import { joinSourceLines } from '../splitSourceLines';
import { startsInLowerCase } from '../vocabulary/letterCase';
import { assignLineRoles, type LineRole } from './assignLineRoles';
import { createLineItems } from './createLineItems';
import { discardFalsePrices } from './discardFalsePrices';
import { findAmbiguousDescriptions } from './findAmbiguousDescriptions';
import { findPriceDoubt, hasMistypedPrice } from './findPriceDoubt';
import { joinHyphenatedLines } from './joinHyphenatedLines';
import { joinItemLines } from './joinItemLines';
import { markSplitPrices } from './markSplitPrices';
import { movePricesBelowNames } from './movePricesBelowNames';
import { readLeadingPrices } from './readLeadingPrices';
import { readTextLines } from './readTextLines';
import { removeItemNumbers } from './removeItemNumbers';
import type { SizeColumns } from './selectColumnLabels';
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

/** Returns the lines that are not read as items but could be, each with its most specific reason. */
function listPossibleItemLines(
  lines: TextLine[],
  roles: LineRole[],
  priceFormat: PriceFormat,
): SkippedLine[] {
  const ambiguousLines = new Set(findAmbiguousDescriptions(lines, roles));
  return lines.flatMap((line, index): SkippedLine | [] => {
    const isHeadingOrDescription = roles[index] === 'heading' || roles[index] === 'description';
    if (isHeadingOrDescription && hasMistypedPrice(line, priceFormat))
      return { ...line.source, reason: 'mistypedPrice' };
    return ambiguousLines.has(line) ? { ...line.source, reason: 'ambiguousDescription' } : [];
  });
}

/** Reads a menu that is written as free text. */
export function parseText(sourceLines: SourceLine[], priceFormat: PriceFormat): ParsedMenu {
  const textLines = readTextLines(joinHyphenatedLines(sourceLines), priceFormat);
  const singleLines = markSplitPrices(discardFalsePrices(textLines));
  const lines = joinItemLines(movePricesBelowNames(readLeadingPrices(singleLines, priceFormat)));
  const roles = assignLineRoles(lines);
  const sections: ParsedSection[] = [];
  const skippedLines = listPossibleItemLines(lines, roles, priceFormat);
  let columns: SizeColumns | null = null;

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
      columns = null;
    } else if (line.sizeHeader) {
      // Labels in parentheses are part of the heading: "Sashimi (3 pieces / 6 pieces)".
      const { title } = line.sizeHeader;
      if (title !== '') startSection(line.text.endsWith(')') ? line.text : title, line.source);
      columns = { labels: line.sizeHeader.labels, sourceText: line.source.text };
    } else if (role === 'item') {
      const items = createLineItems(line, columns);
      (section ?? startSection('', line.source)).items.push(...items);
      for (const item of items) {
        const reason = findPriceDoubt(item, columns, priceFormat);
        if (reason) skippedLines.push({ ...line.source, reason });
      }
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

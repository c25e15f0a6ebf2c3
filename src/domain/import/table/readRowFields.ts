import type { DietaryTag } from '../../menuItem';
import { normalizeText } from '../../text';
import type { SkipReason } from '../importResult';
import { stripEmphasis, stripHtml } from '../stripMarkup';
import { findDietaryTag, parseTagList } from '../vocabulary/dietaryTags';
import { extractMarkers, type MarkedText } from '../vocabulary/extractMarkers';
import { listWordKeys, toWordKey } from '../vocabulary/wordKey';
import type { ColumnRole, ImportColumn } from './importColumn';
import type { Table, TableRow } from './table';

export interface RowFields {
  name: string;
  description: string;
  sectionTitle: string;
  pageNumber: string;
  tags: DietaryTag[];
  hasUnknownTag: boolean;
  soldOut: boolean;
  /** Why the export itself marks the row as not for sale. */
  exclusion: SkipReason | null;
}

/** A longer cell is over every limit even without its markup, so it is not analyzed. */
const MAX_CELL_LENGTH = 5000;

const YES_KEYS = listWordKeys('y, yes, true, 1, x, j, ja, wahr, oui, o, vrai, sí, s, sim, tak, да');
const NO_KEYS = listWordKeys('n, no, false, 0, nein, falsch, non, faux, não, nee, nej, nei, nie, нет');
const DRAFT_KEYS = listWordKeys('draft, entwurf, brouillon, borrador, bozza');
const ARCHIVED_KEYS = listWordKeys(
  'archived, inactive, deleted, discontinued, archiviert, archivé, archivado',
);

function isYes(cell: string): boolean {
  return YES_KEYS.includes(toWordKey(cell)) || /^[✓✔]/.test(cell);
}

function findExclusion(getCell: (role: ColumnRole) => string): SkipReason | null {
  const status = toWordKey(getCell('status'));
  if (isYes(getCell('archived')) || ARCHIVED_KEYS.includes(status)) return 'archived';
  if (isYes(getCell('modifier'))) return 'modifier';
  if (DRAFT_KEYS.includes(status)) return 'draft';
  // Shopify's "Published" concerns the online store only, so an active product stays.
  return NO_KEYS.includes(toWordKey(getCell('available'))) && status !== 'active' ? 'unavailable' : null;
}

/** Square lists several categories, with ids, and Shopify a path: "Food > Bakery (ABC…), New" is "Bakery". */
function cleanSectionTitle(cell: string, header: string): string {
  const firstCategory = /ies$|[ií]as$|ien$/i.test(header) ? (cell.split(', ')[0] ?? '') : cell;
  return (firstCategory.split(' > ').at(-1) ?? '').replace(/ \([A-Z0-9]{20,}\)$/, '');
}

function readTags(row: TableRow, { index, header }: ImportColumn): (DietaryTag | undefined)[] {
  const cell = row.cells[index] ?? '';
  const headerTag = findDietaryTag(header);
  if (headerTag) return isYes(cell) || toWordKey(cell) === toWordKey(header) ? [headerTag] : [];
  return cell.length > MAX_CELL_LENGTH ? [undefined] : parseTagList(cell);
}

function toPlainText(cell: string): string {
  if (cell.length > MAX_CELL_LENGTH) return cell;
  return normalizeText(stripEmphasis(stripHtml(cell, ' '))).replace(/\s{2,}/g, ' ');
}

/** Reads every field of a row but its prices. `columns` holds only the columns that have a role. */
export function readRowFields(
  row: TableRow,
  { columns, isAppExport }: Pick<Table, 'columns' | 'isAppExport'>,
): RowFields {
  const listColumns = (role: ColumnRole): ImportColumn[] => columns.filter(column => column.role === role);
  const getCell = (role: ColumnRole): string =>
    listColumns(role)
      .map(({ index }) => row.cells[index] ?? '')
      .filter(cell => cell !== '')
      .join(' ');
  const readText = (role: ColumnRole): MarkedText =>
    isAppExport
      ? { text: getCell(role), tags: [], soldOut: false }
      : extractMarkers(toPlainText(getCell(role)));

  const [name, description] = [readText('name'), readText('description')];
  const listedTags = listColumns('tags').flatMap(column => readTags(row, column));
  const sectionHeader = listColumns('section')[0]?.header ?? '';
  return {
    name: name.text,
    description: description.text,
    sectionTitle: isAppExport
      ? getCell('section')
      : cleanSectionTitle(toPlainText(getCell('section')), sectionHeader),
    pageNumber: getCell('pageNumber'),
    tags: [...name.tags, ...description.tags, ...listedTags.filter(tag => tag !== undefined)],
    hasUnknownTag: listedTags.includes(undefined),
    soldOut: name.soldOut || description.soldOut || isYes(getCell('soldOut')),
    exclusion: findExclusion(getCell),
  };
}

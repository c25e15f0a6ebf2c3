import { MAX_SIZE_COUNT, type ItemSize, type MenuItem } from '../../../domain/menuItem';

const DEFAULT_SIZE_LABELS = ['Small', 'Regular', 'Large'];

/** One of the form's three size fields. A slot keeps its position while it is empty. */
export interface SizeSlot extends ItemSize {
  /** A suggested label is not stored until its slot has a price. */
  isLabelSuggested: boolean;
}

export function createSizeSlots(sizes: ItemSize[]): SizeSlot[] {
  return Array.from({ length: MAX_SIZE_COUNT }, (_, index) => ({
    label: '',
    priceCents: null,
    ...sizes[index],
    isLabelSuggested: false,
  }));
}

/** Suggests the labels that the page already uses, so that the board's price columns line up. */
export function suggestSizeSlots(pageItems: MenuItem[], firstPriceCents: number | null): SizeSlot[] {
  const pageSizes = pageItems.findLast(item => item.sizes.length > 0)?.sizes;
  const labels = pageSizes?.map(size => size.label) ?? DEFAULT_SIZE_LABELS;
  return Array.from({ length: MAX_SIZE_COUNT }, (_, index) => ({
    label: labels[index] ?? '',
    priceCents: index === 0 ? firstPriceCents : null,
    isLabelSuggested: true,
  }));
}

export function listFilledSizes(slots: SizeSlot[]): ItemSize[] {
  return slots
    .filter(slot => slot.priceCents !== null || (slot.label !== '' && !slot.isLabelSuggested))
    .map(({ label, priceCents }) => ({ label, priceCents }));
}

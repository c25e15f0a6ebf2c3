import { findItem, findPage } from '../../../domain/menuDocument';
import { ITEM_DEFAULTS, type ItemFields, type MenuItem } from '../../../domain/menuItem';
import { createObservable, type Observable } from '../../../services/createObservable';
import type { EditOptions } from '../../../store/createEditActions';
import type { Library } from '../../../store/Library';
import { createSizeSlots, listFilledSizes, suggestSizeSlots, type SizeSlot } from './sizeSlots';

export interface ItemModelState {
  /** Null until a new item has a name. Its other fields wait here meanwhile. */
  itemId: string | null;
  fields: ItemFields;
  /** Null while the item has one price. */
  sizeSlots: SizeSlot[] | null;
}

/** The item in the form. Every change is written through to the library, once the item has a name. */
export interface ItemModel extends Observable<ItemModelState> {
  updateFields(changes: Partial<ItemFields>, options?: EditOptions): void;
  updateSize(index: number, changes: Partial<SizeSlot>, options?: EditOptions): void;
  toggleSizes(): void;
  listPageItems(): MenuItem[];
  /** Picks up a photo whose import began in an earlier form. Returns the unsubscribe function. */
  observePhoto(): () => void;
}

interface ItemTarget {
  menuId: string;
  pageId: string;
  /** Null for a new item. */
  itemId: string | null;
  /** The position of a new item. Defaults to the end of the page. */
  index?: number;
}

/** Returns whether the owner has entered anything besides a name. */
export function hasItemDetails({ description, priceCents, imageId, sizes, tags }: ItemFields): boolean {
  return description !== '' || priceCents !== null || imageId !== null || sizes.length > 0 || tags.length > 0;
}

export function createItemModel(library: Library, { menuId, pageId, itemId, index }: ItemTarget): ItemModel {
  const initialMenu = library.getMenu(menuId);
  const item = initialMenu && itemId !== null ? findItem(initialMenu, itemId) : undefined;
  const { getValue, setValue, subscribe } = createObservable<ItemModelState>({
    itemId,
    fields: item ?? { ...ITEM_DEFAULTS, name: '' },
    sizeSlots: item?.sizes.length ? createSizeSlots(item.sizes) : null,
  });

  function listPageItems(): MenuItem[] {
    const menu = library.getMenu(menuId);
    return (menu && findPage(menu, pageId)?.items) ?? [];
  }

  /** Returns the item's id after the write. */
  function writeItem(fields: ItemFields, changes: Partial<ItemFields>, options?: EditOptions): string | null {
    const storedId = getValue().itemId;
    if (fields.name === '') {
      if (storedId !== null) library.deleteItem(menuId, storedId, options);
      return null;
    }
    if (storedId !== null) {
      library.updateItem(menuId, storedId, changes, options);
      return storedId;
    }
    const [newId = ''] = library.addItems(menuId, pageId, [{ ...fields, fullScreen: false }], {
      ...options,
      index,
    });
    // Only an update takes the flag from the page's other item.
    library.updateItem(menuId, newId, { fullScreen: fields.fullScreen }, options);
    return newId;
  }

  function updateFields(changes: Partial<ItemFields>, options?: EditOptions): void {
    const fields = { ...getValue().fields, ...changes };
    const newItemId = writeItem(fields, changes, options);
    setValue({ ...getValue(), itemId: newItemId, fields });
  }

  function updateSizeSlots(sizeSlots: SizeSlot[], options?: EditOptions): void {
    setValue({ ...getValue(), sizeSlots });
    updateFields({ sizes: listFilledSizes(sizeSlots), priceCents: null }, options);
  }

  return {
    getValue,
    subscribe,
    updateFields,
    listPageItems,
    observePhoto: () =>
      library.subscribe(() => {
        const state = getValue();
        const imageId = listPageItems().find(({ id }) => id === state.itemId)?.imageId;
        if (imageId && imageId !== state.fields.imageId)
          setValue({ ...state, fields: { ...state.fields, imageId } });
      }),
    updateSize(sizeIndex, changes, options) {
      const slots = getValue().sizeSlots ?? [];
      updateSizeSlots(
        slots.map((slot, slotIndex) => (slotIndex === sizeIndex ? { ...slot, ...changes } : slot)),
        options,
      );
    },
    toggleSizes() {
      const { sizeSlots, fields } = getValue();
      if (sizeSlots === null) return updateSizeSlots(suggestSizeSlots(listPageItems(), fields.priceCents));
      setValue({ ...getValue(), sizeSlots: null });
      updateFields({
        sizes: [],
        priceCents: fields.sizes.find(size => size.priceCents !== null)?.priceCents ?? null,
      });
    },
  };
}

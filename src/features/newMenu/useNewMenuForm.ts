import { useMemo, useState } from 'react';
import type { MenuDraft } from '../../domain/createMenuDocument';
import type { ImportedPage } from '../../domain/import/importResult';
import { MAX_PAGES_PER_MENU, type StyleId } from '../../domain/menu';
import { createUniqueMenuName } from '../../domain/menuName';
import { createStarterDraft, type StarterId } from '../../domain/starters/createStarterDraft';
import { normalizeText } from '../../domain/text';
import { useLibrary } from '../../store/LibraryContext';
import type { ImportFlow } from '../import/useImportFlow';
import { getMenuNameMessage } from '../menus/getMenuNameMessage';
import { usePriceFormat } from '../usePriceFormat';

export type NewMenuMode = 'blank' | 'starter' | 'import';

const DEFAULT_IMPORT_NAME = 'My menu';

export interface NewMenuForm {
  mode: NewMenuMode;
  starterId: StarterId;
  /** The name as the field shows it. */
  name: string;
  hasTypedName: boolean;
  /** Set by `validateName`, and cleared by the next valid name. */
  nameError: string | null;
  draft: MenuDraft;
  /** The imported pages that exceed the page limit. */
  extraPages: ImportedPage[];
  setMode(mode: NewMenuMode): void;
  setName(name: string): void;
  setStyleId(styleId: StyleId): void;
  selectStarter(starterId: StarterId): void;
  validateName(): boolean;
}

function getFileTitle(fileName: string | null): string {
  return normalizeText(fileName?.replace(/\.\w+$/, '').replaceAll('_', ' ') ?? '') || DEFAULT_IMPORT_NAME;
}

/** The state of the New menu sheet. The name and style follow the content until the owner chooses them. */
export function useNewMenuForm(initialMode: NewMenuMode, flow: ImportFlow): NewMenuForm {
  const library = useLibrary();
  const { currency } = usePriceFormat();
  const [otherNames] = useState(() => library.listOtherMenuNames());
  const [mode, setMode] = useState(initialMode);
  const [starterId, setStarterId] = useState<StarterId>('cafe');
  const [typedName, setTypedName] = useState<string | null>(null);
  const [chosenStyleId, setChosenStyleId] = useState<StyleId | null>(null);
  const [isNameErrorVisible, setIsNameErrorVisible] = useState(false);

  const starter = useMemo(() => createStarterDraft(starterId, currency), [starterId, currency]);
  const importedPages = flow.result.pages;
  const pages = useMemo(
    () => ({ blank: [], starter: starter.pages, import: importedPages.slice(0, MAX_PAGES_PER_MENU) })[mode],
    [mode, starter, importedPages],
  );
  const baseName = { blank: '', starter: starter.name, import: getFileTitle(flow.source.fileName) }[mode];
  const name = typedName ?? (baseName && createUniqueMenuName(baseName, otherNames));
  const nameError = getMenuNameMessage(name, otherNames);
  const styleId =
    chosenStyleId ?? (mode === 'starter' ? starter.styleId : library.getSettings().defaultStyleId);

  return {
    mode,
    starterId,
    name,
    hasTypedName: Boolean(typedName?.trim()),
    nameError: isNameErrorVisible ? nameError : null,
    draft: { name: normalizeText(name), styleId, pages },
    extraPages: mode === 'import' ? importedPages.slice(MAX_PAGES_PER_MENU) : [],
    setMode(newMode) {
      setMode(newMode);
      if (typedName?.trim() === '') setTypedName(null);
    },
    setName(newName) {
      setTypedName(newName);
      if (getMenuNameMessage(newName, otherNames) === null) setIsNameErrorVisible(false);
    },
    setStyleId: setChosenStyleId,
    selectStarter(newStarterId) {
      setStarterId(newStarterId);
      setChosenStyleId(null);
      if (typedName?.trim() === '') setTypedName(null);
    },
    validateName() {
      setIsNameErrorVisible(nameError !== null);
      return nameError === null;
    },
  };
}

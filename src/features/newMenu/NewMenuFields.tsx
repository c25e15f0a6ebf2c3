import { useState, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { TextField } from '../../ui/TextField';
import { useLayout } from '../../ui/useLayout';
import { ImportSourceEditor } from '../import/ImportSourceEditor';
import type { ImportFlow } from '../import/useImportFlow';
import { BlankMenuNote } from './BlankMenuNote';
import { StarterGrid } from './StarterGrid';
import { StyleCarousel } from './StyleCarousel';
import type { NewMenuForm, NewMenuMode } from './useNewMenuForm';

const MODE_OPTIONS: { value: NewMenuMode; label: string }[] = [
  { value: 'blank', label: 'Blank' },
  { value: 'starter', label: 'Starter menu' },
  { value: 'import', label: 'Paste or import' },
];

/** Below this window height, the keyboard would cover the name field under the carousel. */
const MIN_HEIGHT_FOR_CAROUSEL_AND_KEYBOARD = 800;

interface NewMenuFieldsProps {
  form: NewMenuForm;
  flow: ImportFlow;
}

export function NewMenuFields({ form, flow }: NewMenuFieldsProps): ReactElement {
  const isTooShortForKeyboard = useWindowDimensions().height < MIN_HEIGHT_FOR_CAROUSEL_AND_KEYBOARD;
  const { isShort } = useLayout();
  const [isNameFocused, setIsNameFocused] = useState(false);
  const [isTextFocused, setIsTextFocused] = useState(false);
  // The text box takes all the height that the keyboard leaves.
  const isTextExpanded = form.mode === 'import' && isTextFocused && flow.source.isEditable && !form.nameError;
  // The carousel is left out where it would push the name field or the Paste button out of view.
  const isSpaceNeededForName = isNameFocused && isTooShortForKeyboard;
  const isSpaceNeededForPaste = form.mode === 'import' && isShort;
  return (
    <>
      {!isTextExpanded && !isSpaceNeededForName && !isSpaceNeededForPaste && (
        <StyleCarousel draft={form.draft} onChange={form.setStyleId} />
      )}
      {!isTextExpanded && (
        <>
          <TextField
            label="Name"
            placeholder="Dinner, Drinks, Specials…"
            value={form.name}
            error={form.nameError}
            autoCapitalize="sentences"
            returnKeyType="done"
            selectTextOnFocus={!form.hasTypedName && form.name !== ''}
            onChangeText={form.setName}
            onFocus={() => setIsNameFocused(true)}
            onBlur={() => {
              setIsNameFocused(false);
              if (form.hasTypedName) form.validateName();
            }}
          />
          <SegmentedControl
            accessibilityLabel="Start from"
            options={MODE_OPTIONS}
            value={form.mode}
            onChange={form.setMode}
          />
        </>
      )}
      {form.mode === 'blank' && <BlankMenuNote />}
      {form.mode === 'starter' && <StarterGrid selectedId={form.starterId} onSelect={form.selectStarter} />}
      {form.mode === 'import' && <ImportSourceEditor flow={flow} onFocusChange={setIsTextFocused} />}
    </>
  );
}

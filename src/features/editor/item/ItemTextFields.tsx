import { useEffect, useRef, type ReactElement, type RefObject } from 'react';
import { StyleSheet, View, type TextInput } from 'react-native';
import { MAX_DESCRIPTION_LENGTH } from '../../../domain/menuItem';
import { FieldError } from '../../../ui/FieldError';
import { InlineField } from '../../../ui/InlineField';
import { SPACING } from '../../../ui/tokens';
import { useLayout } from '../../../ui/useLayout';
import { usePriceFormat } from '../../usePriceFormat';
import { createPriceRule, DESCRIPTION_RULE, ITEM_NAME_RULE } from '../fields/fieldRules';
import type { FormFields } from '../fields/useFieldEditor';
import type { ItemModel, ItemModelState } from './createItemModel';
import { PRICE_INPUT_PROPS, TEXT_INPUT_PROPS } from './inputProps';
import { SizeFields } from './SizeFields';

const MIN_PRICE_WIDTH = 84;
const MAX_PRICE_WIDTH = 170;
const PRICE_CHARACTER_WIDTH = 13.5;

interface ItemTextFieldsProps {
  model: ItemModel;
  state: ItemModelState;
  form: FormFields;
  nameInputRef: RefObject<TextInput | null>;
  /** Called by the return key of the last field. */
  onSubmit: () => void;
}

/** The return key goes from name to price to description. With sizes, they follow the description. */
export function ItemTextFields({
  model,
  state,
  form,
  nameInputRef,
  onSubmit,
}: ItemTextFieldsProps): ReactElement {
  const { fields, sizeSlots } = state;
  const { isLargeText } = useLayout();
  const priceRule = createPriceRule(usePriceFormat());
  const priceInputRef = useRef<TextInput>(null);
  const descriptionInputRef = useRef<TextInput>(null);

  // Adding or removing sizes replaces the price input, which would close the keyboard if it had the focus.
  const hasSizes = sizeSlots !== null;
  const previousRef = useRef({ model, hasSizes });
  useEffect(() => {
    const previous = previousRef.current;
    previousRef.current = { model, hasSizes };
    if (previous.model === model && previous.hasSizes !== hasSizes) priceInputRef.current?.focus();
  }, [model, hasSizes]);

  const getMessage = (...fieldKeys: string[]): string | null =>
    form.message && fieldKeys.includes(form.message.fieldKey) ? form.message.text : null;
  const priceProps = form.getFieldProps({
    key: 'price',
    rule: priceRule,
    value: fields.priceCents,
    writeValue: (priceCents, undoGroup) => model.updateFields({ priceCents }, { undoGroup }),
  });
  const priceWidth = Math.min(MAX_PRICE_WIDTH, priceProps.value.length * PRICE_CHARACTER_WIDTH);

  return (
    <>
      <View style={!isLargeText && styles.row}>
        <InlineField
          ref={nameInputRef}
          accessibilityLabel="Item name"
          placeholder="Item name"
          variant="title2"
          autoCapitalize="words"
          autoFocus={state.itemId === null}
          {...TEXT_INPUT_PROPS}
          {...form.getFieldProps({
            key: 'name',
            rule: ITEM_NAME_RULE,
            value: fields.name,
            writeValue: (name, undoGroup) => model.updateFields({ name }, { undoGroup }),
          })}
          error={isLargeText ? getMessage('name') : null}
          onSubmitEditing={() => form.focusUnlessInvalid(sizeSlots ? descriptionInputRef : priceInputRef)}
          style={!isLargeText && styles.name}
        />
        {!sizeSlots && (
          <InlineField
            ref={priceInputRef}
            accessibilityLabel="Price"
            variant="title2"
            {...PRICE_INPUT_PROPS}
            {...priceProps}
            onSubmitEditing={() => form.focusUnlessInvalid(descriptionInputRef)}
            style={!isLargeText && { width: Math.max(MIN_PRICE_WIDTH, priceWidth) }}
            inputStyle={!isLargeText && styles.priceInput}
          />
        )}
      </View>
      <FieldError message={isLargeText ? getMessage('price') : getMessage('name', 'price')} />
      <InlineField
        ref={descriptionInputRef}
        accessibilityLabel="Description"
        placeholder="Description"
        countLimit={MAX_DESCRIPTION_LENGTH}
        {...TEXT_INPUT_PROPS}
        {...form.getFieldProps({
          key: 'description',
          rule: DESCRIPTION_RULE,
          value: fields.description,
          writeValue: (description, undoGroup) => model.updateFields({ description }, { undoGroup }),
        })}
        error={getMessage('description')}
        onSubmitEditing={() => (sizeSlots ? form.focusUnlessInvalid(priceInputRef) : onSubmit())}
      />
      {sizeSlots && (
        <SizeFields
          model={model}
          slots={sizeSlots}
          form={form}
          priceRule={priceRule}
          firstPriceInputRef={priceInputRef}
          onSubmit={onSubmit}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.padding },
  name: { flex: 1 },
  priceInput: { textAlign: 'right' },
});

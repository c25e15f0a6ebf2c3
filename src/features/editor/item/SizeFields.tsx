import { useRef, useState, type ReactElement, type RefObject } from 'react';
import { View, type TextInput as NativeTextInput } from 'react-native';
import { FieldError } from '../../../ui/FieldError';
import { FieldOutline } from '../../../ui/FieldOutline';
import { TextInput, type TextInputProps } from '../../../ui/TextInput';
import { createThemedStyles } from '../../../ui/theme';
import { RADIUS, SPACING, TOUCH_TARGET_SIZE } from '../../../ui/tokens';
import { useLayout } from '../../../ui/useLayout';
import type { FieldMessage } from '../fields/createFieldEditor';
import { SIZE_LABEL_RULE, type FieldRule } from '../fields/fieldRules';
import type { FieldProps, FormFields } from '../fields/useFieldEditor';
import type { ItemModel } from './createItemModel';
import { PRICE_INPUT_PROPS, TEXT_INPUT_PROPS } from './inputProps';
import type { SizeSlot } from './sizeSlots';

const SIZE_KEY_PREFIX = 'size';

export function isSizeMessage(message: FieldMessage | null): message is FieldMessage {
  return message?.fieldKey.startsWith(SIZE_KEY_PREFIX) ?? false;
}

type InputRef = RefObject<NativeTextInput | null>;

interface SizeFieldsProps {
  model: ItemModel;
  slots: SizeSlot[];
  form: FormFields;
  priceRule: FieldRule<number | null>;
  firstPriceInputRef: InputRef;
  onSubmit: () => void;
}

export function SizeFields({
  model,
  slots,
  form,
  priceRule,
  firstPriceInputRef,
  onSubmit,
}: SizeFieldsProps): ReactElement {
  const styles = useStyles();
  const { isLargeText } = useLayout();
  const [focusedIndex, setFocusedIndex] = useState<number | null>(null);
  const priceInputRefs: InputRef[] = [firstPriceInputRef, useRef(null), useRef(null)];

  function focusPrice(index: number): void {
    const inputRef = priceInputRefs[index];
    if (inputRef) form.focusUnlessInvalid(inputRef);
    else onSubmit();
  }

  function getInputProps(
    { isInvalid, onBlur, ...props }: FieldProps,
    index: number,
  ): Partial<TextInputProps> {
    return {
      ...props,
      style: [styles.input, isLargeText && styles.inputInRow],
      onFocus: () => setFocusedIndex(index),
      onBlur() {
        setFocusedIndex(current => (current === index ? null : current));
        onBlur();
      },
    };
  }

  function renderSlot(slot: SizeSlot, index: number): ReactElement {
    const labelProps = form.getFieldProps({
      key: `${SIZE_KEY_PREFIX}Label${index}`,
      rule: SIZE_LABEL_RULE,
      value: slot.label,
      writeValue: (label, undoGroup) =>
        model.updateSize(
          index,
          { label, isLabelSuggested: slot.isLabelSuggested && label === slot.label },
          { undoGroup },
        ),
    });
    const priceProps = form.getFieldProps({
      key: `${SIZE_KEY_PREFIX}Price${index}`,
      rule: priceRule,
      value: slot.priceCents,
      writeValue: (priceCents, undoGroup) => model.updateSize(index, { priceCents }, { undoGroup }),
    });
    return (
      <View key={index} style={[styles.slot, isLargeText ? styles.wideSlot : styles.narrowSlot]}>
        <TextInput
          accessibilityLabel={`Size ${index + 1} name`}
          placeholder="Size"
          variant="label"
          selectTextOnFocus
          {...TEXT_INPUT_PROPS}
          {...getInputProps(labelProps, index)}
          onSubmitEditing={() => focusPrice(index)}
        />
        <View style={styles.divider} />
        <TextInput
          ref={priceInputRefs[index]}
          accessibilityLabel={`Size ${index + 1} price`}
          variant="title3"
          {...PRICE_INPUT_PROPS}
          {...getInputProps(priceProps, index)}
          onSubmitEditing={() => focusPrice(index + 1)}
        />
        <FieldOutline
          isFocused={focusedIndex === index}
          isInvalid={labelProps.isInvalid || priceProps.isInvalid}
        />
      </View>
    );
  }

  return (
    <>
      <View style={[styles.slots, !isLargeText && styles.slotRow]}>{slots.map(renderSlot)}</View>
      <FieldError message={isSizeMessage(form.message) ? form.message.text : null} />
    </>
  );
}

const useStyles = createThemedStyles(colors => ({
  slots: { gap: SPACING.control, marginTop: SPACING.group },
  slotRow: { flexDirection: 'row' },
  slot: { paddingHorizontal: SPACING.group, borderRadius: RADIUS.field, backgroundColor: colors.surface },
  narrowSlot: { flex: 1 },
  wideSlot: { flexDirection: 'row', gap: SPACING.group },
  divider: { minWidth: 1, minHeight: 1, backgroundColor: colors.border },
  input: { minHeight: TOUCH_TARGET_SIZE },
  inputInRow: { flex: 1 },
}));

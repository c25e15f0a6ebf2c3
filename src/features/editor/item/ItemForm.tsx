import Eraser from 'lucide-react-native/icons/eraser';
import { useEffect, useState, type ReactElement } from 'react';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { Dialog } from '../../../ui/Dialog';
import { IconCircle } from '../../../ui/IconCircle';
import { SPACING } from '../../../ui/tokens';
import { useAndroidBack } from '../../../ui/useAndroidBack';
import { hasItemDetails } from './createItemModel';
import { ItemOptions } from './ItemOptions';
import { ItemTextFields } from './ItemTextFields';
import { KeyboardToolbar } from './KeyboardToolbar';
import { MoveItemButton } from './MoveItemButton';
import { TagChips } from './TagChips';
import { useItemForm } from './useItemForm';
import { useMessageScroll } from './useMessageScroll';

const NEXT_ITEM_RISE_DISTANCE = 12;
const NEXT_ITEM_DURATION_MS = 180;

interface ItemFormProps {
  pageId: string;
  /** Null for a new item. */
  itemId: string | null;
  bottomPadding: number;
}

export function ItemForm({ pageId, itemId, bottomPadding }: ItemFormProps): ReactElement {
  const { model, state, form, actions, nameInputRef } = useItemForm(pageId, itemId);
  const { fields } = state;
  const [isDiscardDialogOpen, setIsDiscardDialogOpen] = useState(false);
  const { scrollViewRef, onViewportLayout, onFieldsLayout } = useMessageScroll(form.message);
  const fieldOffset = useSharedValue(0);
  const riseStyle = useAnimatedStyle(() => ({ transform: [{ translateY: fieldOffset.get() }] }));

  useEffect(() => {
    scrollViewRef.current?.scrollTo({ y: 0, animated: false });
    fieldOffset.set(NEXT_ITEM_RISE_DISTANCE);
    fieldOffset.set(withTiming(0, { duration: NEXT_ITEM_DURATION_MS }));
  }, [model, fieldOffset, scrollViewRef]);

  useAndroidBack(() => {
    if (state.itemId !== null || !hasItemDetails(fields)) return actions.finishItem();
    Keyboard.dismiss();
    setIsDiscardDialogOpen(true);
  });

  return (
    <>
      <ScrollView
        ref={scrollViewRef}
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
        onLayout={onViewportLayout}
      >
        <Animated.View style={[styles.fields, riseStyle]}>
          <View onLayout={onFieldsLayout}>
            <ItemTextFields
              model={model}
              state={state}
              form={form}
              nameInputRef={nameInputRef}
              onSubmit={() => !form.hasInvalidText && actions.addNextItem()}
            />
          </View>
          <TagChips model={model} tags={fields.tags} />
          <ItemOptions
            model={model}
            fieldEditor={form.editor}
            hasSizes={state.sizeSlots !== null}
            imageId={fields.imageId}
            isFullScreen={fields.fullScreen}
          />
          {state.itemId !== null && <MoveItemButton pageId={pageId} itemId={state.itemId} />}
        </Animated.View>
      </ScrollView>
      <KeyboardToolbar
        actions={actions}
        isNextItemEnabled={!form.hasInvalidText}
        bottomPadding={bottomPadding}
      />
      {isDiscardDialogOpen && (
        <Dialog
          picture={<IconCircle icon={Eraser} />}
          title="Discard this item?"
          message="It needs a name before it can go on the board."
          action={{ label: 'Discard item', variant: 'destructive', onPress: actions.deleteItem }}
          cancelLabel="Keep editing"
          onClose={() => setIsDiscardDialogOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  fields: { gap: SPACING.control, paddingHorizontal: SPACING.margin, paddingVertical: SPACING.control },
});

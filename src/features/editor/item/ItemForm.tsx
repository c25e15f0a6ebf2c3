import { useEffect, useState, type ReactElement } from 'react';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { DiscardDialog } from '../../../ui/DiscardDialog';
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
import { useNextItemStyle } from './useNextItemStyle';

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
  const nextItemStyle = useNextItemStyle(model);

  useEffect(() => {
    scrollViewRef.current?.scrollTo({ y: 0, animated: false });
  }, [model, scrollViewRef]);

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
        <Animated.View style={[styles.fields, nextItemStyle]}>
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
        <DiscardDialog
          title="Discard this item?"
          message="It needs a name before it can go on the board."
          discardLabel="Discard item"
          onDiscard={actions.deleteItem}
          onClose={() => setIsDiscardDialogOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  fields: { gap: SPACING.control, paddingHorizontal: SPACING.margin, paddingVertical: SPACING.control },
});

import { useEffect, useRef, useState, type RefObject } from 'react';
import type { LayoutChangeEvent, ScrollView } from 'react-native';
import { SPACING } from '../../../ui/tokens';
import type { FieldMessage } from '../fields/createFieldEditor';

const FIRST_ROW_FIELD_KEYS = ['name', 'price'];

interface MessageScroll {
  scrollViewRef: RefObject<ScrollView | null>;
  onViewportLayout: (event: LayoutChangeEvent) => void;
  /** For the view that holds the text fields and their messages. */
  onFieldsLayout: (event: LayoutChangeEvent) => void;
}

/** Scrolls the form so that a field's message is not hidden behind the keyboard's toolbar. */
export function useMessageScroll(message: FieldMessage | null): MessageScroll {
  const scrollViewRef = useRef<ScrollView>(null);
  const [viewportHeight, setViewportHeight] = useState(0);
  const [fieldsBottom, setFieldsBottom] = useState(0);
  const fieldKey = message?.fieldKey;

  useEffect(() => {
    if (fieldKey === undefined) return;
    const overflow = Math.max(0, fieldsBottom + SPACING.control - viewportHeight);
    scrollViewRef.current?.scrollTo({ y: FIRST_ROW_FIELD_KEYS.includes(fieldKey) ? 0 : overflow });
  }, [fieldKey, fieldsBottom, viewportHeight]);

  return {
    scrollViewRef,
    onViewportLayout: ({ nativeEvent: { layout } }) => setViewportHeight(layout.height),
    onFieldsLayout: ({ nativeEvent: { layout } }) => setFieldsBottom(layout.y + layout.height),
  };
}

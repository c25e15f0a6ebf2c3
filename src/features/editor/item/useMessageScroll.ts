import { useEffect, useRef, useState, type RefObject } from 'react';
import type { LayoutChangeEvent, ScrollView } from 'react-native';
import { SPACING } from '../../../ui/tokens';
import type { FieldMessage } from '../fields/createFieldEditor';
import { isSizeMessage } from './SizeFields';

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
  const hasMessage = message !== null;
  const isBelowSizes = isSizeMessage(message);

  useEffect(() => {
    if (!hasMessage) return;
    const overflow = Math.max(0, fieldsBottom + SPACING.control - viewportHeight);
    scrollViewRef.current?.scrollTo({ y: isBelowSizes ? overflow : 0 });
  }, [hasMessage, isBelowSizes, fieldsBottom, viewportHeight]);

  return {
    scrollViewRef,
    onViewportLayout: ({ nativeEvent: { layout } }) => setViewportHeight(layout.height),
    onFieldsLayout: ({ nativeEvent: { layout } }) => setFieldsBottom(layout.y + layout.height),
  };
}

import 'react-native-gesture-handler/jestSetup';
import '@shopify/react-native-skia/jestSetup';

/** react-native-draggable-flatlist causes these on every render of a row. Other warnings are printed. */
const LIBRARY_WARNINGS = /Dependencies should only be used on the web|InteractionManager has been deprecated/;
const printWarning = console.warn;
console.warn = (message, ...args) => LIBRARY_WARNINGS.test(message) || printWarning(message, ...args);

jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// The library's mock never reports a close.
jest.mock('@gorhom/bottom-sheet', () => {
  const libraryMock = require('@gorhom/bottom-sheet/mock');
  class BottomSheet extends libraryMock.default {
    forceClose() {
      this.props.onClose();
    }
  }
  return { ...libraryMock, __esModule: true, default: BottomSheet };
});

// The preset's mock calls neither onShow nor onDismiss. Only iOS calls onDismiss, once the modal is hidden.
jest.mock('react-native/Libraries/Modal/Modal', () => {
  const { createElement, useEffect, useEffectEvent } = require('react');
  const { Platform } = require('react-native');
  function Modal({ visible = true, onShow, onDismiss, ...props }) {
    const handleShow = useEffectEvent(() => onShow?.());
    const handleDismiss = useEffectEvent(() => Platform.OS === 'ios' && onDismiss?.());
    useEffect(() => {
      if (visible) handleShow();
      else handleDismiss();
    }, [visible]);
    return visible ? createElement('Modal', props) : null;
  }
  return { __esModule: true, default: Modal };
});

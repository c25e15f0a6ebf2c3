import { UIManager } from 'react-native';

type LayoutCallback = (x: number, y: number, width: number, height: number) => void;

/** react-native-web's `UIManager` takes elements in place of view tags. */
interface WebUiManager {
  measureLayout(element: Element, ancestor: Element, onFail: () => void, onSuccess: LayoutCallback): void;
}

function sumScrollTops(element: Element, ancestor: Element): number {
  const parent = element.parentElement;
  return !parent || parent === ancestor ? 0 : parent.scrollTop + sumScrollTops(parent, ancestor);
}

/**
 * On a phone `measureLayout` ignores scroll offsets, and in react-native-web it subtracts them.
 * react-native-draggable-flatlist corrects `x` alone, so a row of a scrolled vertical list would be dropped in
 * the wrong position.
 */
export function measureLayoutsWithoutScroll(): void {
  const manager = UIManager as unknown as WebUiManager;
  const measureLayout = manager.measureLayout.bind(manager);
  manager.measureLayout = (element, ancestor, onFail, onSuccess) =>
    measureLayout(element, ancestor, onFail, (x, y, width, height) =>
      onSuccess(x, y + sumScrollTops(element, ancestor), width, height),
    );
}

import { useRef, type ReactElement } from 'react';
import { View } from 'react-native';
import { Touchable } from '../../ui/Touchable';
import type { WindowFrame } from '../routes';
import type { MenuCardProps } from './MenuCardProps';
import { MenuPicture } from './MenuPicture';

/** A card's thumbnail, which opens the editor and tells it where to grow its preview from. */
export function MenuCardBoard({ menu, width, onOpen }: MenuCardProps): ReactElement {
  const viewRef = useRef<View>(null);
  const frameRef = useRef<WindowFrame>(undefined);

  // Measuring is asynchronous, so it starts with the touch and never delays the navigation.
  function measureFrame(): void {
    viewRef.current?.measureInWindow((x, y, frameWidth, height) => {
      frameRef.current = { x, y, width: frameWidth, height };
    });
  }

  function openEditor(): void {
    onOpen(menu.id, frameRef.current);
    frameRef.current = undefined;
  }

  return (
    <View ref={viewRef} collapsable={false}>
      <Touchable role="button" aria-label={`Edit ${menu.name}`} onPressIn={measureFrame} onPress={openEditor}>
        <MenuPicture menu={menu} width={width} hasShadow />
      </Touchable>
    </View>
  );
}

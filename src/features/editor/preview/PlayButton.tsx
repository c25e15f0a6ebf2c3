import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { ICON_SIZE } from '../../../ui/Icon';
import { useColors } from '../../../ui/theme';
import { RADIUS, TOUCH_TARGET_SIZE } from '../../../ui/tokens';
import { Touchable } from '../../../ui/Touchable';
import { useEditorSession, useEditorState } from '../EditorSessionContext';
import { canRotate } from './previewSlides';

export function PlayButton({ style }: { style?: StyleProp<ViewStyle> }): ReactElement {
  const { onPreview } = useColors();
  const { updateState } = useEditorSession();
  const isPlaying = useEditorState(state => state.isPlaying);
  const isDisabled = !useEditorState(canRotate);
  const Glyph = isPlaying ? Pause : Play;
  return (
    <Touchable
      role="button"
      aria-label={isPlaying ? 'Pause' : 'Play'}
      feedback="dim"
      isDisabled={isDisabled}
      onPress={() => updateState({ isPlaying: !isPlaying })}
      style={[styles.button, isDisabled && styles.disabled, style]}
    >
      <Glyph size={ICON_SIZE.small} color={onPreview} fill={onPreview} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
  },
  disabled: { opacity: 0.35 },
});

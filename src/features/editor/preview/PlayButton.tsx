import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { IconButton } from '../../../ui/IconButton';
import { useEditorSession, useEditorState } from '../EditorSessionContext';
import { hasSeveralPublishedSlides } from './previewSlides';

export function PlayButton({ style }: { style?: StyleProp<ViewStyle> }): ReactElement {
  const { updateState } = useEditorSession();
  const isPlaying = useEditorState(state => state.isPlaying);
  const isPlayable = useEditorState(hasSeveralPublishedSlides);
  return (
    <IconButton
      icon={isPlaying ? Pause : Play}
      accessibilityLabel={isPlaying ? 'Pause' : 'Play'}
      color="onPreview"
      isIconFilled
      isDisabled={!isPlayable}
      onPress={() => updateState({ isPlaying: !isPlaying })}
      style={style}
    />
  );
}

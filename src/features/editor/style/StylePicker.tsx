import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { BoardThumbnail } from '../../../board/components/BoardThumbnail';
import { createSlideScene } from '../../../board/scenes/createSlideScene';
import { DEFAULT_GLOW, type StyleId } from '../../../domain/menu';
import { useLibrary } from '../../../store/LibraryContext';
import { getBoardRadius } from '../../../ui/BoardFrame';
import { StyleGrid } from '../../../ui/StyleGrid';
import { useColors } from '../../../ui/theme';
import { BOARD_ASPECT_RATIO } from '../../../ui/tokens';
import { useEditorSession, useEditorState } from '../EditorSessionContext';
import { usePreviewMenu } from '../preview/usePreviewMenu';

/** The current page in each of the six styles. */
export const StylePicker = memo(function StylePicker(): ReactElement | null {
  const colors = useColors();
  const library = useLibrary();
  const { menuId } = useEditorSession();
  const pageId = useEditorState(state => state.pageId);
  const preview = usePreviewMenu();
  if (!preview) return null;

  const { menu, locale } = preview;
  const isPortrait = menu.orientation === 'portrait';

  function renderPicture(styleId: StyleId, width: number): ReactElement {
    const height = isPortrait ? width * BOARD_ASPECT_RATIO : width / BOARD_ASPECT_RATIO;
    // The default glow keeps the six pictures cached while the style or the glow changes.
    const styledMenu = { ...menu, styleId, glow: DEFAULT_GLOW[styleId] };
    return (
      <View style={[styles.picture, { width, height, borderRadius: getBoardRadius(width) }]}>
        <BoardThumbnail
          scene={createSlideScene(styledMenu, locale, { pageId, indexInPage: 0 })}
          width={height * BOARD_ASPECT_RATIO}
          backgroundColor={colors.fill}
        />
      </View>
    );
  }

  return (
    <StyleGrid
      accessibilityLabel="Style"
      selectedStyleId={menu.styleId}
      isPortrait={isPortrait}
      onSelect={styleId => library.updateAppearance(menuId, { styleId })}
      renderPicture={renderPicture}
    />
  );
});

// A thumbnail is always 16:9. This crops the bars beside a portrait board.
const styles = StyleSheet.create({ picture: { alignItems: 'center', overflow: 'hidden' } });

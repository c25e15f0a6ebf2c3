import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { BoardThumbnail } from '../../../board/components/BoardThumbnail';
import { createSlideScene } from '../../../board/scenes/createSlideScene';
import { DEFAULT_GLOW, STYLE_IDS, type StyleId } from '../../../domain/menu';
import { useLibrary } from '../../../store/LibraryContext';
import { getBoardRadius } from '../../../ui/BoardFrame';
import { STYLE_NAMES } from '../../../ui/styleNames';
import { StyleOption } from '../../../ui/StyleOption';
import { useColors } from '../../../ui/theme';
import { BOARD_ASPECT_RATIO, SPACING } from '../../../ui/tokens';
import { useLayout } from '../../../ui/useLayout';
import { useEditorSession, useEditorState } from '../EditorSessionContext';
import { usePreviewMenu } from '../preview/usePreviewMenu';

const COLUMN_COUNTS = { landscape: 3, portrait: STYLE_IDS.length };
const COLUMN_GAPS = { landscape: SPACING.group, portrait: SPACING.control };

/** The current page in each of the six styles. */
export const StyleGrid = memo(function StyleGrid(): ReactElement | null {
  const colors = useColors();
  const library = useLibrary();
  const { menuId } = useEditorSession();
  const { contentWidth } = useLayout();
  const pageId = useEditorState(state => state.pageId);
  const preview = usePreviewMenu();
  if (!preview) return null;

  const { menu, locale } = preview;
  const isPortrait = menu.orientation === 'portrait';
  const columnCount = COLUMN_COUNTS[menu.orientation];
  const width = Math.floor((contentWidth - (columnCount - 1) * COLUMN_GAPS[menu.orientation]) / columnCount);
  const height = isPortrait ? width * BOARD_ASPECT_RATIO : width / BOARD_ASPECT_RATIO;

  function renderOption(styleId: StyleId): ReactElement {
    // The default glow keeps the six pictures cached while the style or the glow changes.
    const styledMenu = { ...menu, styleId, glow: DEFAULT_GLOW[styleId] };
    return (
      <StyleOption
        key={styleId}
        label={STYLE_NAMES[styleId]}
        isLabelHidden={isPortrait}
        width={width}
        isSelected={styleId === menu.styleId}
        onPress={() => library.updateAppearance(menuId, { styleId })}
      >
        <View style={[styles.picture, { width, height, borderRadius: getBoardRadius(width) }]}>
          <BoardThumbnail
            scene={createSlideScene(styledMenu, locale, { pageId, indexInPage: 0 })}
            width={height * BOARD_ASPECT_RATIO}
            backgroundColor={colors.fill}
          />
        </View>
      </StyleOption>
    );
  }

  return (
    <View role="radiogroup" aria-label="Style" style={styles.grid}>
      {STYLE_IDS.map(renderOption)}
    </View>
  );
});

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', rowGap: SPACING.margin },
  // A thumbnail is always 16:9. This crops the bars beside a portrait board.
  picture: { alignItems: 'center', overflow: 'hidden' },
});

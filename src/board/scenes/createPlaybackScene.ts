import { formatDayAndTime, formatStartTime } from '../../domain/boardStrings/formatBoardTime';
import { getBoardStrings } from '../../domain/boardStrings/getBoardStrings';
import type { PlaybackState } from '../../domain/getPlaybackState';
import type { MenuPayload } from '../../protocol/menuPayload';
import type { BoardSlide } from './BoardSlide';
import { createBlankScene } from './createBlankScene';
import { createMessageScene } from './createMessageScene';
import { createSlideScene } from './createSlideScene';
import type { Scene } from './Scene';

/** Returns the picture of `state`, which `getPlaybackState` computed from `payload` and `slides` at `timeMs`. */
export function createPlaybackScene(
  { menu, locale }: MenuPayload,
  slides: BoardSlide[],
  state: PlaybackState,
  timeMs: number,
): Scene {
  const boardStrings = getBoardStrings(locale);
  switch (state.kind) {
    case 'menu': {
      const slide = slides[state.slideIndex];
      return createSlideScene(menu, locale, slide && { ...slide, position: state.position });
    }
    case 'blank':
      return createBlankScene(menu.orientation);
    case 'closed': {
      const detail = state.nextOpening ? formatDayAndTime(state.nextOpening, timeMs, locale) : '';
      return createMessageScene(
        { title: boardStrings.closed, caption: detail && boardStrings.openAgain, detail },
        menu,
        locale,
      );
    }
    case 'upcoming': {
      const title = menu.pages[state.pageIndex]?.title || boardStrings.menu;
      const detail = formatStartTime(state.startTime, timeMs, locale);
      return createMessageScene({ title, caption: '', detail }, menu, locale);
    }
  }
}

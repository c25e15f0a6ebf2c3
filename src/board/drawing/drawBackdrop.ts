import type { Orientation } from '../../domain/menu';
import { BOARD_BOUNDS } from '../layout/boardGeometry';
import { createCenteredRect, getCenter, insetRect, type Point, type Rect } from '../layout/geometry';
import type { Backdrop } from '../layout/SlideLayout';
import type { BoardStyle } from '../styles/BoardStyle';
import type { Painter, PhotoSource } from './Painter';

/** Moves the photo's subject out from under the panel. */
const PANEL_PHOTO_OFFSETS: Record<Orientation, Point> = {
  landscape: { x: 420, y: 0 },
  portrait: { x: 0, y: -480 },
};

const PANEL_SHADOW = { color: 'black', opacity: 0.5, blur: 22 };
const PANEL_BLUR = 8;
const PANEL_TEXTURE_OPACITY = { dark: 0.5, light: 0.7 };
const SCRIM_BLUR = 3;
const SCRIM_TEXTURE_OPACITY = 0.25;

/** Textures may hold a frame or stripes within this distance of their edges. */
const TEXTURE_BORDER_WIDTH = 100;

/** A blur fades out within three sigmas of its source's edge. */
const BLUR_EXTENT = 3;

/** Fills `area` with the middle of the style's texture, which has no frame in it. */
export function drawTextureCenter(
  painter: Painter,
  area: Rect,
  style: BoardStyle,
  orientation: Orientation,
  opacity: number,
): void {
  const board = BOARD_BOUNDS[orientation];
  const interior = insetRect(board, TEXTURE_BORDER_WIDTH);
  const scale = Math.max(1, area.width / interior.width, area.height / interior.height);
  const destination = createCenteredRect(getCenter(area), board.width * scale, board.height * scale);
  painter.drawClipped(area, () => painter.drawAsset(style.textures[orientation], destination, { opacity }));
}

export function drawPanelShadow(painter: Painter, panel: Rect): void {
  painter.drawRect(panel, PANEL_SHADOW);
}

function drawPanel(
  painter: Painter,
  photo: PhotoSource,
  panel: Rect,
  style: BoardStyle,
  orientation: Orientation,
): void {
  const board = BOARD_BOUNDS[orientation];
  const offset = PANEL_PHOTO_OFFSETS[orientation];
  painter.drawPhoto(photo, board, { offset });
  drawPanelShadow(painter, panel);
  // The opaque base keeps the text legible if the photo's file is missing.
  drawTextureCenter(painter, panel, style, orientation, 1);
  painter.drawClipped(panel, () =>
    painter.drawLayer({ blur: PANEL_BLUR }, () =>
      painter.drawPhoto(photo, board, { offset, scrim: style.tone }),
    ),
  );
  drawTextureCenter(painter, panel, style, orientation, PANEL_TEXTURE_OPACITY[style.tone]);
}

function drawScrim(painter: Painter, photo: PhotoSource, style: BoardStyle, orientation: Orientation): void {
  const board = BOARD_BOUNDS[orientation];
  const overscan = insetRect(board, -BLUR_EXTENT * SCRIM_BLUR);
  painter.drawLayer({ blur: SCRIM_BLUR }, () => painter.drawPhoto(photo, overscan, { scrim: style.tone }));
  if (style.tone === 'light')
    painter.drawAsset(style.textures[orientation], board, { opacity: SCRIM_TEXTURE_OPACITY });
}

/** Covers the board. The texture lies under every photo, and shows if the photo's file is missing. */
export function drawBackdrop(
  painter: Painter,
  backdrop: Backdrop,
  style: BoardStyle,
  orientation: Orientation,
): void {
  const board = BOARD_BOUNDS[orientation];
  painter.drawAsset(style.textures[orientation], board);
  if (backdrop.kind === 'texture') return;

  const photo: PhotoSource = { imageId: backdrop.imageId, variant: 'full' };
  if (backdrop.kind === 'photo') painter.drawPhoto(photo, board);
  else if (backdrop.kind === 'panel') drawPanel(painter, photo, backdrop.panel, style, orientation);
  else drawScrim(painter, photo, style, orientation);
}

export const SPACING = {
  hairline: 2,
  tiny: 4,
  small: 6,
  control: 8,
  group: 12,
  padding: 16,
  margin: 20,
  large: 24,
  section: 28,
} as const;

export const RADIUS = { badge: 7, field: 14, group: 20, sheet: 28, round: 999 } as const;

/** Values for the `boxShadow` style. */
export const SHADOW = {
  board: '0 1px 2px #2A1A0A29, 0 12px 22px -10px #2A1A0A73',
  group: '0 1px 2px #2A1A0A0F',
  floating: '0 10px 28px -6px #2A1A0A40',
  drag: '0 12px 28px -6px #2A1A0A59',
} as const;

export const TOUCH_TARGET_SIZE = 44;
export const CONTROL_HEIGHT = 54;
export const OUTLINE_WIDTH = 1.5;
export const FOCUS_OUTLINE_WIDTH = 2;

/** Routes and sheets stop growing at this width on tablets. */
export const MAX_CONTENT_WIDTH = 640;

export const BOARD_ASPECT_RATIO = 16 / 9;

export const SPRING = { stiffness: 320, damping: 32, mass: 1 } as const;

export const DURATION_MS = {
  press: 90,
  reducedMotion: 150,
  control: 160,
  scrim: 200,
} as const;

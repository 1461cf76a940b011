export const space = { xxs: 4, xs: 8, s: 12, m: 16, l: 24, xl: 32, xxl: 48 };

export const TARGET = 44;
export const MAIN_BUTTON_HEIGHT = 56;
export const COLUMN_WIDTH = 520;
export const WIDE_FROM = 720;
export const WIDE_WIDTH = 1100;
export const MOTION_MS = 220;

function clockwise(topLeft: number, topRight: number, bottomRight: number, bottomLeft: number) {
  return {
    borderTopLeftRadius: topLeft,
    borderTopRightRadius: topRight,
    borderBottomRightRadius: bottomRight,
    borderBottomLeftRadius: bottomLeft,
  };
}

export const corners = {
  plain: clockwise(4, 4, 4, 4),
  note: clockwise(4, 24, 24, 24),
  noteTop: clockwise(4, 24, 0, 0),
  noteBottom: clockwise(0, 0, 24, 24),
  feature: clockwise(4, 40, 40, 40),
  step: clockwise(24, 4, 40, 8),
  picture: clockwise(8, 8, 32, 8),
  thumbnail: clockwise(4, 4, 16, 4),
  strip: clockwise(16, 4, 24, 8),
  field: clockwise(4, 4, 24, 4),
  page: clockwise(0, 64, 0, 0),
  sheet: clockwise(32, 32, 0, 0),
  pill: clockwise(32, 32, 32, 32),
};

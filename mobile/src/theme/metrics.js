export const GUTTER = 16;
export const TOUCH = 44;
export const CONTROL_HEIGHT = 48;
export const COLUMN_WIDTH = 560;
export const RADIUS = {control: 10, card: 14, pill: 20, sheet: 24};

export const FONT = {
  regular: 'Inter-Regular',
  semiBold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
  extraBold: 'Inter-ExtraBold',
};

const figures = {fontVariant: ['tabular-nums']};

export const TYPE = {
  hero: {fontFamily: FONT.extraBold, fontSize: 24, lineHeight: 30},
  title: {fontFamily: FONT.bold, fontSize: 18, lineHeight: 24},
  section: {fontFamily: FONT.bold, fontSize: 17, lineHeight: 22},
  control: {fontFamily: FONT.bold, fontSize: 16, lineHeight: 22},
  row: {fontFamily: FONT.bold, fontSize: 15, lineHeight: 20},
  body: {fontFamily: FONT.regular, fontSize: 15, lineHeight: 21},
  label: {fontFamily: FONT.semiBold, fontSize: 14, lineHeight: 19},
  detail: {fontFamily: FONT.regular, fontSize: 13, lineHeight: 18},
  pill: {fontFamily: FONT.bold, fontSize: 12, lineHeight: 16},
  tab: {fontFamily: FONT.semiBold, fontSize: 11, lineHeight: 14},
  caps: {
    fontFamily: FONT.bold,
    fontSize: 11,
    lineHeight: 14,
    letterSpacing: 0.5,
    textTransform: 'uppercase',
  },
  figure: {...figures, fontFamily: FONT.extraBold, fontSize: 24, lineHeight: 30},
  value: {...figures, fontFamily: FONT.bold, fontSize: 20},
  clock: {...figures, fontFamily: FONT.extraBold, fontSize: 48, lineHeight: 54},
};

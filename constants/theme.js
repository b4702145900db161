export const LIGHT_COLORS = {
  background: '#FEFEFE',
  card: '#F7F5F4',
  input: '#FFFFFF',
  border: '#E3DEDB',
  inputBorder: '#8C8481',
  text: '#1A1616',
  secondaryText: '#665F5D',
  primary: '#A72626',
  todayCard: '#A72626',
  onPrimary: '#FFFFFF',
  scrim: '#00000080',
  red: '#A72626',
  amber: '#8F5400',
  green: '#2A6B46',
  teal: '#0F6B72',
  indigo: '#4149A8',
  plum: '#83398A',
};

export const DARK_COLORS = {
  background: '#121212',
  card: '#1E1E1E',
  input: '#2C2A2A',
  border: '#363333',
  inputBorder: '#8C8481',
  text: '#F5F2F1',
  secondaryText: '#B0A9A6',
  primary: '#A72626',
  todayCard: '#7E1E1E',
  onPrimary: '#FFFFFF',
  scrim: '#000000B3',
  red: '#FF8A84',
  amber: '#EDB458',
  green: '#7CCB9C',
  teal: '#6CCBD1',
  indigo: '#A3AAF7',
  plum: '#DBA0E0',
};

/** The hexadecimal alpha suffix of a color's 12% tint. */
export const TINT_ALPHA = '1F';

export const TYPOGRAPHY = {
  title: { fontSize: 24, lineHeight: 30, fontWeight: '700' },
  heading: { fontSize: 20, lineHeight: 26, fontWeight: '700' },
  subheading: { fontSize: 17, lineHeight: 22, fontWeight: '600' },
  body: { fontSize: 16, lineHeight: 22, fontWeight: '400' },
  bodyStrong: { fontSize: 16, lineHeight: 22, fontWeight: '600' },
  label: { fontSize: 14, lineHeight: 19, fontWeight: '600' },
  caption: { fontSize: 13, lineHeight: 18, fontWeight: '400' },
  badge: { fontSize: 11, lineHeight: 15, fontWeight: '700' },
  overline: {
    fontSize: 11,
    lineHeight: 15,
    fontWeight: '700',
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  },
};

export const RADII = { badge: 6, input: 8, card: 12, actionButton: 14, todayCard: 16, pill: 999 };

export const FLOATING_SHADOW = '0 3px 8px rgba(0, 0, 0, 0.28)';

export const PAGE_PADDING = 16;
export const CARD_GAP = 10;
export const MIN_TOUCH_SIZE = 48;

/** The bottom padding with which a list scrolls clear of the floating button. */
export const FLOATING_BUTTON_CLEARANCE = 96;

/** The font scale from which side-by-side layouts stack. */
export const LARGE_TEXT_FONT_SCALE = 1.35;

/** The window width, divided by the font scale, below which long words no longer fit their rows. */
export const NARROW_WIDTH = 350;

/** Headers and the tab bar do not scroll, so their text stops growing at this multiple. */
export const BAR_MAX_FONT_SCALE = 1.4;

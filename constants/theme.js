/** Design tokens. Tailwind, Paper and React Navigation all read this file. */

export const palette = {
  primary: '#15131A',
  primaryRaised: '#2D2A35',
  accent: '#F87627',
  accentText: '#A84208',
  accentContainer: '#FFEBDD',
  info: '#2450D6',
  infoContainer: '#E3ECFF',
  success: '#0A6E3C',
  successContainer: '#DDF5E7',
  warning: '#7A5000',
  warningContainer: '#FFF3D1',
  error: '#C01818',
  errorContainer: '#FDE5E5',
  background: '#F3F4F8',
  surface: '#FFFFFF',
  textMuted: '#5F5E72',
  textMutedInverse: '#B9B7C6',
  divider: '#E4E5EC',
  outline: '#8E8DA0',
  neutralContainer: '#ECEDF2',
  scrim: 'rgba(21, 19, 26, 0.55)',
  ripple: 'rgba(142, 141, 160, 0.24)',
  qrModule: '#000000',
};

export const avatarTints = [
  { background: palette.infoContainer, text: palette.info },
  { background: palette.successContainer, text: palette.success },
  { background: palette.accentContainer, text: palette.accentText },
  { background: '#EFE6FF', text: '#6428C8' },
  { background: '#DCF3F5', text: '#0B6470' },
];

export const radii = { sheet: 24, card: 16, button: 14, input: 12, badge: 8 };

export const spacing = { screen: 16, betweenCards: 12 };

export const controlHeights = { button: 56, touchTarget: 48 };

export const typeScale = {
  figure: { fontSize: 48, lineHeight: 56, fontWeight: '700' },
  tabTitle: { fontSize: 28, lineHeight: 36, fontWeight: '700' },
  cardTitle: { fontSize: 22, lineHeight: 29, fontWeight: '700' },
  rowTitle: { fontSize: 17, lineHeight: 23, fontWeight: '600' },
  input: { fontSize: 17, lineHeight: 23, fontWeight: '400' },
  body: { fontSize: 15, lineHeight: 22, fontWeight: '400' },
  bodyStrong: { fontSize: 15, lineHeight: 22, fontWeight: '600' },
  secondary: { fontSize: 13, lineHeight: 19, fontWeight: '400' },
  secondaryStrong: { fontSize: 13, lineHeight: 19, fontWeight: '600' },
  badge: { fontSize: 12, lineHeight: 16, fontWeight: '600' },
  tabLabel: { fontSize: 11, lineHeight: 15, fontWeight: '600' },
};

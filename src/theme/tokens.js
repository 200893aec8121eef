import {Platform} from 'react-native';

export const LIGHT_COLORS = {
  background: '#FFFFFF',
  surface: '#FFFFFF',
  card: '#F5F6F8',
  text: '#111827',
  secondaryText: '#5F6673',
  border: '#E5E7EB',
  bullet: '#A3A9B4',
  accent: '#FF8800',
  onAccent: '#1D2530',
  accentText: '#AD4E00',
  missingLink: '#83624A',
  accentTint: '#FFF1E0',
  danger: '#B91C1C',
  dangerTint: '#FEF0F0',
  highlight: '#FEF08A',
  shade: 'rgba(30, 50, 90, 0.045)',
  pressed: 'rgba(17, 24, 39, 0.06)',
  scrim: 'rgba(0, 0, 0, 0.45)',
};

export const DARK_COLORS = {
  background: '#1D2530',
  surface: '#212936',
  card: '#27303D',
  text: '#E5E7EB',
  secondaryText: '#9CA3AF',
  border: '#374151',
  bullet: '#6B7585',
  accent: '#FF8800',
  onAccent: '#1D2530',
  accentText: '#FFA033',
  missingLink: '#C4A484',
  accentTint: '#3D3124',
  danger: '#F87171',
  dangerTint: '#3A2830',
  highlight: '#6B5314',
  shade: 'rgba(160, 190, 240, 0.06)',
  pressed: 'rgba(229, 231, 235, 0.08)',
  scrim: 'rgba(0, 0, 0, 0.6)',
};

export const MONOSPACE_FONT = Platform.select({ios: 'Menlo', default: 'monospace'});

export const TYPOGRAPHY = {
  pageTitle: {fontSize: 26, lineHeight: 32, fontWeight: '700'},
  journalDate: {fontSize: 22, lineHeight: 28, fontWeight: '700'},
  sheetTitle: {fontSize: 20, lineHeight: 26, fontWeight: '700'},
  listTitle: {fontSize: 17, lineHeight: 24, fontWeight: '600'},
  body: {fontSize: 17, lineHeight: 24},
  control: {fontSize: 15, lineHeight: 20, fontWeight: '500'},
  metadata: {fontSize: 14, lineHeight: 20},
  sectionLabel: {fontSize: 13, lineHeight: 18, fontWeight: '600'},
  code: {fontSize: 14, lineHeight: 20, fontFamily: MONOSPACE_FONT},
};

export const MARGIN = 16;
export const CARD_RADIUS = 12;
export const MAX_CONTENT_WIDTH = 680;
export const MIN_TOUCH_SIZE = 44;
export const MOTION_DURATION_MS = 160;

/** Limits the width of a screen's content and centres it on tablets. */
export const CONTENT_COLUMN = {width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center'};

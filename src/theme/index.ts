import type { TextStyle } from 'react-native';

export const colors = {
  background: '#121212',
  surface: '#1E1E1E',
  raised: '#2A2A2A',
  divider: '#303030',
  fieldBorder: '#707070',
  text: '#F5F7F7',
  mutedText: '#B0B7B6',
  button: '#00BFA5',
  buttonText: '#00251F',
  headerGradientStart: '#00594D',
  headerGradientEnd: '#00332D',
  headerControl: '#00201C',
  headerMutedText: '#B5E3DC',
  track: '#383838',
  switchTrack: '#4A4A4A',
  checkboxBorder: '#8E9493',
  badge: '#D32F2F',
  scrim: 'rgba(0, 0, 0, 0.6)',
} as const;

/** Foreground and background pairs. Each pair has a contrast ratio of at least 4.5. */
export const tones = {
  primary: { foreground: '#26D3C2', background: '#00332D' },
  success: { foreground: '#81C784', background: '#1B3520' },
  warning: { foreground: '#FFD54F', background: '#3A2E00' },
  danger: { foreground: '#FF8A80', background: '#3B1215' },
  info: { foreground: '#90CAF9', background: '#12283F' },
  orange: { foreground: '#FFB877', background: '#3D2610' },
  violet: { foreground: '#CDB4FF', background: '#2B2145' },
  neutral: { foreground: colors.mutedText, background: colors.raised },
} as const;

export type Tone = keyof typeof tones;

const textColors = {
  default: colors.text,
  muted: colors.mutedText,
  headerMuted: colors.headerMutedText,
  onButton: colors.buttonText,
} as const;

/** Semantic colour of text and icons. A tone stands for its foreground. */
export type ForegroundColor = keyof typeof textColors | Tone;

const isTone = (color: ForegroundColor): color is Tone => color in tones;

export function getForegroundColor(color: ForegroundColor): string {
  return isTone(color) ? tones[color].foreground : textColors[color];
}

export const fontFamilies = {
  regular: 'NotoSans_400Regular',
  medium: 'NotoSans_500Medium',
  semibold: 'NotoSans_600SemiBold',
  bold: 'NotoSans_700Bold',
} as const;

export const typography = {
  display: { fontFamily: fontFamilies.bold, fontSize: 28, lineHeight: 36 },
  title: { fontFamily: fontFamilies.bold, fontSize: 22, lineHeight: 30 },
  heading: { fontFamily: fontFamilies.semibold, fontSize: 18, lineHeight: 26 },
  body: { fontFamily: fontFamilies.regular, fontSize: 16, lineHeight: 24 },
  bodyMedium: { fontFamily: fontFamilies.medium, fontSize: 16, lineHeight: 24 },
  bodyStrong: { fontFamily: fontFamilies.semibold, fontSize: 16, lineHeight: 24 },
  button: { fontFamily: fontFamilies.semibold, fontSize: 17, lineHeight: 24 },
  captionStrong: { fontFamily: fontFamilies.semibold, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: fontFamilies.medium, fontSize: 14, lineHeight: 20 },
  tab: { fontFamily: fontFamilies.medium, fontSize: 13, lineHeight: 18 },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;

export const radii = { control: 12, card: 16, header: 20, sheet: 24, round: 999 } as const;

export const sizes = { target: 48, control: 56, row: 64, iconTile: 44, checkbox: 32 } as const;

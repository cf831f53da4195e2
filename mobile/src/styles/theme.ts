import type { Theme as NavigationTheme } from '@react-navigation/native';
import type { TextStyle } from 'react-native';
import { configureFonts, DefaultTheme, type MD3Theme } from 'react-native-paper';

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 } as const;
export const GUTTER = SPACING.lg;
export const RADIUS = { card: 12, panel: 16, round: 999 } as const;
export const TOUCH_TARGET = 48;
export const FAB_SIZE = 56;
/** iOS scales up to 3.6, at which a header and a pinned footer leave no room between them. */
export const MAX_FONT_SCALE = 2;

export const FONT_FAMILIES = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semiBold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
} as const;

const { regular, medium, semiBold, bold } = FONT_FAMILIES;

export const TEXT_STYLES = {
  display: {
    fontFamily: bold,
    fontSize: 32,
    lineHeight: 40,
    letterSpacing: -0.6,
    fontVariant: ['tabular-nums'],
  },
  title: { fontFamily: bold, fontSize: 24, lineHeight: 30, letterSpacing: -0.4 },
  subtitle: { fontFamily: bold, fontSize: 20, lineHeight: 26, letterSpacing: -0.2 },
  heading: { fontFamily: semiBold, fontSize: 18, lineHeight: 24 },
  button: { fontFamily: semiBold, fontSize: 16, lineHeight: 22 },
  amount: { fontFamily: semiBold, fontSize: 16, lineHeight: 22, fontVariant: ['tabular-nums'] },
  bodyStrong: { fontFamily: medium, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: regular, fontSize: 16, lineHeight: 22 },
  labelStrong: { fontFamily: semiBold, fontSize: 14, lineHeight: 20 },
  label: { fontFamily: medium, fontSize: 14, lineHeight: 20 },
  detail: { fontFamily: regular, fontSize: 14, lineHeight: 20 },
  badge: { fontFamily: semiBold, fontSize: 12, lineHeight: 16 },
  caption: { fontFamily: regular, fontSize: 12, lineHeight: 16 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_STYLES;

/** A text colour and the tint on which it passes WCAG AA. */
export type Tone =
  'muted' | 'accent' | 'success' | 'warning' | 'danger' | 'info' | 'purple' | 'orange';
type Tones = Record<Tone, { text: string; tint: string }>;

const LIGHT_TONES: Tones = {
  muted: { text: '#5F686E', tint: '#F0F2F3' },
  accent: { text: '#065D7A', tint: '#E2F1F6' },
  success: { text: '#256B29', tint: '#E6F4E7' },
  warning: { text: '#855600', tint: '#FFF3D6' },
  danger: { text: '#B71C1C', tint: '#FDE8E6' },
  info: { text: '#1259A8', tint: '#E3F1FD' },
  purple: { text: '#7B1FA2', tint: '#F3E5F6' },
  orange: { text: '#A63C0C', tint: '#FFEBDD' },
};

const DARK_TONES: Tones = {
  muted: { text: '#A3AAB0', tint: '#2C3033' },
  accent: { text: '#88C8D8', tint: '#1E343B' },
  success: { text: '#81C784', tint: '#233526' },
  warning: { text: '#FFCA5F', tint: '#3A3120' },
  danger: { text: '#FF8A80', tint: '#3D2726' },
  info: { text: '#82B8F5', tint: '#22313F' },
  purple: { text: '#D7A5E3', tint: '#352A39' },
  orange: { text: '#FFAB87', tint: '#3B2D25' },
};

const LIGHT_PALETTE = {
  primary: '#0A7EA4',
  onPrimary: '#FFFFFF',
  background: '#FFFFFF',
  card: '#FFFFFF',
  field: '#F9FAFB',
  border: '#E1E3E5',
  outline: '#858D93',
  text: '#11181C',
  menuRow: '#F1F8FA',
  selectedSegment: '#FFFFFF',
  panel: '#065D7A',
  onPanel: '#FFFFFF',
  onPanelMuted: '#CDE7EF',
  panelBar: '#88C8D8',
  inverseSurface: '#24292C',
  inverseOnSurface: '#FFFFFF',
  inversePrimary: '#88C8D8',
  pressed: 'rgba(17, 24, 28, 0.08)',
  backdrop: 'rgba(17, 24, 28, 0.5)',
};

const DARK_PALETTE: typeof LIGHT_PALETTE = {
  ...LIGHT_PALETTE,
  primary: '#88C8D8',
  onPrimary: '#04303F',
  background: '#151718',
  card: '#1F2224',
  field: '#2C2C2E',
  border: '#33383B',
  outline: '#737B81',
  text: '#ECEDEE',
  menuRow: '#1B272B',
  selectedSegment: '#454B4F',
  inverseSurface: '#ECEDEE',
  inverseOnSurface: '#11181C',
  inversePrimary: '#065D7A',
  pressed: 'rgba(255, 255, 255, 0.1)',
  backdrop: 'rgba(0, 0, 0, 0.65)',
};

export const SHADOWS = {
  card: '0 1px 2px rgba(17, 24, 28, 0.06)',
  floating: '0 3px 8px rgba(17, 24, 28, 0.28)',
} as const;

export type AppTheme = MD3Theme & { colors: typeof LIGHT_PALETTE; tones: Tones };

/** Importing `MD3LightTheme` or `MD3DarkTheme` would bundle all of Paper: its Babel plugin maps neither. */
function buildTheme(palette: typeof LIGHT_PALETTE, tones: Tones): AppTheme {
  const { card, text, primary, onPrimary } = palette;
  const { accent, muted, danger } = tones;
  return {
    ...DefaultTheme,
    tones,
    fonts: configureFonts({
      config: { fontFamily: regular, fontWeight: 'normal', letterSpacing: 0 },
    }),
    colors: {
      ...DefaultTheme.colors,
      ...palette,
      primaryContainer: accent.tint,
      onPrimaryContainer: accent.text,
      secondary: primary,
      onSecondary: onPrimary,
      secondaryContainer: accent.tint,
      onSecondaryContainer: accent.text,
      surface: card,
      onSurface: text,
      onBackground: text,
      surfaceVariant: muted.tint,
      onSurfaceVariant: muted.text,
      outlineVariant: palette.border,
      error: danger.text,
      errorContainer: danger.tint,
      elevation: {
        level0: 'transparent',
        level1: card,
        level2: card,
        level3: card,
        level4: card,
        level5: card,
      },
    },
  };
}

export const LIGHT_THEME = buildTheme(LIGHT_PALETTE, LIGHT_TONES);
export const DARK_THEME: AppTheme = { ...buildTheme(DARK_PALETTE, DARK_TONES), dark: true };

export function buildNavigationTheme({ dark, colors }: AppTheme): NavigationTheme {
  const { primary, background, card, text, border, error } = colors;
  return {
    dark,
    colors: { primary, background, card, text, border, notification: error },
    fonts: {
      regular: { fontFamily: regular, fontWeight: 'normal' },
      medium: { fontFamily: medium, fontWeight: 'normal' },
      bold: { fontFamily: semiBold, fontWeight: 'normal' },
      heavy: { fontFamily: bold, fontWeight: 'normal' },
    },
  };
}

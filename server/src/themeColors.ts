/** The app's light theme, for PDFs, mail and public pages. */
export const THEME_COLORS = {
  primary: '#0A7EA4',
  onPrimary: '#FFFFFF',
  surface: '#FFFFFF',
  text: '#11181C',
  muted: '#5F686E',
  mutedTint: '#F0F2F3',
  accent: '#065D7A',
  accentTint: '#E2F1F6',
  border: '#E1E3E5',
};

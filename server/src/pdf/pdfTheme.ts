import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';

const require = createRequire(import.meta.url);

function readInterFont(weight: string): Buffer {
  return readFileSync(require.resolve(`@expo-google-fonts/inter/${weight}/Inter_${weight}.ttf`));
}

/** Every document registers these under their keys. */
export const PDF_FONTS = {
  regular: readInterFont('400Regular'),
  semibold: readInterFont('600SemiBold'),
  bold: readInterFont('700Bold'),
};

/** The app's light theme. */
export const PDF_COLORS = {
  primary: '#0A7EA4',
  onPrimary: '#FFFFFF',
  text: '#11181C',
  muted: '#5F686E',
  mutedTint: '#F0F2F3',
  accent: '#065D7A',
  accentTint: '#E2F1F6',
  border: '#E1E3E5',
};

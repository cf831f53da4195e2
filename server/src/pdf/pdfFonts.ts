import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';

import { create as createFont, type Font } from 'fontkit';

export interface PdfFont {
  /** Under which `registerFonts` registers it. */
  name: string;
  bytes: Buffer;
  /** Tells which characters the font has, which pdfkit does not expose. */
  face: Font;
}

const require = createRequire(import.meta.url);

function parseFont(bytes: Buffer): Font {
  const face = createFont(bytes);
  if ('fonts' in face) throw new Error('bytes hold a font collection; expected a single font');
  return face;
}

function loadFont(filePath: string): PdfFont {
  const bytes = readFileSync(require.resolve(`@expo-google-fonts/${filePath}`));
  return { name: filePath, bytes, face: parseFont(bytes) };
}

export const INTER_FONTS = {
  regular: loadFont('inter/400Regular/Inter_400Regular.ttf'),
  semibold: loadFont('inter/600SemiBold/Inter_600SemiBold.ttf'),
  bold: loadFont('inter/700Bold/Inter_700Bold.ttf'),
};

/** Tried in order for a character that Inter lacks. Noto Sans SC also has Japanese kana. */
export const FALLBACK_FONTS = [
  loadFont('noto-emoji/400Regular/NotoEmoji_400Regular.ttf'),
  loadFont('noto-sans-sc/400Regular/NotoSansSC_400Regular.ttf'),
  loadFont('noto-sans-kr/400Regular/NotoSansKR_400Regular.ttf'),
];

/** Registers every font. A document embeds only the glyphs that it draws. */
export function registerFonts(document: PDFKit.PDFDocument): void {
  for (const { name, bytes } of [...Object.values(INTER_FONTS), ...FALLBACK_FONTS]) {
    // A face caches the characters that each glyph stands for, so documents cannot share one.
    const face = parseFont(bytes);
    const layOutText = face.layout.bind(face);
    // Inter's contextual alternates print the serial number 4x2 as 4×2. pdfkit's `features` option
    // can disable them too, but it bypasses the layout cache, which slows a long report severalfold.
    face.layout = (text) => layOutText(text, { calt: false });
    // pdfkit accepts a fontkit font, which its type declarations omit.
    document.registerFont(name, face as unknown as PDFKit.Mixins.PDFFontSource);
  }
}

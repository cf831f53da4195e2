import { THEME_COLORS } from '../themeColors';

const { primary, onPrimary, surface, border, text, muted, accent, accentTint } = THEME_COLORS;

/** The styles of every public page, with the colours of the app's theme. */
export const STYLESHEET = `
@font-face { font-family: Inter; font-weight: 400; font-display: swap; src: url(/fonts/regular); }
@font-face { font-family: Inter; font-weight: 600; font-display: swap; src: url(/fonts/semibold); }
:root {
  color-scheme: light;
  --primary: ${primary}; --on-primary: ${onPrimary}; --background: ${surface}; --card: ${surface};
  --border: ${border}; --text: ${text}; --muted: ${muted}; --accent: ${accent}; --tint: ${accentTint};
}
@media screen and (prefers-color-scheme: dark) {
  :root {
    color-scheme: dark;
    --primary: #88C8D8; --on-primary: #04303F; --background: #151718; --card: #1F2224;
    --border: #33383B; --text: #ECEDEE; --muted: #A3AAB0; --accent: #88C8D8; --tint: #1E343B;
  }
}
* { box-sizing: border-box; margin: 0; padding: 0; }
body {
  max-width: 40rem; margin: 0 auto; padding: 1rem; background: var(--background);
  color: var(--text); overflow-wrap: anywhere;
  font: 1rem/1.4 Inter, -apple-system, "Segoe UI", Roboto, Helvetica, Arial, sans-serif;
}
header {
  display: flex; align-items: center; gap: 0.5rem; padding-bottom: 1rem;
  border-bottom: 1px solid var(--border); font-size: 1.25rem; font-weight: 600;
}
main, section { display: flex; flex-direction: column; gap: 0.75rem; }
main { padding: 1.5rem 0; }
section { margin-top: 0.75rem; }
h1 { font-size: 1.5rem; line-height: 1.25; letter-spacing: -0.02em; }
h2 { font-size: 1.125rem; font-weight: 600; }
h3 { font-size: 1rem; font-weight: 600; }
a { color: var(--accent); }
dd { font-size: 1.25rem; font-weight: 600; font-variant-numeric: tabular-nums; }
dt, .detail { color: var(--muted); font-size: 0.875rem; }
.muted { color: var(--muted); }
.multiline { white-space: pre-wrap; }
.card, .rows { border: 1px solid var(--border); border-radius: 12px; background: var(--card); }
.card { padding: 1rem; }
.rows { overflow: hidden; }
.rows h3 { padding: 0.625rem 1rem; background: var(--tint); color: var(--accent); }
.rows li { padding: 0.75rem 1rem; border-top: 1px solid var(--border); list-style: none; }
.tiles { display: flex; flex-wrap: wrap; gap: 0.75rem; }
.tiles > * { flex: 1 1 10.25rem; }
.badge {
  align-self: flex-start; padding: 0.25rem 0.625rem; border-radius: 999px;
  background: var(--tint); color: var(--accent); font-size: 0.875rem; font-weight: 600;
}
.button {
  display: block; min-width: 12rem; padding: 0.8125rem 1.5rem; border-radius: 12px;
  background: var(--primary); color: var(--on-primary); font-weight: 600; text-align: center;
  text-decoration: none;
}
.message { align-items: center; gap: 1rem; padding: 2.5rem 1rem; text-align: center; }
.message svg { padding: 1.5rem; border-radius: 50%; background: var(--tint); color: var(--accent); }
.footnote { margin-top: 1rem; padding-top: 1rem; border-top: 1px solid var(--border); }
@media print {
  body { max-width: none; padding: 0; }
  h2, h3 { break-after: avoid; }
  li, .tiles { break-inside: avoid; }
}
`;

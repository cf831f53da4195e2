import { create as createQrCode } from 'qrcode';

const WIDTH = 1200;
const HEIGHT = 1600;

/** A centered line, or a label and its right-aligned value. */
export type PrintedRow = string | [string, string];

function buildText(text: string, x: number, y: number, attributes: string): string {
  return `<text x="${x}" y="${y}" ${attributes}>${text.replaceAll('&', '&amp;').replaceAll('<', '&lt;')}</text>`;
}

function buildSvg(backgroundColor: string, content: string): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${HEIGHT}"
    font-family="Helvetica, Arial, 'Liberation Sans', 'DejaVu Sans', sans-serif" font-size="42">
    <rect width="100%" height="100%" fill="${backgroundColor}"/>${content}</svg>`;
}

/** A sheet on a table, as SVG. The first row is its heading. */
export function buildPaperSvg(rows: PrintedRow[], paperColor = '#fdfdfb'): string {
  const texts = rows.map((row, index) => {
    const y = 250 + index * 80;
    if (typeof row !== 'string') {
      return buildText(row[0], 210, y, '') + buildText(row[1], 990, y, 'text-anchor="end"');
    }
    const font = index === 0 ? 'font-size="52" font-weight="bold"' : '';
    return buildText(row, WIDTH / 2, y, `text-anchor="middle" ${font}`);
  });
  return buildSvg(
    '#cfd6da',
    `<rect x="158" y="122" width="900" height="1370" fill="#0002"/>
    <rect x="150" y="110" width="900" height="1370" fill="${paperColor}"/>
    <g fill="#222">${texts.join('')}</g>`,
  );
}

function buildQrCodeSvg(content: string): string {
  const { size, data } = createQrCode(content).modules;
  const squares = [...data].map((isDark, index) =>
    isDark ? `M${index % size} ${Math.floor(index / size)}h1v1h-1z` : '',
  );
  return buildSvg(
    '#8b979e',
    `<rect x="230" y="430" width="740" height="740" rx="32" fill="#fff"/>
    <path transform="translate(300 500) scale(${600 / size})" d="${squares.join('')}"/>`,
  );
}

const FURNACE_VENTS = [0, 1, 2, 3, 4, 5].map(
  (index) =>
    `<rect x="420" y="${560 + index * 40}" width="360" height="16" rx="8" fill="#55636b"/>`,
);

/** What the preview's camera can be pointed at. Every name and number is invented. */
export const SAMPLE_IMAGES = {
  Receipt: buildPaperSvg([
    'Northside Hardware',
    '1200 Sherman Ave, Madison WI',
    '03/02/2025 10:14',
    '',
    ['Furnace filter', '54.00'],
    ['Gutter guard', '24.24'],
    '',
    ['Subtotal', '78.24'],
    ['Tax', '6.26'],
    ['Total', '$84.50'],
    ['Cash', '100.00'],
    ['Change', '15.50'],
    '',
    'Thank you!',
  ]),
  'Insurance policy': buildPaperSvg([
    'Lakeshore Mutual',
    'Homeowners declarations',
    'Policy HO-4471902',
    '',
    ['Dwelling', '410,000'],
    ['Contents', '205,000'],
    ['Liability', '300,000'],
    ['Deductible', '1,000'],
    '',
    ['Total premium', '$1,480.00'],
  ]),
  'Rating plate': buildPaperSvg(
    [
      'Northwind Gas Furnace',
      '',
      'MODEL NO. NW96-080B',
      'SERIAL NO. 2417K58342',
      '',
      '120 V 60 Hz',
      'INPUT 80,000 BTU/H',
    ],
    '#e9ecee',
  ),
  Furnace: buildSvg(
    '#d9cfc0',
    `<rect y="1280" width="1200" height="320" fill="#9d968c"/>
    <rect x="440" width="320" height="460" fill="#b4bdc2"/>
    <rect x="340" y="440" width="520" height="900" rx="20" fill="#87969e"/>${FURNACE_VENTS.join('')}
    <rect x="380" y="880" width="440" height="410" rx="12" fill="#9aa8af"/>
    <rect x="420" y="930" width="130" height="170" fill="#f4cf45"/>
    <path d="M860 1000h120V0" fill="none" stroke="#b5713f" stroke-width="26"/>`,
  ),
  'Task QR code': buildQrCodeSvg('{"title":"Replace filter","recurrence":"quarterly"}'),
  'Link QR code': buildQrCodeSvg('https://example.com/manuals/furnace'),
};

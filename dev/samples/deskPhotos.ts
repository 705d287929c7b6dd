import type { PageContent } from './documentContent';
import { layOutPage, PAGE_HEIGHT_PT, PAGE_WIDTH_PT, type Shape } from './layOutPage';

const PHOTO_WIDTH_PX = 1500;
const PHOTO_HEIGHT_PX = 2000;
const PAPER_SCALE = 1.85;
/** ISO/IEC 7810 ID-1, in tenths of a millimetre. */
const CARD_WIDTH = 856;
const CARD_HEIGHT = 540;
const CARD_SCALE = 1.3;
const GRAIN_LINE_COUNT = 70;

interface DeskObject {
  markup: string;
  width: number;
  height: number;
  cornerRadius: number;
  scale: number;
  rotationDegrees: number;
}

function drawShape(shape: Shape): string {
  if (shape.type === 'text') {
    const { x, y, size, color, isBold, text } = shape;
    return `<text x="${x}" y="${y}" font-size="${size}" fill="${color}" font-weight="${isBold ? 700 : 400}">${text}</text>`;
  }
  const { x, y, scale, path, fill = 'none', stroke = 'none' } = shape;
  return `<path transform="translate(${x} ${y}) scale(${scale})" d="${path}" fill="${fill}" stroke="${stroke}" stroke-width="2"/>`;
}

function drawWoodGrain(): string {
  return Array.from({ length: GRAIN_LINE_COUNT }, (_, index) => {
    const x = (index * PHOTO_WIDTH_PX) / GRAIN_LINE_COUNT + 9 * Math.sin(index * 7);
    const bend = 30 * Math.sin(index / 4);
    return `<path d="M${x} 0 q${bend} 600 0 1100 t0 1100" fill="none" stroke="#1c0f05"
      stroke-width="${2 + (index % 5)}" opacity="${0.04 + (index % 3) * 0.025}"/>`;
  }).join('');
}

function drawDeskPhoto({
  markup,
  width,
  height,
  cornerRadius,
  scale,
  rotationDegrees,
}: DeskObject): string {
  const outline = `width="${width}" height="${height}" rx="${cornerRadius}"`;
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${PHOTO_WIDTH_PX}" height="${PHOTO_HEIGHT_PX}"
      font-family="Helvetica, Arial, 'Liberation Sans', sans-serif">
    <linearGradient id="wood" x2="0.6" y2="1"><stop stop-color="#7a5a3c"/><stop offset="1" stop-color="#43301f"/></linearGradient>
    <linearGradient id="shade" x2="1" y2="1"><stop stop-opacity="0.02"/><stop offset="1" stop-color="#2a1a08" stop-opacity="0.16"/></linearGradient>
    <clipPath id="outline"><rect ${outline}/></clipPath>
    <rect width="100%" height="100%" fill="url(#wood)"/>
    ${drawWoodGrain()}
    <g transform="translate(${PHOTO_WIDTH_PX / 2} ${PHOTO_HEIGHT_PX / 2}) rotate(${rotationDegrees}) scale(${scale}) translate(${-width / 2} ${-height / 2})">
      <rect x="3" y="5" ${outline} opacity="0.25"/>
      <rect ${outline} fill="#faf8f3"/>
      <g clip-path="url(#outline)">${markup}</g>
    </g>
    <rect width="100%" height="100%" fill="url(#shade)"/>
  </svg>`;
}

export function drawPaperOnDesk(content: PageContent, rotationDegrees: number): string {
  return drawDeskPhoto({
    markup: layOutPage(content, 'Sample document').map(drawShape).join(''),
    width: PAGE_WIDTH_PT,
    height: PAGE_HEIGHT_PT,
    cornerRadius: 0,
    scale: PAPER_SCALE,
    rotationDegrees,
  });
}

function drawCardField(label: string, value: string, x: number, y: number): string {
  return `<text x="${x}" y="${y}" font-size="22" fill="#52525b">${label}</text>
    <text x="${x}" y="${y + 40}" font-size="34" font-weight="700" fill="#18181b">${value}</text>`;
}

const CARD_SIDES = {
  front: `<rect width="${CARD_WIDTH}" height="${CARD_HEIGHT}" fill="#e8f1fb"/>
    <text x="48" y="88" font-size="46" font-weight="700" fill="#2554e0">IDENTITY CARD</text>
    <rect x="48" y="112" width="760" height="6" fill="#2554e0"/>
    <rect x="48" y="160" width="250" height="320" rx="16" fill="#bfd2ee"/>
    <circle cx="173" cy="282" r="62" fill="#6e8fc7"/>
    <path d="M72 480 a101 112 0 0 1 202 0 Z" fill="#6e8fc7"/>
    ${drawCardField('Name', 'SPECIMEN', 340, 190)}
    ${drawCardField('Card number', '0000 1234 5678', 340, 305)}
    ${drawCardField('Expires', '31 12 2035', 340, 420)}`,
  back: `<rect width="${CARD_WIDTH}" height="${CARD_HEIGHT}" fill="#fbeef4"/>
    <rect x="48" y="60" width="130" height="100" rx="16" fill="#d9b45b"/>
    ${drawCardField('Issued by', 'SAMPLE AUTHORITY', 220, 92)}
    ${drawCardField('Not a valid document', 'SPECIMEN', 48, 236)}
    <line x1="48" x2="808" y1="410" y2="410" stroke="#18181b" stroke-width="130" stroke-dasharray="8 5 3 9 14 4 3 3 6 10"/>`,
};

export function drawCardOnDesk(side: keyof typeof CARD_SIDES, rotationDegrees: number): string {
  return drawDeskPhoto({
    markup: CARD_SIDES[side],
    width: CARD_WIDTH,
    height: CARD_HEIGHT,
    cornerRadius: 32,
    scale: CARD_SCALE,
    rotationDegrees,
  });
}

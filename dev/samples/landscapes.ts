export interface Landscape {
  skyColors: [top: string, horizon: string];
  /** From the farthest ridge to the nearest. */
  ridgeColors: [string, string, string];
  /** In the 400 x 300 drawing space. */
  sunX: number;
}

export const LANDSCAPE_WIDTH = 400;
export const LANDSCAPE_HEIGHT = 300;

export const RIDGE_PATHS = [
  'M0 175 L45 140 L110 178 L170 150 L262 168 L330 122 L400 170 L400 300 L0 300 Z',
  'M0 220 L80 128 L138 192 L206 138 L300 228 L400 186 L400 300 L0 300 Z',
  'M0 256 C70 218 140 226 215 248 C280 266 340 262 400 240 L400 300 L0 300 Z',
];

export const LANDSCAPES = {
  sunset: {
    skyColors: ['#ffb067', '#ff7b8a'],
    ridgeColors: ['#b8608f', '#5b3a7a', '#32224e'],
    sunX: 278,
  },
  valley: {
    skyColors: ['#86d0f5', '#e2f4fc'],
    ridgeColors: ['#93c9bd', '#3f8f78', '#1f5c50'],
    sunX: 204,
  },
  coast: {
    skyColors: ['#ffe29f', '#ffb199'],
    ridgeColors: ['#9db4cc', '#3b82b0', '#1d4e79'],
    sunX: 132,
  },
  night: {
    skyColors: ['#141b41', '#5a5fb0'],
    ridgeColors: ['#40458f', '#262a63', '#11143a'],
    sunX: 226,
  },
  desert: {
    skyColors: ['#6ec6ca', '#fbe7c6'],
    ridgeColors: ['#eeb487', '#d27a48', '#8f4426'],
    sunX: 168,
  },
  glacier: {
    skyColors: ['#b9a6f0', '#fde1ec'],
    ridgeColors: ['#f6f4ff', '#8f9bd8', '#4b5599'],
    sunX: 250,
  },
} satisfies Record<string, Landscape>;

/** Fills a `width` by `height` box, cropping the drawing about its centre. */
export function drawLandscape(
  { skyColors, ridgeColors, sunX }: Landscape,
  width: number,
  height: number,
): string {
  const ridges = RIDGE_PATHS.map(
    (path, index) => `<path d="${path}" fill="${ridgeColors[index]}"/>`,
  );
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}"
      viewBox="0 0 ${LANDSCAPE_WIDTH} ${LANDSCAPE_HEIGHT}" preserveAspectRatio="xMidYMid slice">
    <linearGradient id="sky" x2="0" y2="0.7">
      <stop stop-color="${skyColors[0]}"/><stop offset="1" stop-color="${skyColors[1]}"/>
    </linearGradient>
    <rect width="${LANDSCAPE_WIDTH}" height="${LANDSCAPE_HEIGHT}" fill="url(#sky)"/>
    <circle cx="${sunX}" cy="96" r="46" fill="#fff" opacity="0.18"/>
    <circle cx="${sunX}" cy="96" r="31" fill="#fff" opacity="0.9"/>
    ${ridges.join('')}
  </svg>`;
}

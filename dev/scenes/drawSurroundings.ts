import type { Point, Size } from '@/core/geometry';
import type { SeededRandom } from './SeededRandom';

// Each function returns SVG in the photo's pixels.

function getRandomPoint(random: SeededRandom, { width, height }: Size): Point {
  return { x: random.getNumber(0, width), y: random.getNumber(0, height) };
}

function placeShape(random: SeededRandom, { x, y }: Point, shape: string): string {
  return `<g transform="translate(${x} ${y}) rotate(${random.getNumber(0, 360)})">${shape}</g>`;
}

/** A surface of `color` with streaks like wood grain, and at times the joints of planks or tiles. */
export function drawDesk(random: SeededRandom, size: Size, color: string, grain: number): string {
  const extent = size.width + size.height;
  const drawStreak = (y: number, width: number, opacity: number): string =>
    `<path d="M${-extent} ${y} Q0 ${y + random.getNumber(-12, 12)} ${extent} ${y}" fill="none"
      stroke="black" stroke-width="${width}" opacity="${opacity}"/>`;
  const streaks = Array.from({ length: 200 }, () =>
    drawStreak(
      random.getNumber(-extent, extent),
      random.getNumber(1, 9),
      random.getNumber(0, grain),
    ),
  );
  const spacing = random.getNumber(80, 400);
  const joints = random.getBoolean(0.3)
    ? Array.from({ length: 12 }, (_, index) => drawStreak((index - 6) * spacing, 2, 3 * grain))
    : [];
  const crossJoints = random.getBoolean(0.4)
    ? `<g transform="rotate(90)">${joints.join('')}</g>`
    : '';
  const texture = [...streaks, ...joints, crossJoints].join('');
  return `<rect width="100%" height="100%" fill="${color}"/>
    ${placeShape(random, getRandomPoint(random, size), texture)}`;
}

/** Laptops, books, mugs and the floor beyond the edge of the desk. */
export function drawClutter(random: SeededRandom, size: Size, count: number): string {
  return Array.from({ length: count }, () => {
    const fill = `fill="${random.getColor([0, 50], [5, 70])}"`;
    const [width, height] = [random.getNumber(40, 260), random.getNumber(40, 260)];
    const { x, y } = getRandomPoint(random, size);
    const nearFrame = random.pickItem([
      { x: random.pickItem([0.03, 0.97]) * size.width, y },
      { x, y: random.pickItem([0.03, 0.97]) * size.height },
    ]);
    const shape = random.pickItem([
      `<rect width="${width}" height="${height}" rx="6" ${fill}/>`,
      `<rect x="-1000" width="2000" height="${height}" ${fill}/>`,
      `<circle r="${width / 4}" ${fill}/>`,
    ]);
    return placeShape(random, nearFrame, shape);
  }).join('');
}

/** A pen and a cable, which can cross the page. */
export function drawPenAndCable(random: SeededRandom, size: Size): string {
  const [start, control, end] = [0, 1, 2].map(() => getRandomPoint(random, size));
  const pen = `<rect width="150" height="11" rx="5" fill="${random.getColor([0, 80], [10, 50])}"/>`;
  return `${placeShape(random, getRandomPoint(random, size), pen)}
    <path d="M0 ${start.y} Q${control.x} ${control.y} ${size.width} ${end.y}" fill="none"
      stroke="#181818" stroke-width="${random.getNumber(3, 7)}"/>`;
}

/** Fingers whose tips hold the page at `grip`, from the side that is away from `pageCenter`. */
export function drawFingers(random: SeededRandom, grip: Point, pageCenter: Point): string {
  const degrees = (Math.atan2(grip.y - pageCenter.y, grip.x - pageCenter.x) * 180) / Math.PI;
  const fill = `fill="hsl(22,40%,${random.getNumber(25, 70)}%)"`;
  const fingers = Array.from(
    { length: random.pickItem([1, 2, 3]) },
    (_, index) =>
      `<rect x="${random.getNumber(-50, -15)}" y="${36 * index - 30}" width="160" height="30" rx="15"/>`,
  );
  return `<g transform="translate(${grip.x} ${grip.y}) rotate(${degrees})" ${fill}>
    ${fingers.join('')}<rect x="70" y="-45" width="900" height="130" rx="50"/></g>`;
}

/** The shadow of a phone or an arm, with a straight, soft edge. */
export function drawCastShadow(random: SeededRandom, size: Size): string {
  const shadow = `<rect width="900" height="${random.getNumber(150, 900)}" rx="40"
    fill="#0a0c18" opacity="${random.getNumber(0.2, 0.55)}"/>`;
  return `<filter id="penumbra"><feGaussianBlur stdDeviation="${random.getNumber(2, 14)}"/></filter>
    <g filter="url(#penumbra)">${placeShape(random, getRandomPoint(random, size), shadow)}</g>`;
}

/** Tinted light that falls off from one point. */
export function drawLightFalloff(random: SeededRandom): string {
  const color = random.getColor([20, 60], [3, 20]);
  const opacity = random.getNumber(0, 0.3);
  return `<radialGradient id="light" cx="${random.getNumber(0, 1)}" cy="${random.getNumber(0, 1)}" r="1">
      <stop stop-color="${color}" stop-opacity="${opacity}"/>
      <stop offset="1" stop-color="${color}" stop-opacity="${opacity + random.getNumber(0.05, 0.35)}"/>
    </radialGradient><rect width="100%" height="100%" fill="url(#light)"/>`;
}

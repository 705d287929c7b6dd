import { drawPageContent } from './drawPageContent';
import { drawPageRect, UNIT_RECT, type Projection } from './projectPage';
import type { SeededRandom } from './SeededRandom';

// Each function returns SVG. The page spans 0..1, and its facing page is at negative x.

const GUTTER_SHADE_COUNT = 12;

export function drawPage(random: SeededRandom, project: Projection, color: string): string {
  const offset = `${random.getNumber(-2, 2)} ${random.getNumber(-1, 3)}`;
  const contactShadow = `transform="translate(${offset})" stroke="black" stroke-width="2"
    opacity="${random.getNumber(0.05, 0.3)}"`;
  return [
    drawPageRect(project, UNIT_RECT, contactShadow),
    drawPageRect(project, UNIT_RECT, `fill="${color}"`),
    drawPageContent(random, project),
  ].join('');
}

/** The cover of an open book and its left page, which is in shade and runs out of the photo. */
export function drawShadedFacingPage(random: SeededRandom, project: Projection): string {
  const cover = { x: -1.5, y: -0.015, width: 2.52, height: 1.03 };
  const projectLeft: Projection = ({ x, y }) => project({ x: 1.5 * (x - 1), y });
  return [
    drawPageRect(project, cover, `fill="${random.getColor([10, 60], [15, 50])}"`),
    drawPage(random, projectLeft, random.getColor([0, 15], [72, 85])),
  ].join('');
}

/** Two pages of one colour, joined by a spiral or by rings. */
export function drawSpiralNotebook(
  random: SeededRandom,
  project: Projection,
  color: string,
): string {
  const projectEitherSide = mirrorRandomly(random, project);
  const gap = random.getNumber(0, 0.02);
  return drawSpread(random, projectEitherSide, color, gap) + drawRings(random, projectEitherSide);
}

/** Two pages of one colour, which darken towards the gutter between them. */
export function drawFlatBook(random: SeededRandom, project: Projection, color: string): string {
  const projectEitherSide = mirrorRandomly(random, project);
  const reach = random.getNumber(0.02, 0.1);
  const fill = `opacity="${random.getNumber(0.015, 0.06)}"`;
  const shades = Array.from({ length: GUTTER_SHADE_COUNT }, (_, index) => {
    const x = -0.003 - reach * (index / GUTTER_SHADE_COUNT) ** 2;
    return drawPageRect(projectEitherSide, { x, y: 0, width: -2 * x, height: 1 }, fill);
  });
  return drawSpread(random, projectEitherSide, color, 0) + shades.join('');
}

/** A ruled sheet with a margin line and a column of marks, both of which resemble a binding. */
export function drawChecklist(random: SeededRandom, project: Projection, color: string): string {
  const spacing = random.getNumber(0.025, 0.05);
  const marginX = random.getNumber(0.12, 0.25);
  const ruleFill = `fill="#246" opacity="${random.getNumber(0.15, 0.7)}"`;
  const shapes = [drawPageRect(project, UNIT_RECT, `fill="${color}"`)];
  for (let y = random.getNumber(0.04, 0.1); y < 0.94; y += spacing) {
    const mark = { x: marginX - 0.06, y, width: 0.035, height: 0.45 * spacing };
    const words = { ...mark, x: marginX + 0.03, width: random.getNumber(0.1, 0.65) };
    shapes.push(
      drawPageRect(project, { x: 0, y: y + 0.7 * spacing, width: 1, height: 0.0015 }, ruleFill),
      drawPageRect(project, mark, 'fill="#222"'),
      drawPageRect(project, { ...words, height: 0.3 * spacing }, 'fill="#222" opacity="0.6"'),
    );
  }
  shapes.push(drawPageRect(project, { x: marginX, y: 0, width: 0.003, height: 1 }, 'fill="#c44"'));
  return shapes.join('');
}

function mirrorRandomly(random: SeededRandom, project: Projection): Projection {
  return random.getBoolean(0.5) ? project : ({ x, y }) => project({ x: 1 - x, y });
}

function drawSpread(random: SeededRandom, project: Projection, color: string, gap: number): string {
  const overhang = random.getNumber(0, 0.04);
  const cover = { x: -1, y: -overhang, width: 2 + overhang, height: 1 + 2 * overhang };
  const projectFacing: Projection = ({ x, y }) => project({ x: -gap - x, y });
  return [
    drawPageRect(project, cover, `fill="${random.getColor([0, 60], [8, 60])}"`),
    drawPage(random, projectFacing, color),
    drawPage(random, project, color),
  ].join('');
}

function drawRings(random: SeededRandom, project: Projection): string {
  const count = Math.round(random.getNumber(18, 50));
  const reach = random.getNumber(0.02, 0.045);
  const height = random.getNumber(0.15, 0.45) / count;
  const fill = `fill="${random.getColor([0, 20], [5, 60])}"`;
  return Array.from({ length: count }, (_, index) => {
    const y = 0.015 + (0.97 * (index + 0.3)) / count;
    const hole = { y: y - 0.1 / count, width: 0.014, height: height + 0.2 / count };
    return [
      drawPageRect(project, { ...hole, x: reach - hole.width }, 'fill="#333"'),
      drawPageRect(project, { ...hole, x: -reach }, 'fill="#333"'),
      drawPageRect(project, { x: -reach, y, width: 2 * reach, height }, fill),
    ].join('');
  }).join('');
}

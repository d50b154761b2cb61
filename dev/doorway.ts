import { seededChance } from './town/chance';

const DOORWAY_SIZE = { width: 1200, height: 1600 };

type Between = (min: number, max: number) => number;

const rect = (
  x: number,
  y: number,
  width: number,
  height: number,
  fill: string,
) =>
  `<rect x="${x}" y="${y}" width="${width}" height="${height}" fill="${fill}"/>`;

const repeat = (times: number, draw: (index: number) => string) =>
  Array.from({ length: times }, (_, index) => draw(index)).join('');

const paint = (between: Between, lightness: number) =>
  `hsl(${between(0, 359)},${between(18, 48)}%,${lightness}%)`;

function door(between: Between): string {
  const [rows, columns] = [between(2, 4), between(1, 2)];
  const [width, height] = [380 / columns, 820 / rows];
  return [
    rect(-240, -900, 480, 900, paint(between, between(25, 85))),
    rect(-205, -865, 410, 865, paint(between, between(16, 42))),
    repeat(rows * columns, panel =>
      rect(
        -170 + (panel % columns) * width,
        -825 + Math.floor(panel / columns) * height,
        width - 40,
        height - 40,
        '#00000038',
      ),
    ),
    '<circle cx="186" cy="-420" r="14" fill="#d9b44a"/>',
    repeat(2, step =>
      rect(
        -290 - step * 50,
        step * 55,
        580 + step * 100,
        52,
        step ? '#8d8880' : '#a8a39a',
      ),
    ),
    rect(-85, -1010, 170, 80, '#f3efe4'),
    `<text y="-952" font-size="52" text-anchor="middle" fill="#222">${between(1, 999)}</text>`,
  ].join('');
}

function grilledWindow(between: Between, side: number): string {
  const [width, height] = [between(200, 380), between(260, 480)];
  const [x, y] = [side * between(520, 760) - width / 2, -between(720, 1050)];
  return (
    rect(x - 18, y - 18, width + 36, height + 36, '#ece7dc') +
    rect(x, y, width, height, '#1f2c35') +
    repeat(4, bar => rect(x + ((bar + 1) * width) / 5, y, 7, height, '#ece7dc'))
  );
}

function plant(between: Between, side: number): string {
  const x = side * between(420, 700);
  const leaf = () =>
    `<circle cx="${x + between(-70, 70)}" cy="${-between(90, 300)}" r="${between(40, 85)}" fill="hsl(${between(95, 140)},40%,${between(20, 38)}%)"/>`;
  return repeat(between(4, 9), leaf) + rect(x - 55, -50, 110, 120, '#a4553a');
}

/** An SVG of a doorway. Each seed gives another house, seen from another place in other light. */
export function drawDoorway(seed: number): string {
  const between = seededChance(seed).whole;
  const { width, height } = DOORWAY_SIZE;
  const view = `translate(${between(280, 920)} ${between(950, 1400)}) rotate(${between(-6, 6)}) scale(${between(55, 115) / 100})`;
  const shade = () =>
    `<ellipse cx="${between(0, width)}" cy="${between(0, height)}" rx="${between(200, 600)}" ry="${between(200, 600)}" fill="url(#shade)"/>`;

  return `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" font-family="sans-serif">
    <radialGradient id="shade"><stop stop-opacity="0.35"/><stop offset="1" stop-opacity="0"/></radialGradient>
    <g transform="${view}">
      ${rect(-3000, -3000, 6000, 3000, paint(between, between(55, 85)))}
      ${rect(-3000, -between(1080, 1500), 6000, between(40, 160), paint(between, between(25, 60)))}
      ${rect(-3000, 0, 6000, 3000, `hsl(35,8%,${between(28, 55)}%)`)}
      ${[-1, 1].map(side => grilledWindow(between, side) + plant(between, side)).join('')}
      ${door(between)}
    </g>
    ${repeat(5, shade)}
  </svg>`;
}

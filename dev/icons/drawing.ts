export interface Shape {
  fill: string;
  path: string;
}

const circle = (x: number, y: number, radius: number) =>
  `M${x - radius},${y} a${radius},${radius} 0 1 0 ${2 * radius},0 a${radius},${radius} 0 1 0 ${-2 * radius},0 Z`;
const wheel = (x: number) => `${circle(x, 66, 5.5)} ${circle(x, 66, 2.25)}`;

const BODY =
  'M32,40 H61 a5,5 0 0 1 4.2,2.3 L71,51.5 L77.2,53.6 a4,4 0 0 1 2.8,3.8 V64 a2,2 0 0 1 -2,2 ' +
  'H75 a7,7 0 0 0 -14,0 H47 a7,7 0 0 0 -14,0 H30 a2,2 0 0 1 -2,-2 V44 a4,4 0 0 1 4,-4 Z';
const WINDOW = 'M56,43.5 H61.7 L66.8,51.5 H56 Z';

/** Everything is drawn on Android's adaptive icon grid, of which a launcher shows the middle 72. */
export const GRID = 108;

export const silhouette: Shape[] = [
  {fill: '#FFFFFF', path: [BODY, WINDOW, wheel(40), wheel(68)].join(' ')},
];

export const van: Shape[] = [
  {fill: '#FFC53D', path: circle(69, 44, 10)},
  ...silhouette,
  {fill: '#0B5563', path: WINDOW},
  {fill: '#FFC53D', path: 'M28,51.5 H52 V55 H28 Z'},
];

export const square: Shape = {fill: '#0B5563', path: `M0,0 H${GRID} V${GRID} H0 Z`};
export const disc: Shape = {fill: '#0B5563', path: circle(GRID / 2, GRID / 2, 35)};

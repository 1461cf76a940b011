import {
  bend,
  type Cubic,
  enclose,
  mirror,
  type Point,
  sample,
  taper,
  turnClockwise,
} from './curves';

// The right half of a straight leaf, whose stalk meets the blade at the origin and whose tip is at 1.

// prettier-ignore
const OUTLINE: Cubic[] = [
  [[0, 0.03], [0.03, -0.08], [0.12, -0.175], [0.245, -0.205]],
  [[0.245, -0.205], [0.29, -0.06], [0.315, 0.12], [0.313, 0.3]],
  [[0.313, 0.3], [0.31, 0.62], [0.185, 0.87], [0, 1]],
  [[0, 1], [0, 0.7], [0, 0.3], [0, 0.03]],
];
// prettier-ignore
const SIDE_VEINS: Cubic[] = [
  [[0, 0.12], [0.075, 0.21], [0.19, 0.24], [0.245, 0.4]],
  [[0, 0.33], [0.06, 0.41], [0.155, 0.45], [0.197, 0.595]],
  [[0, 0.54], [0.04, 0.605], [0.098, 0.645], [0.12, 0.755]],
];
const STALK_END = -0.35;
const STALK_WIDTH = 0.054;
const VEIN_WIDTH = 0.029;
const CURL_RADIUS = 2.8;
const LEAN_DEGREES = 30;

export interface LeafStyle {
  /** The halves of the blade either side of the midrib. */
  lit: string;
  shaded: string;
  /** Without a color the veins are cut out of the blade, for icons that the system tints. */
  veins?: string;
  /** Thickens the stalk and veins, for icons shown very small. */
  weight?: number;
}

/** Curls and leans a shape, and flips it into SVG's downward y. */
function pose(shape: Point[]) {
  return shape.map((point): Point => {
    const [x, y] = turnClockwise(bend(point, CURL_RADIUS), LEAN_DEGREES);
    return [x, -y];
  });
}

function fill(color: string, ...shapes: Point[][]) {
  return shapes.map((shape) => `<path fill="${color}" d="M${pose(shape).join(' ')}Z"/>`).join('');
}

function midline(from: number, to: number, width: number) {
  const at = (share: number): Point => [0, from + (to - from) * share];
  return taper([at(0), at(1 / 3), at(2 / 3), at(1)], width);
}

/** A square SVG of the leaf, which fits a centered circle `share` of its side across. */
export function drawLeaf(style: LeafStyle, size: number, share: number) {
  const { lit, shaded, veins, weight = 1 } = style;
  const right = OUTLINE.flatMap(sample);
  const left = mirror(right);
  const stalk = midline(STALK_END, 0.9, STALK_WIDTH * weight);
  const sideVeins = SIDE_VEINS.flatMap((curve, index) => {
    const vein = taper(curve, VEIN_WIDTH * weight * 0.88 ** index);
    return [vein, mirror(vein)];
  });

  // Two shapes that only touch let a hairline of the ground through.
  const seam = midline(0.04, 0.995, 0.02);
  const blade = fill(lit, seam, left) + fill(shaded, right);
  // A cut midrib narrows at both ends, or it would part the blade from its stalk.
  const cutMidrib = [-0.02, 0.9].map((end) => midline(0.2, end, STALK_WIDTH * weight * 0.75));
  const leaf = veins
    ? blade + fill(veins, stalk, ...sideVeins)
    : `<mask id="veins"><circle r="2" fill="white"/>${fill('black', ...cutMidrib, ...sideVeins)}</mask>
       <g mask="url(#veins)">${fill(lit, stalk)}${blade}</g>`;

  const { center, radius } = enclose(pose([...left, ...right, ...stalk]));
  const side = (2 * radius) / share;
  const viewBox = [center[0] - side / 2, center[1] - side / 2, side, side].join(' ');
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="${viewBox}">${leaf}</svg>`;
}

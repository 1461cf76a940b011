// Scalar helpers and points. Angles are in degrees, clockwise from the right.

export type Point = readonly [x: number, y: number];
export type Vector = readonly [x: number, y: number, z: number];

export const { PI, abs, min, max, sqrt, sin, cos, atan2, exp, floor } = Math;

export const TAU = 2 * PI;
export const clamp = (x: number, lo = 0, hi = 1) => (x < lo ? lo : x > hi ? hi : x);
export const lerp = (a: number, b: number, t: number) => a + (b - a) * t;
export const hypot = (x: number, y: number, z = 0) => sqrt(x * x + y * y + z * z);
export const bell = (x: number, width: number) => exp((-x * x) / (width * width));

/** Eases from 0 at `from` to 1 at `to`; either may be the larger. */
export function smoothstep(from: number, to: number, x: number) {
  const t = clamp((x - from) / (to - from));
  return t * t * (3 - 2 * t);
}

/** Quarter-circle shoulder: 0 at an edge, 1 once `depth` reaches `width`. */
export function shoulder(depth: number, width: number) {
  const t = 1 - clamp(depth / width);
  return sqrt(1 - t * t);
}

export function smoothMin(a: number, b: number, blend: number) {
  const overlap = max(blend - abs(a - b), 0) / blend;
  return min(a, b) - (overlap * overlap * blend) / 4;
}

export const smoothMax = (a: number, b: number, blend: number) => -smoothMin(-a, -b, blend);
export const radians = (degrees: number) => (degrees * PI) / 180;

/** The point `distance` away from another in the direction `degrees`. */
export const polar = ([x, y]: Point, distance: number, degrees: number): Point => [
  x + distance * cos(radians(degrees)),
  y + distance * sin(radians(degrees)),
];

/** Gives picture points from offsets along and across a thing that lies at `at`, turned by `turn`. */
export function frame(at: Point, turn: number) {
  return (along: number, across: number): Point => polar(polar(at, along, turn), across, turn + 90);
}

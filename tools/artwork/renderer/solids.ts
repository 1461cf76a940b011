// Pieces of food as 3D distance fields, dropped onto whatever is already in the scene.
import {
  atan2,
  clamp,
  cos,
  floor,
  hypot,
  max,
  min,
  radians,
  sin,
  TAU,
  type Point,
  type Vector,
} from './math';
import { Scene } from './scene';
import { blankSurface, type Surface } from './surface';

export interface Piece {
  /** Half-sizes of a box that holds the whole piece; anything outside it is cut off. */
  half: Vector;
  /** Signed distance to the piece's surface. */
  shape: (x: number, y: number, z: number) => number;
  /** Fine relief, added to `shape` only when finding normals. */
  grain?: (x: number, y: number, z: number) => number;
  paint: (x: number, y: number, z: number, surface: Surface) => void;
}

export interface Pose {
  /** Spin in degrees; random when left out. */
  turn?: number;
  /** Largest random tilt: 0 lies flat, 1.5 may land on its side. */
  tumble?: number;
  /** Deliberate tilt of the top toward [x, y]; a length of about 3 turns the piece over. */
  lean?: Point;
  /** How much the piece tilts with the slope beneath it, from 0 to 1. */
  follow?: number;
  /** How far it is pressed into what it lands on. */
  sink?: number;
  /** Number of nearby poses to try. The lowest is kept, so pieces nest instead of intersecting. */
  settle?: number;
  /** Share of the underside that stays above the heap. */
  contact?: number;
  /** Height of the piece's middle, in place of letting it fall. */
  z?: number;
}

type Rotation = readonly [...Vector, ...Vector, ...Vector];

/** Rays divide by the matrix's last column, so it may hold no exact zero. */
const nonZero = (value: number) => value || 1e-9;

/** World-to-piece rotation: spin by `turn`, then lean the top toward (leanX, leanY). */
function rotation(turn: number, leanX: number, leanY: number): Rotation {
  const heading = atan2(leanY, leanX);
  const lean = hypot(leanX, leanY);
  const forward: Vector = [cos(heading) * cos(lean), sin(heading) * cos(lean), -sin(lean)];
  const side: Point = [-sin(heading), cos(heading)];
  const axis = (spin: number): Vector => [
    forward[0] * cos(spin) + side[0] * sin(spin),
    forward[1] * cos(spin) + side[1] * sin(spin),
    nonZero(forward[2] * cos(spin)),
  ];
  return [
    ...axis(radians(turn) - heading),
    ...axis(radians(turn + 90) - heading),
    cos(heading) * sin(lean),
    sin(heading) * sin(lean),
    nonZero(cos(lean)),
  ];
}

/** Height where a vertical ray (dir -1 down, +1 up) meets the piece, or NaN. */
function march(piece: Piece, matrix: Rotation, u: number, v: number, dir: number, lowest: number) {
  const x = matrix[0] * u + matrix[1] * v;
  const y = matrix[3] * u + matrix[4] * v;
  const z = matrix[6] * u + matrix[7] * v;
  let lo = lowest;
  let hi = 1e4;
  for (let axis = 0; axis < 3; axis++) {
    const origin = axis === 0 ? x : axis === 1 ? y : z;
    const d = matrix[axis * 3 + 2]!;
    const a = (-piece.half[axis]! - origin) / d;
    const b = (piece.half[axis]! - origin) / d;
    lo = max(lo, min(a, b));
    hi = min(hi, max(a, b));
  }
  for (let t = dir < 0 ? hi : lo, i = 0; i < 48 && t >= lo && t <= hi; i++) {
    const d = piece.shape(x + matrix[2] * t, y + matrix[5] * t, z + matrix[8] * t);
    if (d < 0.1) return t + dir * d;
    t += dir * max(d * 0.9, 0.12);
  }
  return NaN;
}

/** Downhill direction of the heap around a point. */
export function downhill(scene: Scene, x: number, y: number, r: number, limit = 0.6): Point {
  let gx = 0;
  let gy = 0;
  for (let i = 0; i < 20; i++) {
    const a = (i * TAU) / 20;
    const h = scene.heightAt(x + r * cos(a), y + r * sin(a));
    gx -= (h * cos(a)) / (10 * r);
    gy -= (h * sin(a)) / (10 * r);
  }
  return [clamp(gx, -limit, limit), clamp(gy, -limit, limit)];
}

function restingHeight(
  scene: Scene,
  piece: Piece,
  matrix: Rotation,
  x: number,
  y: number,
  reach: number,
  contact: number,
) {
  const gaps = [];
  for (let j = -6; j <= 6; j++)
    for (let i = -6; i <= 6; i++) {
      const u = (i * reach) / 6;
      const v = (j * reach) / 6;
      const under = march(piece, matrix, u, v, 1, -1e4);
      if (!Number.isNaN(under)) gaps.push(scene.heightAt(x + u, y + v) - under);
    }
  return gaps.sort((a, b) => a - b)[floor(gaps.length * contact)] ?? scene.heightAt(x, y);
}

function restingPlace(scene: Scene, piece: Piece, at: Point, pose: Pose) {
  const { turn = scene.random(0, 360), tumble = 0.3, lean = [0, 0], follow = 0.7 } = pose;
  const { sink = 0, settle = 1, contact = settle > 1 ? 0.995 : 0.7 } = pose;
  const width = max(...piece.half);
  const slide = settle > 1 ? width * 0.35 : 0;
  const attempts = Array.from({ length: settle }, () => {
    const x = at[0] + scene.random(-slide, slide);
    const y = at[1] + scene.random(-slide, slide);
    const [slopeX, slopeY] = downhill(scene, x, y, width * 0.7);
    const matrix = rotation(
      turn,
      slopeX * follow + lean[0] + scene.random(-tumble, tumble),
      slopeY * follow + lean[1] + scene.random(-tumble, tumble),
    );
    return {
      matrix,
      x,
      y,
      z: pose.z ?? restingHeight(scene, piece, matrix, x, y, width, contact) - sink,
    };
  });
  return attempts.reduce((lowest, attempt) => (attempt.z < lowest.z ? attempt : lowest));
}

/** Drops one piece: it leans with the slope, tumbles a little and comes to rest on what is there. */
export function drop(scene: Scene, piece: Piece, at: Point, pose: Pose) {
  const { matrix, x, y, z } = restingPlace(scene, piece, at, pose);
  const surface = blankSurface();
  const nudge = 0.3;
  const { shape, grain } = piece;
  const field: Piece['shape'] = grain ? (a, b, c) => shape(a, b, c) + grain(a, b, c) : shape;
  scene.each(x, y, hypot(...piece.half), (pixel, u, v) => {
    const t = march(piece, matrix, u, v, -1, scene.height[pixel]! - z);
    if (Number.isNaN(t)) return;
    const a = matrix[0] * u + matrix[1] * v + matrix[2] * t;
    const b = matrix[3] * u + matrix[4] * v + matrix[5] * t;
    const c = matrix[6] * u + matrix[7] * v + matrix[8] * t;
    const d = field(a, b, c);
    const da = field(a + nudge, b, c) - d;
    const db = field(a, b + nudge, c) - d;
    const dc = field(a, b, c + nudge) - d;
    piece.paint(a, b, c, surface);
    scene.height[pixel] = z + t;
    scene.write(pixel, surface);
    scene.setNormal(
      pixel,
      matrix[0] * da + matrix[3] * db + matrix[6] * dc,
      matrix[1] * da + matrix[4] * db + matrix[7] * dc,
      max(0, matrix[2] * da + matrix[5] * db + matrix[8] * dc),
    );
  });
}

// Areas of the picture that food fills or is scattered over.
import {
  abs,
  cos,
  hypot,
  max,
  min,
  polar,
  radians,
  sin,
  smoothMin,
  type Point,
} from '../renderer/math';
import { fractal2 } from '../renderer/noise';
import { box, ellipsoid } from '../renderer/shapes';

export interface Region {
  center: Point;
  /** Radius of a circle around `center` that holds the whole region. */
  reach: number;
  /** Distance inside the outline at a picture point; negative outside. */
  depth: (x: number, y: number) => number;
}

/** A region from a depth function written in its own axes. */
export function outline(
  center: Point,
  reach: number,
  turn: number,
  depth: Region['depth'],
): Region {
  const cosTurn = cos(radians(turn));
  const sinTurn = sin(radians(turn));
  return {
    center,
    reach,
    depth(x, y) {
      const dx = x - center[0];
      const dy = y - center[1];
      return depth(dx * cosTurn + dy * sinTurn, dy * cosTurn - dx * sinTurn);
    },
  };
}

export function disc(center: Point, radius: number): Region {
  return outline(center, radius, 0, (x, y) => radius - hypot(x, y));
}

export function oval(center: Point, [halfLength, halfWidth]: Point, turn = 0): Region {
  return outline(
    center,
    max(halfLength, halfWidth),
    turn,
    (x, y) => -ellipsoid(x, y, 0.1, halfLength, halfWidth, min(halfLength, halfWidth)),
  );
}

export function rectangle(
  center: Point,
  [halfLength, halfWidth]: Point,
  turn = 0,
  corner = 20,
): Region {
  return outline(
    center,
    hypot(halfLength, halfWidth),
    turn,
    (x, y) => -box(x, y, 0, halfLength, halfWidth, 1e4, corner),
  );
}

/** A slice of a disc with its tip at `tip`, clockwise between two angles at most 180° apart. */
export function sector(tip: Point, radius: number, from: number, to: number): Region {
  const middle = (from + to) / 2;
  const spread = radians(to - from) / 2;
  return outline(polar(tip, radius / 2, middle), radius * 1.12, middle, (x, y) => {
    const along = x + radius / 2;
    return smoothMin(radius - hypot(along, y), along * sin(spread) - abs(y) * cos(spread), 14);
  });
}

/** Shrinks a region, or grows it when `margin` is negative. */
export function inset(region: Region, margin: number): Region {
  return {
    center: region.center,
    reach: region.reach - margin,
    depth: (x, y) => region.depth(x, y) - margin,
  };
}

/** Lets the outline wander by up to `amount`, in bays about `size` across. */
export function ragged(region: Region, amount: number, size = 70): Region {
  return {
    center: region.center,
    reach: region.reach + amount,
    depth: (x, y) => region.depth(x, y) + amount * fractal2(x, y, size, region.reach),
  };
}

export function within(region: Region, bounds: Region): Region {
  return { ...region, depth: (x, y) => smoothMin(region.depth(x, y), bounds.depth(x, y), 40) };
}

export function without(region: Region, ...holes: Region[]): Region {
  return {
    ...region,
    depth: (x, y) =>
      holes.reduce((least, hole) => min(least, -hole.depth(x, y)), region.depth(x, y)),
  };
}

/** A coarse grid of the points inside a region. */
export function gridPoints({ center, reach, depth }: Region): Point[] {
  const points: Point[] = [];
  for (let row = -16; row <= 16; row++)
    for (let column = -16; column <= 16; column++)
      points.push([center[0] + (column * reach) / 16, center[1] + (row * reach) / 16]);
  return points.filter((point) => depth(...point) > 0);
}

export function greatestDepth(region: Region) {
  return max(1, ...gridPoints(region).map((point) => region.depth(...point)));
}

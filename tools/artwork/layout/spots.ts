import { hypot, min, polar, type Point } from '../renderer/math';
import type { Random } from '../renderer/random';
import type { Region } from './regions';

export interface Spacing {
  /** 1 clumps like a sprinkle; 12 or more packs evenly. */
  evenness?: number;
  /** 0.5 covers the region uniformly; toward 1 gathers in the middle. */
  focus?: number;
}

const MOST_MISSES = 10_000;

function randomSpot(random: Random, region: Region, focus: number): Point {
  for (let miss = 0; miss < MOST_MISSES; miss++) {
    const point = polar(region.center, region.reach * random() ** focus, random(0, 360));
    if (region.depth(...point) >= 0) return point;
  }
  throw new Error(`The region around ${region.center.join(', ')} has no room for food.`);
}

/** Random points in a region. Each is the roomiest of `evenness` candidates. */
export function spots(
  random: Random,
  region: Region,
  count: number,
  { evenness = 1, focus = 0.5 }: Spacing = {},
) {
  const points: Point[] = [];
  const room = ([x, y]: Point) =>
    points.reduce((least, other) => min(least, hypot(x - other[0], y - other[1])), Infinity);
  while (points.length < count) {
    const candidates = Array.from({ length: evenness }, () => {
      const point = randomSpot(random, region, focus);
      return { point, room: evenness > 1 ? room(point) : 0 };
    });
    points.push(candidates.reduce((best, next) => (next.room > best.room ? next : best)).point);
  }
  return points;
}

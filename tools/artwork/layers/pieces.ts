// Ways to put down separate pieces of food.
import { together, type Layer } from '../dish';
import { headingAt, type Path } from '../layout/paths';
import { disc, greatestDepth, inset, type Region } from '../layout/regions';
import { spots, type Spacing } from '../layout/spots';
import { smoothHeights } from '../renderer/blur';
import { max, polar, type Point } from '../renderer/math';
import type { Random } from '../renderer/random';
import { Scene } from '../renderer/scene';
import { drop, type Piece, type Pose } from '../renderer/solids';
import { stain, type Color } from '../renderer/surface';
import { supportHeight } from './masses';

/** Food that lies over the heap instead of tumbling onto it: a leaf, an egg. */
export interface Draped {
  lay: (scene: Scene, at: Point, pose: Pose) => void;
}
/** Makes one piece, different each time. */
export type Food = (random: Random) => Piece | Draped;
export type Solid = (random: Random) => Piece;

function put(scene: Scene, food: Food, at: Point, pose: Pose) {
  const piece = food(scene.random);
  if ('lay' in piece) piece.lay(scene, at, pose);
  else drop(scene, piece, at, pose);
}

/** One piece at each point. */
export function place(food: Food, points: readonly Point[], pose: Pose = {}): Layer {
  return (scene) => points.forEach((at) => put(scene, food, at, pose));
}

export function scatter(
  food: Food,
  region: Region,
  count: number,
  options: Pose & Spacing = {},
): Layer {
  return (scene) => place(food, spots(scene.random, region, count, options), options)(scene);
}

/** A packed bottom tier with smaller tiers on top; `tiers` counts the pieces in each. */
export function heap(
  food: Food,
  region: Region,
  tiers: readonly [number, ...number[]],
  options: Pose & Spacing = {},
): Layer {
  const depth = greatestDepth(region);
  return together(
    ...tiers.map((count) =>
      scatter(food, inset(region, depth * (1 - (count / tiers[0]) ** 0.25)), count, {
        evenness: 14,
        settle: 14,
        sink: 3,
        ...options,
      }),
    ),
  );
}

interface FanOptions {
  /** How steeply each slice rides up on the one before. */
  tilt?: number;
  /** Spin of each slice, in degrees from the direction of the path. */
  turn?: number;
  /** Height of each slice's middle above what was there. */
  lift?: number;
}

/** A row of slices that overlap like shingles. */
export function fan(
  food: Food,
  path: Path,
  count: number,
  { tilt = 0.27, turn = 90, lift = 18 }: FanOptions = {},
): Layer {
  return (scene) => {
    // Heights are read before any slice lands, or the row would climb like a stair.
    const slices = Array.from({ length: count }, (_, index) => {
      const t = (index + scene.random(-0.08, 0.08)) / max(1, count - 1);
      const heading = headingAt(path, t);
      const at = polar(path(t), scene.random(-7, 7), heading + 90);
      return { at, heading, support: supportHeight(scene, disc(at, 50), 0.6) };
    });
    const z = max(...slices.map(({ support }) => support)) + lift;
    const towardWindow: Point = [-0.07, -0.06];
    for (const { at, heading } of slices)
      put(scene, food, at, {
        z,
        turn: heading + turn + scene.random(-3, 3),
        follow: 0,
        tumble: 0.03,
        lean: polar(towardWindow, tilt, heading),
      });
  };
}

/** Foods tossed together: each piece is one of them, picked in proportion to its share. */
export function mixture(...parts: (readonly [food: Food, share: number])[]): Food {
  const total = parts.reduce((sum, [, share]) => sum + share, 0);
  return (random) => {
    let ticket = random(0, total);
    for (const [food, share] of parts) {
      ticket -= share;
      if (ticket <= 0) return food(random);
    }
    throw new Error('A mixture needs at least one food.');
  };
}

/** The same solid food, larger or smaller. */
export function resized(solid: Solid, factor: number): Solid {
  return (random) => {
    const { half, shape, grain, paint } = solid(random);
    return {
      half: [half[0] * factor, half[1] * factor, half[2] * factor],
      shape: (x, y, z) => factor * shape(x / factor, y / factor, z / factor),
      grain: grain && ((x, y, z) => factor * grain(x / factor, y / factor, z / factor)),
      paint: (x, y, z, surface) => paint(x / factor, y / factor, z / factor, surface),
    };
  };
}

/** The same solid food, stained by what it was cooked in. */
export function tinted(solid: Solid, color: Color): Solid {
  return (random) => {
    const piece = solid(random);
    return {
      ...piece,
      paint(x, y, z, surface) {
        piece.paint(x, y, z, surface);
        stain(surface, color, 1);
      },
    };
  };
}

/** Lets a heap sink under its own weight: the bulk above `level` drops, the detail stays. */
export function slump(region: Region, level: number, amount: number): Layer {
  const [x, y] = region.center;
  return (scene) => {
    const bulk = smoothHeights(scene, 30);
    scene.each(x, y, region.reach, (pixel, dx, dy) => {
      if (scene.glow[pixel]! > 0.19 && region.depth(x + dx, y + dy) > 0)
        scene.height[pixel]! -= max(0, bulk[pixel]! - level) * amount;
    });
  };
}

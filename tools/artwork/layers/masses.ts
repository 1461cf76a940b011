// The large masses that other foods sit on or in.
import type { Layer } from '../dish';
import { greatestDepth, gridPoints, type Region } from '../layout/regions';
import { smoothHeights } from '../renderer/blur';
import { floor, min, shoulder } from '../renderer/math';
import { fractal2 } from '../renderer/noise';
import { Scene } from '../renderer/scene';
import { sheet } from '../renderer/sheets';
import type { Surface } from '../renderer/surface';

/**
 * Colors a mass at a picture point that is `depth` inside its outline.
 * It may also add to `surface.height` and set `surface.bump`.
 */
export type Paint = (x: number, y: number, surface: Surface, depth: number) => void;

interface Lumps {
  lumps?: number;
  lumpSize?: number;
}

function fillRegion(
  scene: Scene,
  paint: Paint,
  region: Region,
  { lumps = 3, lumpSize = 60 }: Lumps,
  heightAt: (depth: number, lump: number, pixel: number) => number,
) {
  const [centerX, centerY] = region.center;
  const seed = scene.random(0, 99);
  sheet(scene, region.center, region.reach + 1, (x, y, surface, _under, pixel) => {
    const depth = region.depth(centerX + x, centerY + y);
    if (depth < 0) return false;
    surface.height = heightAt(depth, lumps * fractal2(x, y, lumpSize, seed), pixel);
    paint(centerX + x, centerY + y, surface, depth);
    return true;
  });
}

const domeProfile = (depth: number, deepest: number) => 1 - (1 - min(1, depth / deepest)) ** 2;

/** The height that `share` of a region lies below. */
export function supportHeight(scene: Scene, region: Region, share: number) {
  const heights = gridPoints(region)
    .map(([x, y]) => scene.heightAt(x, y))
    .sort((a, b) => a - b);
  return heights[floor((heights.length - 1) * share)] ?? scene.heightAt(...region.center);
}

/** Fills a vessel to `level` above the table. It meets the wall wherever the wall rises through it. */
export function pool(
  paint: Paint,
  region: Region,
  { level, dome = 0, ...lumps }: Lumps & { level: number; dome?: number },
): Layer {
  const deepest = greatestDepth(region);
  return (scene) =>
    fillRegion(
      scene,
      paint,
      region,
      lumps,
      (depth, lump) => level + dome * domeProfile(depth, deepest) + lump,
    );
}

/** Something soft that follows what is beneath: a spread, a dollop, mash. */
export function mound(
  paint: Paint,
  region: Region,
  { thickness = 18, dome = 0, ...lumps }: Lumps & { thickness?: number; dome?: number } = {},
): Layer {
  const deepest = greatestDepth(region);
  return (scene) => {
    const beneath = smoothHeights(scene, 16);
    fillRegion(
      scene,
      paint,
      region,
      lumps,
      (depth, lump, pixel) =>
        beneath[pixel]! +
        shoulder(depth, 16) * (thickness + lump) +
        dome * domeProfile(depth, deepest),
    );
  };
}

interface SlabOptions extends Lumps {
  thickness: number;
  /** Radius of the top edge. */
  round?: number;
  /** Height of the underside, in place of resting on what is there. */
  base?: number;
}

/** Something firm and flat that rests on what is beneath: bread, a pancake, a tortilla. */
export function slab(
  paint: Paint,
  region: Region,
  { thickness, round = thickness / 2, base, lumps = 1, lumpSize }: SlabOptions,
): Layer {
  return (scene) => {
    const top = (base ?? supportHeight(scene, region, 0.9)) + thickness;
    fillRegion(
      scene,
      paint,
      region,
      { lumps, lumpSize },
      (depth, lump) => top - round * (1 - shoulder(depth, round)) + lump,
    );
  };
}

import type { Layer } from '../dish';
import type { Region } from '../layout/regions';
import { smoothHeights } from '../renderer/blur';
import { clamp, shoulder } from '../renderer/math';
import { noise2 } from '../renderer/noise';
import { sheet } from '../renderer/sheets';
import type { Paint } from './masses';

/** A thin liquid lying over food and vessel alike. Its paint starts from the color beneath. */
export function puddle(paint: Paint, region: Region): Layer {
  return (scene) => {
    const smooth = smoothHeights(scene, 3);
    sheet(scene, region.center, region.reach, (dx, dy, surface, under, pixel) => {
      const x = region.center[0] + dx;
      const y = region.center[1] + dy;
      const depth = region.depth(x, y);
      if (depth < 0) return false;
      scene.read(pixel, surface);
      paint(x, y, surface, depth);
      surface.height = under + 0.1 + shoulder(depth, 9) * (3.5 + noise2(x, y, 55));
      surface.bump = clamp(smooth[pixel]! - under, -2, 2);
      return true;
    });
  };
}

/** The smooth lobes that a liquid spreads into, reaching up to `amount` beyond a region. */
export function spilled(region: Region, amount: number): Region {
  return {
    center: region.center,
    reach: region.reach + amount,
    depth: (x, y) => region.depth(x, y) + amount * noise2(x, y, amount * 7, region.reach),
  };
}

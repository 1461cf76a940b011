import type { Layer } from '../dish';
import type { Path } from '../layout/paths';
import type { Region } from '../layout/regions';
import { smoothHeights } from '../renderer/blur';
import {
  clamp,
  floor,
  hypot,
  max,
  min,
  shoulder,
  smoothstep,
  type Point,
  type Vector,
} from '../renderer/math';
import { noise2 } from '../renderer/noise';
import { sheet } from '../renderer/sheets';
import type { Paint } from './masses';

/** Distance inside a poured line of [x, y, radius] beads, which lie about 1 apart. */
function insideBeads(beads: Vector[], x: number, y: number) {
  let deepest = -99;
  for (let index = 0; index < beads.length; index++) {
    const bead = beads[index]!;
    const depth = bead[2] - hypot(x - bead[0], y - bead[1]);
    if (depth > deepest) deepest = depth;
    if (depth < -12) index += floor(-depth / 2);
  }
  return deepest;
}

/** The area that a stream covers as it swells and thins along a path. */
function poured(path: Path, width: number, seed: number): Region {
  const strides = Array.from({ length: 200 }, (_, index) => {
    const [x0, y0] = path(index / 200);
    const [x1, y1] = path((index + 1) / 200);
    return hypot(x1 - x0, y1 - y0);
  });
  const count = Math.ceil(max(...strides) * 200);
  const beads = Array.from({ length: count + 1 }, (_, index): Vector => {
    const t = index / count;
    const taper = 0.3 + 0.7 * smoothstep(0, 0.06, min(t, 1 - t));
    const [x, y] = path(t);
    return [x, y, (width / 2) * taper * (1 + 0.45 * noise2(x, y, 90, seed))];
  });
  const middle = (axis: 0 | 1) => beads.reduce((sum, bead) => sum + bead[axis], 0) / beads.length;
  const center: Point = [middle(0), middle(1)];
  const reach = max(...beads.map(([x, y]) => hypot(x - center[0], y - center[1]))) + width + 8;
  return { center, reach, depth: (x, y) => insideBeads(beads, x, y) };
}

/** A thin stream of sauce. It spreads in hollows and narrows over ridges. */
export function drizzle(paint: Paint, path: Path, width = 12): Layer {
  return (scene) => {
    const stream = poured(path, width, scene.random(0, 99));
    const smooth = smoothHeights(scene, 7);
    sheet(scene, stream.center, stream.reach, (dx, dy, surface, under, pixel) => {
      const x = stream.center[0] + dx;
      const y = stream.center[1] + dy;
      const depth =
        stream.depth(x, y) + 0.7 * clamp(smooth[pixel]! - under, -1, 3) + noise2(x, y, 40);
      if (depth < 0) return false;
      const top = smooth[pixel]! + width * 0.25 * shoulder(depth, width * 0.6);
      scene.read(pixel, surface);
      paint(x, y, surface, depth);
      surface.height = max(top, under + 0.5);
      surface.bump = top - surface.height;
      return true;
    });
  };
}

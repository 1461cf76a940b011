// Oil that floats on a soup or a dip.
import { hypot, lerp, smoothstep } from '../renderer/math';
import { noise2 } from '../renderer/noise';
import { sheet } from '../renderer/sheets';
import { mix, type Color } from '../renderer/surface';
import type { Paint } from './masses';
import type { Food } from './pieces';

/** Thin enough at its edge to show what it lies on. */
export function floatingOil(thin: Color, deep: Color): Paint {
  return (x, y, surface, depth) => {
    mix(surface, thin, 0.85 * smoothstep(0, 2.5, depth));
    mix(surface, deep, smoothstep(1, 9, depth) * (0.8 + 0.25 * noise2(x, y, 4)));
    surface.gloss = 1;
    surface.rough = 0.06;
  };
}

/** One round bead between two widths, most of them near the smaller. */
export function droplet(paint: Paint, smallest: number, largest: number): Food {
  return (random) => ({
    lay(scene, at) {
      const radius = lerp(smallest, largest, random() ** 3) / 2;
      const seed = random(0, 99);
      sheet(scene, at, radius * 1.3, (x, y, surface, under, pixel) => {
        const depth = radius * (1 + 0.14 * noise2(x, y, radius * 2.4, seed)) - hypot(x, y);
        if (depth < 0) return false;
        scene.read(pixel, surface);
        paint(x, y, surface, depth);
        surface.height = under + 0.3;
        surface.bump = radius * 0.22 * (1 - (1 - depth / radius) ** 2);
        return true;
      });
    },
  });
}

import type { Layer } from '../dish';
import type { Region } from '../layout/regions';
import { bell, smoothstep } from '../renderer/math';
import { fractal2, noise2 } from '../renderer/noise';
import { wash } from '../renderer/sheets';
import { stain, type Color } from '../renderer/surface';

/** Oil and juice baked onto a pan in patches and spatters. A spotless pan looks unused. */
export function bakedJuices(color: Color, { center, reach, depth }: Region): Layer {
  return (scene) =>
    wash(scene, center, reach, (x, y, surface) => {
      const inside = smoothstep(0, 60, depth(center[0] + x, center[1] + y));
      const patch = inside * (0.55 + 0.7 * fractal2(x, y, 110, 3));
      const spatter = inside * smoothstep(0.6, 0.85, noise2(x, y, 9));
      stain(
        surface,
        color,
        0.85 * smoothstep(0.15, 0.8, patch) + 0.3 * bell(patch - 0.3, 0.05) + 0.5 * spatter,
      );
    });
}

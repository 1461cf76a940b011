// Color added to what is already there.
import type { Layer } from '../dish';
import type { Region } from '../layout/regions';
import { smoothHeights } from '../renderer/blur';
import { clamp, smoothstep, type Point } from '../renderer/math';
import { fractal2, noise2 } from '../renderer/noise';
import { wash } from '../renderer/sheets';
import { blankSurface, mix, stain, type Color } from '../renderer/surface';

/** Ground spice, thickest in the middle. */
export function dust(color: Color, at: Point, reach: number, amount = 0.8): Layer {
  return (scene) =>
    wash(scene, at, reach, (x, y, surface, fade) => {
      const density = fade * (0.65 + 0.6 * fractal2(x, y, 40, reach));
      const cover =
        amount *
        (0.4 * density +
          0.6 * smoothstep(0.95, 1.5, density * 1.1 + 0.3 + 0.55 * noise2(x, y, 2.6)));
      stain(surface, 0xecbc78, cover * 1.4);
      mix(surface, color, cover * 0.8);
      surface.gloss *= 1 - clamp(cover);
    });
}

/** Juice seeping out from under fruit. */
export function bleed(color: Color, at: Point, reach: number): Layer {
  return (scene) =>
    wash(scene, at, reach, (x, y, surface, fade) =>
      stain(
        surface,
        color,
        smoothstep(0.15, 0.9, fade + 0.35 * fractal2(x, y, 50) * smoothstep(0, 0.2, fade)),
      ),
    );
}

/** The oven's work: ridges and peaks turn gold and then brown, in patches. */
export function brown(region: Region, amount = 0.7): Layer {
  const [x, y] = region.center;
  return (scene) => {
    const smooth = smoothHeights(scene, 9);
    const surface = blankSurface();
    scene.each(x, y, region.reach, (pixel, dx, dy) => {
      const cover = smoothstep(0, 12, region.depth(x + dx, y + dy));
      if (cover === 0 || scene.glow[pixel]! < 0.25) return;
      scene.read(pixel, surface);
      const heat =
        cover *
        amount *
        (0.3 +
          0.7 * smoothstep(-0.5, 3.5, surface.height - smooth[pixel]!) +
          0.5 * fractal2(x + dx, y + dy, 90));
      stain(surface, 0xf4c474, smoothstep(0.1, 0.6, heat));
      mix(surface, 0x8a4414, 0.85 * smoothstep(0.5, 1.15, heat));
      scene.write(pixel, surface);
    });
  };
}

import type { Food } from '../layers/pieces';
import { abs, bell, hypot, lerp, max, min, sin, smoothstep, sqrt } from '../renderer/math';
import { noise2 } from '../renderer/noise';
import { sheet } from '../renderer/sheets';
import { material, mix } from '../renderer/surface';

/** Greens cooked down to a wet, crumpled rag that follows the sauce and dips under it. */
export const wiltedSpinach: Food = (random) => ({
  lay(scene, at, { turn = random(0, 360) }) {
    const size = random(26, 56);
    const seed = random(0, 99);
    const bend = random(-0.4, 0.4);
    const width = random(0.42, 0.66);
    const level = scene.heightAt(...at);
    sheet(
      scene,
      at,
      size * 1.5,
      (x, y, surface, under, pixel) => {
        const u = x / size;
        const v = y / size + bend * (u * u - 0.3) + 0.05 * noise2(x, y, 46, seed);
        const blade = width * (1 - hypot(u, v / width)) + 0.14 * noise2(u, v, 0.75, seed);
        const d = max(blade, min(0.075 - abs(v), u + 1.4, -u));
        if (d < 0 || scene.glow[pixel]! < 0.2) return false;
        const crease = abs(noise2(u * 0.55, v, 0.5, seed));
        const risen =
          smoothstep(0, 0.05, d) * smoothstep(-0.85, -0.45, noise2(x, y, size, seed + 4));
        const vein = max(bell(v, 0.04), 0.45 * bell(sin((u - abs(v) * 1.2) * 7), 0.2));
        const top = lerp(under, level, 0.6 * risen) + risen * (5 - 3.6 * crease);
        material(surface, 0x243c14, 0.55, 0.13, 0.4);
        mix(surface, 0x507022, 0.7 - crease);
        mix(surface, 0x8ca044, 0.6 * vein);
        mix(surface, 0x84701a, 0.8 * (1 - risen));
        surface.height = max(top, under + 0.01);
        surface.bump = top - surface.height;
        surface.alpha = 0.985 * sqrt(risen);
        return true;
      },
      turn,
    );
  },
});

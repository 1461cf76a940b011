import { smoothstep } from '../renderer/math';
import { fractal3, noise3 } from '../renderer/noise';
import type { Random } from '../renderer/random';
import { material, mix, stain, type Color, type Surface } from '../renderer/surface';

/** What a food looks like, however it is cut. */
export interface Flesh {
  /** Each piece falls somewhere between these two. */
  colors: readonly [Color, Color];
  skin?: Color;
  /** 0 is raw, 1 is well browned. */
  roast?: number;
  gloss?: number;
  glow?: number;
}

/** Paints one piece. `onSkin` and `onEdge` run from 0 to 1; edges brown first. */
export function fleshPainter(
  { colors, skin, roast = 0, gloss = 0.6, glow = 0.6 }: Flesh,
  random: Random,
) {
  const seed = random(0, 99);
  const tone = random();
  const sear = roast * random(0.8, 1.15);
  return (x: number, y: number, z: number, surface: Surface, onSkin = 0, onEdge = 0) => {
    material(surface, colors[0], gloss, 0.17, glow);
    mix(surface, colors[1], tone + 0.4 * noise3(x, y, z, 20, seed));
    if (skin !== undefined) mix(surface, skin, onSkin);
    if (sear === 0) return;
    const heat = sear * (0.6 + 0.6 * onEdge + 0.8 * fractal3(x, y, z, 40, seed));
    stain(surface, 0xdcb070, smoothstep(0.2, 0.9, heat));
    mix(surface, 0x4e220c, 0.9 * smoothstep(0.55, 1.15, heat));
  };
}

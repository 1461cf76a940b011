import { coin } from '../cuts/coin';
import type { Layer, Vessel } from '../dish';
import { sauce } from '../layers/sauces';
import type { Region } from '../layout/regions';
import { clamp, lerp, smoothstep } from '../renderer/math';
import { fractal2, noise3 } from '../renderer/noise';
import { sheet } from '../renderer/sheets';
import { material, mix, type Surface } from '../renderer/surface';
import { FLOOR } from '../vessels/floor';

export const frittataEgg = sauce(0xfadc70, 0xf4c040, { edge: 0xd08c2c, gloss: 0.35, texture: 0.5 });

export const potatoSlice = coin(
  { colors: [0xfce494, 0xf6d070], skin: 0xd09c48, roast: 0.55, gloss: 0.45 },
  116,
  12,
  1.2,
);

/** Egg cut through, in strata of potato and spinach that run along the cut. */
function cutFace(x: number, y: number, surface: Surface, down: number) {
  material(surface, 0xfae490, 0.25, 0.4, 0.8);
  mix(surface, 0xfcf2c8, smoothstep(0, 0.2, noise3(x, y, down * 120, 90)));
  mix(surface, 0x34501a, smoothstep(0.45, 0.6, noise3(x, y, down * 60, 44, 3)));
}

/** Takes `gap` out of a frittata down to the pan, and leaves a face `slant` wide on what remains. */
export function cutOut(gap: Region, pan: Vessel, slant: number): Layer {
  return (scene) => {
    const [centerX, centerY] = gap.center;
    sheet(scene, gap.center, gap.reach, (dx, dy, surface, under, pixel) => {
      const down = (gap.depth(centerX + dx, centerY + dy) + 1.5 * fractal2(dx, dy, 30)) / slant;
      if (down < 0 || scene.glow[pixel]! < 0.2) return false;
      cutFace(dx, dy, surface, down);
      surface.height = scene.height[pixel] = lerp(under, FLOOR - 1, clamp(down));
      return true;
    });
    pan.draw(scene);
  };
}

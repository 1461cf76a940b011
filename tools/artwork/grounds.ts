import type { Layer } from './dish';
import { smoothstep } from './renderer/math';
import { fractal2, noise2 } from './renderer/noise';
import { PICTURE_SIZE } from './renderer/scene';
import { sheet } from './renderer/sheets';
import { material, shade, type Color } from './renderer/surface';

/** Mid-tones, so that a picture keeps its edge on both the light and the dark page. */
const GROUNDS = {
  sage: 0x9dbc92,
  sky: 0x92b4bd,
  lilac: 0xa991b6,
  terracotta: 0xce8751,
  mustard: 0xc8a128,
  oat: 0xe0d2b6,
  blush: 0xdfa59a,
  teal: 0x4f8c88,
  denim: 0x6682a6,
  olive: 0x8b9150,
  berry: 0xa85a6a,
  butter: 0xe8cd7e,
} satisfies Record<string, Color>;

export type GroundName = keyof typeof GROUNDS;

/** A table of troweled plaster. */
export function ground(name: GroundName): Layer {
  const color = GROUNDS[name];
  const middle = PICTURE_SIZE / 2;
  return (scene) =>
    sheet(scene, [middle, middle], middle + 2, (x, y, surface) => {
      const trowel = fractal2(x + 50 * noise2(x, y, 240, 3), y * 1.5, 230);
      material(surface, color, 0.05, 0.8, 0);
      shade(surface, 1 + 0.06 * trowel + 0.03 * fractal2(x, y, 22, 2));
      surface.height = 0;
      surface.bump = 0.9 * trowel + 0.22 * fractal2(x, y, 19, 6) * smoothstep(-1, 0.7, trowel);
      return true;
    });
}

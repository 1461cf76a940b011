import { fleshPainter } from '../cuts/flesh';
import type { Solid } from '../layers/pieces';
import { abs, bell, cos, sin, smoothstep } from '../renderer/math';
import { noise3 } from '../renderer/noise';
import { box } from '../renderer/shapes';
import { mix } from '../renderer/surface';

/** A soft, fried cube. It keeps a broad band of purple skin, without which it could be meat. */
export const friedEggplant: Solid = (random) => {
  const a = random(28, 42);
  const b = random(26, 31);
  const c = random(22, 26);
  const roll = random(0.55, 0.95);
  const seed = random(0, 99);
  const paint = fleshPainter({ colors: [0xecb058, 0xdc8c38], roast: 0.6, gloss: 0.7 }, random);
  const across = (y: number, z: number) => y * cos(roll) - z * sin(roll);
  const outward = (x: number, y: number, z: number) =>
    y * sin(roll) + z * cos(roll) + (x * x) / 260;
  return {
    half: [a + 5, 44, 44],
    shape: (x, y, z) =>
      0.8 * (box(x, across(y, z), outward(x, y, z), a, b, c, 10) + 2.8 * noise3(x, y, z, 36, seed)),
    grain: (x, y, z) => 0.5 * noise3(x * 0.7, y, z, 11, seed),
    paint(x, y, z, surface) {
      const onSkin = smoothstep(c - 7, c - 3, outward(x, y, z) + 2.8 * noise3(x, y, z, 36, seed));
      paint(x, y, z, surface, 0, bell(a - abs(x), 9));
      mix(surface, 0x8c5a24, 0.6 * smoothstep(0.6, 0.8, noise3(x, y, z, 7, seed)));
      mix(surface, 0x2a1418, onSkin);
      mix(surface, 0x582830, onSkin * (0.4 + 0.5 * noise3(x * 0.4, y, z, 26, seed)));
    },
  };
};

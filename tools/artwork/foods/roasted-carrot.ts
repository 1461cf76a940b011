import type { Solid } from '../layers/pieces';
import { abs, bell, clamp, hypot, lerp, smoothMax, smoothstep } from '../renderer/math';
import { fractal2, noise2, noise3 } from '../renderer/noise';
import { material, mix } from '../renderer/surface';

/** Half a carrot, split along its length, with its tip toward `turn`. Most lie cut side up. */
export const roastedCarrot: Solid = (random) => {
  const a = random(205, 245);
  const crown = random(35, 42);
  const sag = random(-26, 26);
  const seed = random(0, 99);
  const cutSide = random() < 0.8 ? 1 : -1;
  const across = (x: number, y: number) => y + sag * ((x / a) ** 2 - 0.5);
  const girth = (x: number) =>
    lerp(crown, 9, clamp((x + a) / (2 * a)) ** 1.6) + 1.3 * noise2(x, 0, 46, seed);
  const wrinkle = (x: number, y: number) => smoothstep(0.3, 0.9, noise2(x, y * 0.15, 8, seed));
  return {
    half: [a + 2, crown + 18, crown + 2],
    shape: (x, y, z) =>
      0.85 *
      smoothMax(smoothMax(hypot(across(x, y), z) - girth(x), abs(x) - a, 16), z * cutSide - 5, 6),
    grain: (x, y, z) =>
      0.35 * noise3(x * 0.3, y, z, 9, seed) + (z * cutSide < 3 ? 0.4 * wrinkle(x, y) : 0),
    paint(x, y, z, surface) {
      const outward = abs(across(x, y)) / girth(x);
      const onCut = smoothstep(1, 4, z * cutSide);
      const heat =
        0.42 +
        0.55 * fractal2(x * 0.45, y, 36, seed) +
        0.14 * noise2(x, y * 0.4, 6, seed) +
        0.36 * (cutSide > 0 ? bell(outward - 0.88, 0.2) : bell(outward, 0.45)) +
        0.45 * smoothstep(a - 50, a, abs(x));
      material(surface, 0xea7416, 0.8, 0.14, 0.55);
      mix(
        surface,
        0xf8a436,
        onCut * (0.5 * smoothstep(0.5, 0.36, outward) + 0.35 * bell(outward - 0.44, 0.07)),
      );
      mix(surface, 0xb04a10, 0.5 * (1 - onCut) * wrinkle(x, y));
      mix(surface, 0xb44c0e, 0.8 * smoothstep(0.4, 0.8, heat));
      mix(surface, 0x4a1e0a, 0.9 * smoothstep(0.66, 1.1, heat));
    },
  };
};

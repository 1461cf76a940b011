import { fleshPainter } from '../cuts/flesh';
import type { Solid } from '../layers/pieces';
import { abs, bell, clamp, cos, hypot, min, smoothMax, smoothstep, TAU } from '../renderer/math';
import { material } from '../renderer/surface';

const PEA_SPACING = 29;

/** A plump pod. Half of them have split along the seam and show their peas. */
export const snapPea: Solid = (random) => {
  const a = random(82, 100);
  const sag = random(10, 20);
  const isOpen = random() < 0.5;
  const paint = fleshPainter(
    { colors: [0x5c9428, 0x7aac34], skin: 0xb8d47c, gloss: 0.8, glow: 0.5 },
    random,
  );
  const across = (x: number, y: number) => y + sag * ((x / a) ** 2 - 0.5);
  const pod = (x: number, y: number, z: number) =>
    smoothMax(hypot(across(x, y), z * 1.4) - 26 * (1 - abs(x / a) ** 3.5), abs(x) - a, 2);
  const peas = (x: number, y: number, z: number) =>
    hypot(x - PEA_SPACING * clamp(Math.round(x / PEA_SPACING), -2, 2), across(x, y), z - 2) -
    15.5 +
    abs(x) * 0.05;
  return {
    half: [a + 1, 38, 20],
    shape(x, y, z) {
      const whole = pod(x, y, z);
      if (!isOpen) return 0.7 * (whole - 0.8 * cos((x / PEA_SPACING) * TAU));
      return 0.7 * min(smoothMax(whole, z - 5 + 5 * smoothstep(-5, -12, whole), 2), peas(x, y, z));
    },
    paint(x, y, z, surface) {
      if (isOpen && peas(x, y, z) < 0.5) return material(surface, 0x9cc444, 0.7, 0.2, 0.6);
      paint(
        x,
        y,
        z,
        surface,
        isOpen ? 0.7 * smoothstep(3, 5, z) : 0.5 * bell(across(x, y) + 14, 2),
      );
    },
  };
};

import type { Paint } from '../layers/masses';
import { abs, cos, floor, radians, sin, smoothstep, TAU } from '../renderer/math';
import { fractal2, noise2 } from '../renderer/noise';
import { material, mix } from '../renderer/surface';

/** Mash raked with a fork in wavy strokes toward `turn`, then broiled until the ridges brown. */
export function rakedMash(turn: number): Paint {
  const strokeWidth = 108;
  const tines = 4;
  return (x, y, surface, depth) => {
    const along = x * cos(radians(turn)) + y * sin(radians(turn));
    const across =
      y * cos(radians(turn)) -
      x * sin(radians(turn)) +
      20 * noise2(x, y, 260, 2) +
      1.6 * fractal2(x, y, 22);
    const stroke = floor(across / strokeWidth);
    const offset = across / strokeWidth - stroke;
    const pressed =
      smoothstep(0.5, 0.4, abs(offset - 0.5)) *
      smoothstep(-0.95, -0.3, noise2(along, stroke * 300, 150)) *
      smoothstep(4, 26, depth);
    const ridge =
      pressed * cos((offset + 0.14 * noise2(along, stroke * 300, 170, 4)) * tines * TAU);
    const fluff = fractal2(x, y, 26, 3);
    surface.height += 5 * ridge + (3.2 - 2 * pressed) * fluff;
    surface.bump = 0.22 * noise2(x, y, 6);
    const heat =
      smoothstep(-14, 30, depth) *
      (0.5 + 0.22 * ridge + 0.45 * fractal2(x, y, 190, 6) + 0.18 * fluff);
    material(surface, 0xf8e4ac, 0.3, 0.3, 0.85);
    mix(surface, 0xf4c45c, smoothstep(0.1, 0.55, heat));
    mix(surface, 0xcc7e26, smoothstep(0.48, 0.82, heat));
    mix(surface, 0x80401a, smoothstep(0.76, 1.1, heat));
  };
}

import { drapedBlade } from '../cuts/leaves';
import type { Food } from '../layers/pieces';
import { abs, bell, lerp, max, PI, sin, smoothstep, sqrt } from '../renderer/math';
import { material, mix } from '../renderer/surface';

/** A long leaf with deep lobes that point toward its rounded tip. */
export const arugula: Food = (random) => {
  const size = random(70, 105);
  const tone = random();
  const phase = random(0, PI);
  return drapedBlade(size, 0.1, (u, v, surface) => {
    if (abs(u) > 1) return false;
    const side = abs(v);
    const lobes = lerp(
      0.3 + 0.7 * abs(sin((u - side * 0.7) * 9 + phase)),
      0.9,
      smoothstep(0.4, 0.6, u),
    );
    if (side > max(0.025, 0.32 * sqrt(1 - u * u) * smoothstep(-0.75, 0.1, u) * lobes)) return false;
    material(surface, 0x386420, 0.4, 0.28, 0.35);
    mix(surface, 0x6a9634, tone);
    mix(surface, 0xb0c878, 0.7 * bell(v, 0.024));
    surface.height = size * 0.25 * side;
    return true;
  });
};

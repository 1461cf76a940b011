import type { Solid } from '../layers/pieces';
import { abs, atan2, cos, hypot, max, min, PI, sin, smoothstep, TAU } from '../renderer/math';
import { noise3 } from '../renderer/noise';
import { ellipsoid } from '../renderer/shapes';
import { material, mix, type Color } from '../renderer/surface';

const ROWS = 9;

/** A bramble berry: rows of juicy beads around a core, with the hollow at the -x end. */
export function drupelets(deep: Color, bright: Color, width: number, gloss: number): Solid {
  return (random) => {
    const r = width * random(0.38, 0.45);
    const length = r * random(1.1, 1.28);
    const beadRadius = r * 0.245;
    const seed = random(0, 99);
    const ripeness = random(0.7, 1);
    const rows = Array.from({ length: ROWS - 1 }, (_, row) => {
      const latitude = ((row + 0.45) * PI) / ROWS;
      const girth = r * sin(latitude) * (1 - 0.16 * cos(latitude));
      const beads = max(3, Math.round((TAU * girth) / (beadRadius * 1.75)));
      return { along: length * cos(latitude), girth, pitch: TAU / beads, phase: random(0, TAU) };
    });
    function toBead(x: number, y: number, z: number) {
      const around = atan2(z, y);
      let nearest = r * 9;
      for (const { along, girth, pitch, phase } of rows) {
        if (abs(x - along) > nearest) continue;
        const angle = Math.round((around - phase) / pitch) * pitch + phase;
        nearest = min(nearest, hypot(x - along, y - girth * cos(angle), z - girth * sin(angle)));
      }
      return nearest - beadRadius;
    }
    const core = (x: number, y: number, z: number) => {
      const taper = 1 - (0.16 * x) / length;
      return ellipsoid(x, y / taper, z / taper, length, r, r);
    };
    return {
      half: [length + beadRadius + 1, r + beadRadius + 2, r + beadRadius + 2],
      shape: (x, y, z) =>
        min(toBead(x, y, z), max(core(x, y, z), r * 0.5 - hypot(max(x, 0), y, z))),
      paint(x, y, z, surface) {
        material(surface, deep, gloss, 0.24, 0.6);
        mix(
          surface,
          bright,
          smoothstep(0, beadRadius, core(x, y, z)) * (ripeness + 0.2 * noise3(x, y, z, 18, seed)),
        );
      },
    };
  };
}

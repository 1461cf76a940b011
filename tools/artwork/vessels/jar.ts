import type { Vessel } from '../dish';
import { disc } from '../layout/regions';
import { abs, bell, hypot, shoulder, smoothstep, type Point } from '../renderer/math';
import { noise3 } from '../renderer/noise';
import { sheet } from '../renderer/sheets';
import { mix, stain } from '../renderer/surface';
import { FLOOR } from './floor';

const WALL = 30;

/** A wide-mouthed glass jar with a rim 130 high. The table shows through its shoulder. */
export function jar(at: Point, radius: number): Vessel {
  const mouth = radius - WALL - 16;
  return {
    inside: disc(at, mouth + 1),
    draw: (scene) =>
      sheet(scene, at, radius + 2, (x, y, surface, _under, pixel) => {
        const r = hypot(x, y);
        const edge = radius - r;
        if (edge < 0) return false;
        const onLip = 11 - abs(r - mouth - 11);
        const glint = smoothstep(0, 0.8, noise3(x, y, r * 46, 300));
        scene.read(pixel, surface);
        stain(surface, 0xa0dcc8, 0.4 + 0.6 * bell(edge - 3, 4) + 0.6 * bell(onLip + 2, 3));
        mix(surface, 0xf0e6cc, 0.6 * smoothstep(9, 13, edge) * smoothstep(0, -4, onLip));
        mix(surface, 0xdcf8f0, 0.1 + 0.45 * glint + 0.28 * smoothstep(0, 3, onLip));
        surface.height =
          r < mouth ? FLOOR : 100 + 18 * shoulder(edge, 22) + 12 * shoulder(onLip, 11);
        surface.gloss = 1;
        surface.rough = 0.06;
        surface.glow = 0.15;
        surface.metal = 0.08;
        return true;
      }),
  };
}

import { together, type Layer } from '../dish';
import { slab, supportHeight, type Paint } from '../layers/masses';
import { outline } from '../layout/regions';
import { clamp, hypot, max, PI, sin, smoothMin, smoothstep, type Point } from '../renderer/math';
import { fractal2, noise2 } from '../renderer/noise';
import { material, mix } from '../renderer/surface';

const wholeWheatPita: Paint = (x, y, surface, depth) => {
  const blister = fractal2(x, y, 84, 6);
  material(surface, 0xecd0a0, 0.08, 0.6, 0.45);
  mix(surface, 0xd0a060, 0.25 + 0.4 * fractal2(x, y, 150) + 0.3 * smoothstep(14, 0, depth));
  mix(surface, 0xa86428, 0.85 * smoothstep(-0.05, 0.75, blister));
  mix(surface, 0x94642e, 0.5 * smoothstep(0.55, 0.9, noise2(x, y, 3.4)));
  surface.height += 3 * smoothstep(-0.2, 0.8, blister);
  surface.bump = 0.3 * fractal2(x, y, 12);
};

/** Half a pita whose cut runs through `at` and opens toward `turn`, with `filling` tucked inside. */
export function pitaPocket(at: Point, radius: number, turn: number, filling: Layer[]): Layer {
  const rim = (x: number, y: number) => radius - hypot(x * 0.94, y) + 4 * noise2(x, y, 140, turn);
  const gape = (y: number) => max(0, 1 - (y / radius) ** 2);
  const lip = (x: number, y: number) => -x - 58 * gape(y) + 3 * fractal2(x, y, 40);
  const back = outline(at, radius * 1.1, turn, (x, y) =>
    smoothMin(rim(x, y), 105 * gape(y) + 8 - x, 16),
  );
  const front = outline(at, radius * 1.1, turn, (x, y) => smoothMin(rim(x, y), lip(x, y), 10));
  const round = outline(at, radius * 1.1, turn, rim);
  const bulging: Paint = (x, y, surface, depth) => {
    wholeWheatPita(x, y, surface, depth);
    surface.height += 84 * sin((clamp(round.depth(x, y) / (radius * 0.5)) * PI) / 2);
  };
  return (scene) => {
    const base = supportHeight(scene, back, 0.7);
    together(
      slab(wholeWheatPita, back, { thickness: 16, base }),
      ...filling,
      slab(bulging, front, { thickness: 28, round: 12, base }),
    )(scene);
  };
}

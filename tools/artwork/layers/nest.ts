import type { Layer } from '../dish';
import type { Path } from '../layout/paths';
import { disc } from '../layout/regions';
import { spots } from '../layout/spots';
import {
  abs,
  cos,
  floor,
  hypot,
  min,
  polar,
  sin,
  smoothMin,
  smoothstep,
  TAU,
  type Point,
} from '../renderer/math';
import { noise2 } from '../renderer/noise';
import { Scene } from '../renderer/scene';
import { drape, strand } from '../renderer/strands';
import type { Surface } from '../renderer/surface';

export interface Noodle {
  radius: number;
  /** `tone` runs from 0 to 1 and differs from strand to strand. */
  paint: (x: number, y: number, surface: Surface, tone: number) => void;
}

/** A tangle of long noodles that stays within `radius` of `center`. */
export function nest(noodle: Noodle, center: Point, radius: number): Layer {
  const gap = noodle.radius * 2;
  const size = radius / 400;
  const density = (size * size * 6.4) / noodle.radius;

  /** Noodles fall in loose parallel locks whose ends dive back into the heap. */
  function lock(
    scene: Scene,
    at: Point,
    curl: number,
    strands: number,
    start = scene.random(0, TAU),
  ) {
    const sweep = min(5.6, scene.random(380, 520) / curl);
    const seed = scene.random(0, 99);
    const edge = radius - scene.random(2, 28) - strands * gap;
    const paths = Array.from({ length: strands }, (_, index): Path => (t) => {
      const angle = start + sweep * t + 0.2 * sin(index * 5);
      const r =
        curl + index * gap + 26 * noise2(t, 0, 0.6, seed) + 9 * noise2(t, index, 0.35, seed);
      const x = at[0] + r * cos(angle) - center[0];
      const y = at[1] + r * sin(angle) - center[1];
      const held = smoothMin(hypot(x, y), edge + index * gap, 70) / hypot(x, y);
      return [center[0] + x * held, center[1] + y * held];
    });
    const lift = (t: number) => 2 - 24 * smoothstep(0.36, 0.5, abs(t - 0.5));
    for (const points of paths.map((path) =>
      drape(scene, path, { count: 320, stiffness: 60, lift }),
    )) {
      const tone = scene.random();
      strand(
        scene,
        points,
        () => noodle.radius,
        (_t, x, y, surface) => noodle.paint(x, y, surface, tone),
      );
    }
  }

  return (scene) => {
    const { random } = scene;
    const spread = (reach: number, count: number, evenness: number) =>
      spots(random, disc(center, reach * size), Math.ceil(count * density), { evenness });
    for (let index = 0; index < 12; index++)
      lock(scene, polar(center, 30, index * 67), random(240, 320) * size, 5, index * 2.1);
    for (const at of spread(300, 22, 12)) lock(scene, at, random(50, 90), 4);
    for (const at of [...spread(240, 22, 6), ...spread(190, 12, 6)])
      lock(scene, at, random(45, 120), floor(random(3, 6)));
    for (const at of spread(280, 22, 6)) lock(scene, at, random(50, 110), 1);
  };
}

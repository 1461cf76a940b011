import type { Layer } from '../dish';
import { supportHeight } from '../layers/masses';
import { rectangle } from '../layout/regions';
import { polar, smoothstep, type Point, type Vector } from '../renderer/math';
import { noise2 } from '../renderer/noise';
import { Scene } from '../renderer/scene';
import { strand } from '../renderer/strands';
import { material, mix } from '../renderer/surface';

function chopstick(scene: Scene, tip: Point, turn: number, height: number) {
  const points = Array.from({ length: 400 }, (_, index): Vector => [
    ...polar(tip, index * 2.16, turn),
    height,
  ]);
  strand(
    scene,
    points,
    (t) => 5.5 + 6 * t,
    (t, x, y, surface) => {
      material(surface, 0x4a2418, 0.5, 0.3, 0);
      mix(surface, 0x7a4628, 0.4 + 0.4 * noise2(x, y * 0.1, 4));
      mix(surface, 0xe9dfc8, smoothstep(0.8, 0.802, t));
    },
  );
}

/** A pair that runs from `tip` toward `turn`, resting on the highest thing beneath. */
export function chopsticks(tip: Point, turn: number): Layer {
  return (scene) => {
    const height = supportHeight(scene, rectangle(polar(tip, 430, turn), [430, 30], turn), 1) + 7;
    chopstick(scene, tip, turn, height);
    chopstick(scene, polar(tip, 25, turn - 72), turn - 1.8, height);
  };
}

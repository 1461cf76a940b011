import type { Layer } from '../dish';
import type { Paint } from '../layers/masses';
import { coat } from '../layers/sauces';
import type { Region } from '../layout/regions';
import { abs, min, smoothstep } from '../renderer/math';
import { fractal2, noise2 } from '../renderer/noise';
import { mix } from '../renderer/surface';
import { meltedCheddar } from './cheddar';

const blisteredCheddar: Paint = (x, y, surface, depth) => {
  const blister = 0.1 + fractal2(x, y, 32, 4) + 0.4 * noise2(x, y, 90, 2);
  meltedCheddar(x, y, surface, depth);
  mix(surface, 0xfcd878, 0.7 * smoothstep(0.1, -0.5, blister));
  mix(surface, 0xd47c1c, smoothstep(0.15, 0.55, blister));
  mix(surface, 0x8c4012, smoothstep(0.5, 0.9, blister));
};

/** Grated cheese that has melted into a browned lace, so that the food shows through it. */
export function bakedCheddar(region: Region): Layer {
  const lace: Region = {
    ...region,
    depth: (x, y) => min(region.depth(x, y), 30 * (0.72 - abs(noise2(x, y, 70, 7)))),
  };
  return coat(blisteredCheddar, lace, { level: 5, film: 0.6, spread: 6 });
}

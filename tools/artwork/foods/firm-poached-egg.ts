import { together, type Layer } from '../dish';
import { place } from '../layers/pieces';
import { lerp, smoothstep, type Point } from '../renderer/math';
import { fractal2 } from '../renderer/noise';
import { wash } from '../renderer/sheets';
import { mix } from '../renderer/surface';
import { eggInSauce } from './egg';

/** An egg in sauce, left under the lid until its yolk is firm: paler, veiled and matte. */
export function firmPoachedEgg(at: Point): Layer {
  return together(place(eggInSauce, [at]), (scene) =>
    wash(scene, at, 80, (x, y, surface) => {
      // The yolk lands off center, and is the only thing here with no blue in it.
      const yolk = smoothstep(0.45, 0.1, surface.b);
      mix(surface, 0xfcc434, 0.62 * yolk);
      mix(surface, 0xfce8b0, yolk * (0.04 + 0.14 * fractal2(x, y, 44, at[0])));
      surface.gloss = lerp(surface.gloss, 0.15, yolk);
      surface.rough = lerp(surface.rough, 0.5, yolk);
    }),
  );
}

import { together, type Layer } from '../dish';
import { slab, supportHeight, type Paint } from '../layers/masses';
import { scatter, type Food } from '../layers/pieces';
import { inset, ragged, rectangle, sector, without } from '../layout/regions';
import { frame, smoothstep, type Point } from '../renderer/math';
import { fractal2 } from '../renderer/noise';
import { stain } from '../renderer/surface';
import { meltedCheddar } from './cheddar';
import { cornTortilla } from './tortilla';

const RADIUS = 285;
const SPREAD = 40;

const crisped: Paint = (x, y, surface, depth) => {
  cornTortilla(x, y, surface, depth);
  stain(surface, 0xeeb864, smoothstep(4, 60, depth) * (0.65 + 0.7 * fractal2(x, y, 110, 2)));
  surface.gloss = 0.35;
  surface.rough = 0.3;
};

/** A wedge that widens from `tip` toward `turn`. Its top has slid aside, so the filling shows along the cut. */
export function quesadillaWedge(tip: Point, turn: number, filling: Food): Layer {
  const wedgeFrom = (at: Point) => sector(at, RADIUS, turn - SPREAD, turn + SPREAD);
  const bottom = wedgeFrom(tip);
  const cutHeading = turn - SPREAD;
  const alongCut = frame(tip, cutHeading);
  const cut = rectangle(alongCut(RADIUS / 2, 16), [RADIUS / 2 - 6, 30], cutHeading);
  const top = without(
    ragged(bottom, 3),
    rectangle(alongCut(RADIUS / 2, -10), [RADIUS, 46], cutHeading),
  );
  return (scene) => {
    const base = supportHeight(scene, bottom, 0.9);
    together(
      slab(crisped, bottom, { thickness: 8, base }),
      slab(meltedCheddar, ragged(cut, 16, 46), {
        thickness: 14,
        base: base + 2,
        lumps: 3,
        lumpSize: 30,
      }),
      scatter(filling, inset(cut, 14), 17, { evenness: 8, z: base + 17, follow: 0 }),
      slab(crisped, top, { thickness: 10, base: base + 28, lumps: 4, lumpSize: 150 }),
    )(scene);
  };
}

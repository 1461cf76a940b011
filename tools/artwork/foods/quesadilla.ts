import { bean } from '../cuts/bean';
import { together, type Layer } from '../dish';
import { slab, supportHeight, type Paint } from '../layers/masses';
import { scatter, type Food } from '../layers/pieces';
import { coat } from '../layers/sauces';
import { disc, inset, ragged, sector, within, without } from '../layout/regions';
import { polar, smoothstep, type Point } from '../renderer/math';
import { fractal2 } from '../renderer/noise';
import { mix, stain } from '../renderer/surface';
import { meltedCheddar } from './cheddar';
import { cornTortilla } from './tortilla';

const RADIUS = 330;
const SPREAD = 38;

/** Frying fades the mottling, which in cheese would look like the skin of a nut. */
export const friedPintoBean = bean(
  { colors: [0xa86c3c, 0x86502a], gloss: 0.7, glow: 0.4 },
  46,
  28,
  { eye: 0xe8d0a8 },
);

const crisped: Paint = (x, y, surface, depth) => {
  const heat =
    smoothstep(0, 46, depth) * (0.5 + 0.4 * fractal2(x, y, 120, 2) + 0.42 * fractal2(x, y, 38, 4));
  cornTortilla(x, y, surface, depth);
  stain(surface, 0xf0c474, smoothstep(0.15, 0.6, heat));
  mix(surface, 0x9c5216, 0.85 * smoothstep(0.5, 0.95, heat));
  surface.gloss = 0.35;
  surface.rough = 0.3;
};

/** A wedge that widens from `tip` toward `turn`. Its top has slid back, so the filling shows along both sides. */
export function quesadillaWedge(tip: Point, turn: number, filling: Food): Layer {
  const wedgeFrom = (setBack: number) =>
    sector(polar(tip, setBack, turn), RADIUS, turn - SPREAD, turn + SPREAD);
  const bottom = wedgeFrom(0);
  const top = ragged(within(wedgeFrom(54), bottom), 2.5);
  const exposed = without(inset(bottom, 6), inset(wedgeFrom(54), 2));
  return (scene) => {
    const base = supportHeight(scene, bottom, 0.97);
    together(
      slab(crisped, bottom, { thickness: 8, base }),
      slab(meltedCheddar, within(ragged(wedgeFrom(-8), 13, 75), disc(tip, RADIUS - 8)), {
        thickness: 16,
        base,
        lumps: 2,
      }),
      scatter(filling, within(exposed, disc(tip, RADIUS - 14)), 26, {
        evenness: 12,
        z: base + 15,
        follow: 0,
      }),
      coat(meltedCheddar, inset(exposed, -10), { film: 0.03, level: 0 }),
      slab(crisped, top, { thickness: 10, base: base + 25, lumps: 3, lumpSize: 150 }),
    )(scene);
  };
}

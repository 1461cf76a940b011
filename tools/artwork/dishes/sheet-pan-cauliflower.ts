import type { Dish } from '../dish';
import { arugula } from '../foods/arugula';
import { bulgur } from '../foods/bulgur';
import { roastedCauliflower } from '../foods/cauliflower';
import { chickpea } from '../foods/chickpea';
import { choppedParsley } from '../foods/parsley';
import { raisin } from '../foods/raisin';
import { roastedOnion } from '../foods/red-onion';
import { tahini } from '../foods/tahini';
import { bakedJuices } from '../layers/baked-juices';
import { bed } from '../layers/bed';
import { drizzle } from '../layers/drizzles';
import { pool } from '../layers/masses';
import { place, resized, scatter, tinted } from '../layers/pieces';
import { tideLine } from '../layers/sauces';
import { zigzag } from '../layout/paths';
import { disc, inset, without, type Region } from '../layout/regions';
import { spots } from '../layout/spots';
import { linen } from '../props/linen';
import { sideDish } from '../props/side-dish';
import { frame, type Point } from '../renderer/math';
import { seeded } from '../renderer/random';
import { sheetPan } from '../vessels/sheet-pan';

const center: Point = [512, 500];
const tilt = 12;
const onPan = frame(center, tilt);
const vessel = sheetPan(center, [490, 335], { turn: tilt, parchment: false });
const roasting = inset(vessel.inside, 56);
const florets = spots(seeded('florets'), inset(roasting, 10), 19, { evenness: 60 });
const betweenFlorets = (region: Region, gap: number) =>
  without(region, ...florets.map((at) => disc(at, gap)));

export default {
  ground: 'berry',
  cloth: linen([880, 90], -58, { stripe: 'plum' }),
  vessel,
  food: {
    pan: [bakedJuices(0x9c8050, inset(vessel.inside, -24))],
    greens: [scatter(arugula, betweenFlorets(roasting, 60), 30, { evenness: 8 })],
    onions: [
      scatter(tinted(roastedOnion, 0xf0d8c8), betweenFlorets(roasting, 72), 13, {
        evenness: 20,
        sink: 2,
        follow: 0.2,
        tumble: 0.15,
      }),
    ],
    florets: [
      place(roastedCauliflower, florets, { sink: 4, contact: 0.5, tumble: 0.2, follow: 0 }),
    ],
    chickpeas: [
      scatter(
        tinted(resized(chickpea, 0.85), 0xf8e4b8),
        betweenFlorets(inset(vessel.inside, 18), 72),
        96,
        { tumble: 1.5, evenness: 2, settle: 8, sink: 8 },
      ),
    ],
    garnish: [
      drizzle(tahini, zigzag(onPan(-330, 0), onPan(330, 0), 190, 6), 11),
      scatter(choppedParsley, roasting, 150),
    ],
  },
  props: [
    sideDish([150, 965], 190, 'cream', (middle) => [
      bed(bulgur, inset(middle, -26), { color: 0xc8a462, count: 1500, dome: 24 }),
      scatter(raisin, middle, 18, { evenness: 5, sink: 5 }),
      scatter(choppedParsley, middle, 40),
    ]),
    sideDish([890, 90], 112, 'slate', (middle, inside) => [
      pool(tahini, inside, { level: 52, lumps: 1.5 }),
      tideLine(0xd8bc88, inside),
      scatter(choppedParsley, inset(middle, 24), 12),
    ]),
  ],
} satisfies Dish;

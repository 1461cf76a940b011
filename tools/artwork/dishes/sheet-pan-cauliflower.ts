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
import { disc, inset, ragged, without } from '../layout/regions';
import { fork } from '../props/cutlery';
import { sideDish } from '../props/side-dish';
import { polar, type Point } from '../renderer/math';
import { bowl } from '../vessels/bowl';
import { sheetPan } from '../vessels/sheet-pan';

const center: Point = [530, 526];
const vessel = bowl(center, 425, 'celadon', { height: 84, well: 0.68 });
const pan = sheetPan([10, 10], [420, 296], { turn: -43 });
const pile: Point = [555, 506];
const florets = [
  ...[8, 58, 112, 166, 216, 266, 318].map((degrees, index) =>
    polar(pile, 208 + 20 * (index % 2), degrees),
  ),
  ...[40, 215].map((degrees) => polar(pile, 72, degrees)),
];
const betweenFlorets = (radius: number, gap: number) =>
  without(disc(pile, radius), ...florets.map((at) => disc(at, gap)));
const roastedChickpea = tinted(resized(chickpea, 0.9), 0xf4d8a8);

export default {
  ground: 'berry',
  vessel,
  food: {
    pan: [
      pan.draw,
      bakedJuices(0xe0b060, pan.inside),
      place(
        roastedCauliflower,
        [
          [165, 35],
          [30, 160],
        ],
        { follow: 0 },
      ),
      scatter(roastedChickpea, disc([60, 55], 80), 9, { tumble: 1.5, settle: 8, evenness: 3 }),
    ],
    bulgur: [
      bed(bulgur, ragged(disc([522, 532], 352), 14), { color: 0xc8a462, count: 5800, dome: 22 }),
      scatter(raisin, without(disc(center, 335), disc(pile, 240)), 34, { evenness: 4, sink: 3 }),
      scatter(choppedParsley, disc(center, 340), 260),
    ],
    greens: [scatter(arugula, disc([565, 500], 280), 80, { evenness: 6 })],
    roasted: [
      scatter(tinted(roastedOnion, 0xf0d8c8), betweenFlorets(265, 80), 9, {
        evenness: 20,
        sink: 0,
        follow: 0.3,
        tumble: 0.15,
      }),
      place(roastedCauliflower, florets, { sink: 6, contact: 0.7, tumble: 0.2, follow: 0.1 }),
      scatter(roastedChickpea, betweenFlorets(310, 86), 42, {
        tumble: 1.5,
        evenness: 2,
        settle: 8,
        sink: 8,
      }),
    ],
    garnish: [
      drizzle(tahini, zigzag([410, 390], [710, 615], 160, 5), 14),
      scatter(choppedParsley, disc(center, 300), 90),
    ],
  },
  props: [
    sideDish([945, 80], 118, 'slate', (middle, inside) => [
      pool(tahini, inside, { level: 52, lumps: 1.5 }),
      tideLine(0xd8bc88, inside),
      scatter(choppedParsley, inset(middle, 20), 16),
    ]),
    fork([85, 790], 56),
  ],
} satisfies Dish;

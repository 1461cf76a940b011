import type { Dish, Layer } from '../dish';
import { bakedCheddar } from '../foods/baked-cheddar';
import { blackBean } from '../foods/black-bean';
import { choppedCilantro, cilantro } from '../foods/cilantro';
import { corn } from '../foods/corn';
import { pepperHalf } from '../foods/pepper-half';
import { quinoa } from '../foods/quinoa';
import { bakedJuices } from '../layers/baked-juices';
import { bed } from '../layers/bed';
import { mixture, resized, scatter, tinted } from '../layers/pieces';
import { inset, ragged, rectangle, type Region } from '../layout/regions';
import { linen } from '../props/linen';
import { frame, type Point } from '../renderer/math';
import { bakingDish } from '../vessels/baking-dish';

const center: Point = [512, 512];
const tilt = 9;
const inPan = frame(center, tilt);
const vessel = bakingDish(center, [452, 372], 'enamel', { turn: tilt, corner: 80 });
const spicedQuinoa = tinted(resized(quinoa, 0.85), 0xf0b464);
const spilled = ragged(rectangle(center, [350, 70], tilt, 60), 30);
const peppers = [
  pepperHalf(inPan(-258, -148), tilt - 102),
  pepperHalf(inPan(-4, -152), tilt - 84),
  pepperHalf(inPan(254, -142), tilt - 72),
  pepperHalf(inPan(-254, 146), tilt + 106),
  pepperHalf(inPan(4, 144), tilt + 88),
  pepperHalf(inPan(258, 152), tilt + 78),
];

function stuffing(hollow: Region): Layer[] {
  const cheese = ragged(inset(hollow, 28), 30, 55);
  return [
    bed(spicedQuinoa, hollow, { color: 0xa05424, count: 1500, dome: 40 }),
    scatter(resized(blackBean, 0.8), inset(hollow, 12), 17, { evenness: 8, sink: 6, contact: 0.5 }),
    scatter(resized(corn, 0.8), inset(hollow, 12), 13, { evenness: 5, sink: 6, contact: 0.5 }),
    bakedCheddar(cheese),
    scatter(cilantro, inset(hollow, 24), 1),
    scatter(choppedCilantro, hollow, 22),
  ];
}

export default {
  ground: 'sage',
  cloth: linen([800, 900], 64, { color: 'flax', stripe: 'navy' }),
  vessel,
  food: {
    spilled: [
      bakedJuices(0xe0a830, inset(vessel.inside, 6)),
      bed(spicedQuinoa, spilled, { color: 0x8c481c, count: 2400, dome: 6 }),
      scatter(spicedQuinoa, inset(vessel.inside, 64), 600, { sink: 2 }),
      scatter(mixture([resized(blackBean, 0.8), 1], [resized(corn, 0.8), 1]), spilled, 44, {
        evenness: 4,
        sink: 7,
      }),
    ],
    peppers: peppers.map(({ draw }) => draw),
    stuffing: peppers.flatMap(({ hollow }) => stuffing(hollow)),
  },
} satisfies Dish;

import type { Dish } from '../dish';
import { slicedAlmond } from '../foods/almond';
import { toastedOat } from '../foods/granola';
import { choppedMint, mint } from '../foods/mint';
import { withChia } from '../foods/soaked-chia';
import { strawberryJuice, strawberryQuarter } from '../foods/strawberry';
import { yogurt } from '../foods/yogurt';
import { bed } from '../layers/bed';
import { pool } from '../layers/masses';
import { place, scatter } from '../layers/pieces';
import { puddle, spilled } from '../layers/puddle';
import { tideLine } from '../layers/sauces';
import { swooped } from '../layers/spoon-marks';
import { disc, inset, oval, ragged, within, without } from '../layout/regions';
import { spoon } from '../props/cutlery';
import { linen } from '../props/linen';
import type { Point } from '../renderer/math';
import { bowl } from '../vessels/bowl';

const center: Point = [520, 510];
const vessel = bowl(center, 420, 'rose');
const fruit = within(oval([635, 460], [290, 175], 62), disc(center, 300));
const granola = ragged(
  within(without(disc([330, 590], 245), disc([590, 450], 215)), disc(center, 345)),
  16,
);

export default {
  ground: 'teal',
  cloth: linen([130, 150], 42, { stripe: 'rose' }),
  vessel,
  food: {
    yogurt: [
      pool(swooped(withChia(yogurt, 0.12), 12, 190), vessel.inside, {
        level: 74,
        dome: 18,
        lumps: 1,
      }),
      tideLine(0xf8f0e4, vessel.inside),
      puddle(strawberryJuice, spilled(inset(fruit, -16), 16)),
    ],
    granola: [
      bed(toastedOat, granola, { color: 0xa86c2c, count: 330, dome: 14 }),
      scatter(toastedOat, granola, 120, { tumble: 0.8, sink: 3 }),
      scatter(toastedOat, within(inset(granola, -50), disc(center, 345)), 36),
      scatter(slicedAlmond, inset(granola, 10), 18, { evenness: 5, settle: 4 }),
    ],
    strawberries: [
      scatter(strawberryQuarter, fruit, 19, {
        evenness: 20,
        lean: [3.1, 0],
        sink: 8,
        follow: 0.2,
        contact: 0.5,
      }),
      scatter(strawberryQuarter, fruit, 11, {
        evenness: 20,
        sink: 24,
        settle: 8,
        tumble: 0.25,
        follow: 0.3,
      }),
      scatter(choppedMint, fruit, 22),
    ],
    mint: [
      place(mint, [[605, 470]], { turn: 200, sink: -8 }),
      place(mint, [[690, 440]], { turn: -50, sink: -8 }),
    ],
  },
  props: [
    spoon([85, 770], 62),
    place(strawberryQuarter, [[985, 880]], { turn: 130, tumble: 0.1 }),
    place(strawberryQuarter, [[885, 975]], { turn: 20, lean: [3.1, 0], tumble: 0.1 }),
  ],
} satisfies Dish;

import type { Dish, Vessel } from '../dish';
import { choppedCilantro, cilantro } from '../foods/cilantro';
import { paprikaOil } from '../foods/finishing-oil';
import { paprikaSpeck } from '../foods/paprika-speck';
import { toastedPumpkinSeed } from '../foods/toasted-pumpkin-seed';
import { pool } from '../layers/masses';
import { droplet } from '../layers/oil';
import { mixture, scatter } from '../layers/pieces';
import { puree } from '../layers/puree';
import { sauce, swirl, tideLine } from '../layers/sauces';
import { disc, inset, oval } from '../layout/regions';
import { spoon } from '../props/cutlery';
import { linen } from '../props/linen';
import type { Point } from '../renderer/math';
import { bowl } from '../vessels/bowl';

const center: Point = [505, 520];
const vessel = bowl(center, 405, 'cream', { lip: 10 });
const secondBowl = bowl([1010, -5], 290, 'cream', { lip: 10 });
const carrotPuree = sauce(0xe6942e, 0xd67a1e, { edge: 0xc86c18, gloss: 0.45, texture: 0.45 });
const topping = oval([505, 520], [190, 118], 28);

const ladled = ({ inside }: Vessel) => [
  pool(puree(carrotPuree, inside.center), inside, { level: 78, lumps: 1.5, lumpSize: 90 }),
  tideLine(0xc06816, inside),
  swirl(inside.center, inside.reach * 0.84, {
    color: 0xb4420c,
    halo: 0xdc6c10,
    oil: 0xffd070,
    twist: 25,
  }),
  scatter(droplet(paprikaOil, 6, 22), inset(inside, 60), 44),
];

export default {
  ground: 'teal',
  cloth: linen([900, 880], 48, { stripe: 'rust' }),
  vessel,
  food: {
    soup: ladled(vessel),
    garnish: [
      scatter(paprikaSpeck, disc(center, 310), 900, { focus: 0.7 }),
      scatter(toastedPumpkinSeed, topping, 70, { evenness: 5, settle: 4, sink: 1 }),
      scatter(cilantro, inset(topping, 36), 5, { evenness: 8 }),
      scatter(choppedCilantro, disc(center, 290), 56, { focus: 0.7 }),
    ],
  },
  props: [
    secondBowl.draw,
    ...ladled(secondBowl),
    scatter(mixture([toastedPumpkinSeed, 1], [choppedCilantro, 1]), disc([930, 70], 90), 26, {
      evenness: 3,
    }),
    spoon([88, 790], 60),
  ],
} satisfies Dish;

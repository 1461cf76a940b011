import { floatingOil } from '../layers/oil';

export const finishingOil = floatingOil(0xdcc040, 0xc4a41c);
export const paprikaOil = floatingOil(0xd85c0e, 0xa4320a);

import { citrusWedge } from '../cuts/citrus-wedge';
import { strip } from '../cuts/strip';

export const lemonWedge = citrusWedge(0xf2c418, 0xf0d45a, 190);
export const lemonZest = strip({ colors: [0xf2c418, 0xf8de5c] }, [30, 4, 3], 0.6);

import { citrusWedge } from '../cuts/citrus-wedge';
import { strip } from '../cuts/strip';

export const limeWedge = citrusWedge(0x4c8a1e, 0xb8cc5c, 165);
export const limeZest = strip({ colors: [0x4c8a1e, 0x8cb434] }, [26, 4, 3], 0.6);

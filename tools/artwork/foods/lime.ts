import { citrusWedge } from '../cuts/citrus-wedge';

export const limeWedge = citrusWedge(0x4c8a1e, 0xb8cc5c, 165);

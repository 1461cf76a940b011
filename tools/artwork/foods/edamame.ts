import { bean } from '../cuts/bean';

export const edamame = bean({ colors: [0xa4bc54, 0x84a23c] }, 50, 33);

import { kernel } from '../cuts/kernel';

export const sesame = kernel({ colors: [0xfaefd2, 0xdfb470] }, [12.8, 6.8, 4], { taper: 0.35 });

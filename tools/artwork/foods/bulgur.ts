import { kernel } from '../cuts/kernel';

export const bulgur = kernel({ colors: [0xf0dca6, 0xc09048] }, [16, 10.8, 9.2], {
  taper: 0.2,
  vary: 0.3,
});

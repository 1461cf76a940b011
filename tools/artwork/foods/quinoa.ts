import { kernel } from '../cuts/kernel';

export const quinoa = kernel({ colors: [0xf2e4bc, 0xcfae70], glow: 0.9 }, [11, 10.5, 8], {
  vary: 0.2,
});

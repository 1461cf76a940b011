import { together, type Layer } from '../dish';
import { inset, type Region } from '../layout/regions';
import { material, type Color } from '../renderer/surface';
import { mound, type Paint } from './masses';
import { scatter, type Food } from './pieces';

interface BedOptions {
  /** What shows in the gaps between grains: their own color, a little darker. */
  color: Color;
  count: number;
  dome?: number;
}

/** A pile of small grains. Only the outside is drawn grain by grain. */
export function bed(food: Food, region: Region, { color, count, dome = 40 }: BedOptions): Layer {
  const core: Paint = (_x, _y, surface) => material(surface, color, 0.2, 0.4, 0.8);
  return together(
    mound(core, inset(region, 8), { thickness: 4, dome, lumps: dome / 9, lumpSize: 90 }),
    scatter(food, region, count, { tumble: 0.4, sink: 2, contact: 0.45 }),
  );
}

import { max, min } from './math';
import { Scene } from './scene';

/** Two box blurs: close to a Gaussian, at the same cost for any radius. */
export function blur(source: Float32Array, size: number, radius: number) {
  const r = max(1, Math.round(radius));
  const last = size - 1;
  const norm = 1 / (2 * r + 1);
  const result = source.slice();
  const rows = new Float32Array(result.length);
  const sums = new Float64Array(size);
  for (let pass = 0; pass < 2; pass++) {
    for (let y = 0; y < size; y++) {
      const row = y * size;
      let sum = 0;
      for (let x = -r; x <= r; x++) sum += result[row + max(x, 0)]!;
      for (let x = 0; x < size; x++) {
        rows[row + x] = sum * norm;
        sum += result[row + min(x + r + 1, last)]! - result[row + max(x - r, 0)]!;
      }
    }
    sums.fill(0);
    for (let y = -r; y <= r; y++)
      for (let x = 0; x < size; x++) sums[x]! += rows[max(y, 0) * size + x]!;
    for (let y = 0; y < size; y++) {
      const ahead = min(y + r + 1, last) * size;
      const behind = max(y - r, 0) * size;
      for (let x = 0; x < size; x++) {
        result[y * size + x] = sums[x]! * norm;
        sums[x]! += rows[ahead + x]! - rows[behind + x]!;
      }
    }
  }
  return result;
}

/** The scene's heights with everything smaller than `radius` smoothed away. */
export const smoothHeights = (scene: Scene, radius: number) =>
  blur(scene.height, scene.size, radius * scene.scale);

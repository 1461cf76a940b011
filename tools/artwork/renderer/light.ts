// Lights the maps: one big window at the top left, sky fill, colored bounce, scattering and reflections.
import { blur } from './blur';
import { clamp, cos, hypot, lerp, max, min, sin, smoothstep, sqrt, TAU, type Vector } from './math';
import { Scene } from './scene';

const AZIMUTH = -2.36;
const ELEVATION = 0.68;
const WINDOW = 0.36;
const TO_WINDOW: Vector = [
  cos(AZIMUTH) * cos(ELEVATION),
  sin(AZIMUTH) * cos(ELEVATION),
  sin(ELEVATION),
];
const KEY = [0.7, 0.71, 0.72];
const FILL = [0.33, 0.31, 0.285];
const BOUNCE = [1, 0.86, 0.6];
const HIGHLIGHT = [0.92, 1, 0.86];
const FALLOFF = [0.1, 0.12, 0.13];
const DITHER = [0, 8, 2, 10, 12, 4, 14, 6, 3, 11, 1, 9, 15, 7, 13, 5];

/** Steepest slope up to the skyline from a pixel, looking along (dx, dy). */
function skyline(
  scene: Scene,
  i: number,
  j: number,
  dx: number,
  dy: number,
  first: number,
  growth: number,
  reach: number,
) {
  const { height, size, scale } = scene;
  const here = height[j * size + i]! + 0.35;
  let steepest = 0;
  for (let d = first; d < reach; d = d * growth + 0.5) {
    const x = (i + dx * d * scale + 0.5) | 0;
    const y = (j + dy * d * scale + 0.5) | 0;
    if (x < 0 || y < 0 || x >= size || y >= size) break;
    const slope = (height[y * size + x]! - here) / (d + 0.8);
    if (slope > steepest) steepest = slope;
  }
  return steepest;
}

/** Average away the 4 x 4 sampling pattern without crossing height edges. */
function denoise({ height, size, scale }: Scene, map: Float32Array) {
  for (const stride of [1, size]) {
    const source = map.slice();
    for (let pixel = 2 * stride; pixel < map.length - 2 * stride; pixel++) {
      let sum = 0;
      let total = 0;
      for (let k = -2; k <= 2; k++) {
        if (stride === 1 && ((pixel % size) + k < 0 || (pixel % size) + k >= size)) continue;
        const q = pixel + k * stride;
        const dh = (height[q]! - height[pixel]!) * scale;
        const w = (k * k === 4 ? 0.5 : 1) / (1 + (dh * dh) / 90);
        sum += source[q]! * w;
        total += w;
      }
      map[pixel] = sum / total;
    }
  }
  return map;
}

function visibility(scene: Scene) {
  const sun = new Float32Array(scene.height.length);
  const sky = new Float32Array(scene.height.length);
  const sunAngles = Array.from({ length: 32 }, (_, k) => AZIMUTH + WINDOW * ((k + 0.5) / 16 - 1));
  const skyAngles = Array.from({ length: 64 }, (_, k) => (TAU * k) / 64);
  const [sunX, sunY, skyX, skyY] = [
    sunAngles.map(cos),
    sunAngles.map(sin),
    skyAngles.map(cos),
    skyAngles.map(sin),
  ];
  for (let j = 0, pixel = 0; j < scene.size; j++)
    for (let i = 0; i < scene.size; i++, pixel++) {
      const d = DITHER[(j & 3) * 4 + (i & 3)]!;
      const offset = ((d * 7) & 15) / 16;
      for (let k = d; k < 32; k += 16) {
        // A quarter of the light comes from higher up, which keeps the far side of a heap modelled.
        const blocked = Math.atan(
          skyline(scene, i, j, sunX[k]!, sunY[k]!, 0.7 + offset * 0.6, 1.15, 330),
        );
        sun[pixel]! +=
          (0.75 * smoothstep(ELEVATION + WINDOW, ELEVATION - WINDOW, blocked) +
            0.25 * smoothstep(1.4, 0.7, blocked)) /
          2;
      }
      for (let k = d; k < 64; k += 16)
        sky[pixel]! +=
          0.25 / (1 + skyline(scene, i, j, skyX[k]!, skyY[k]!, 0.8 + offset, 1.6, 130) ** 2);
    }
  return { sun: denoise(scene, sun), sky: denoise(scene, sky) };
}

/** Linear up to 0.8, then a soft roll-off so whites keep their shape. */
const develop = (v: number) =>
  255 * (v < 0.8 ? max(v, 0) : 0.8 + 0.2 * Math.tanh((v - 0.8) / 0.2)) ** (1 / 2.2);

export function light(scene: Scene) {
  const { sun, sky } = visibility(scene);
  const count = sun.length;
  const direct = new Float32Array(count);
  const shine = new Float32Array(count);
  const mirror = new Float32Array(count);
  for (let pixel = 0; pixel < count; pixel++) {
    const nz = scene.nz[pixel]!;
    const facing =
      scene.nx[pixel]! * TO_WINDOW[0] + scene.ny[pixel]! * TO_WINDOW[1] + nz * TO_WINDOW[2];
    const wrap = 0.08 + 0.22 * scene.glow[pixel]!;
    direct[pixel] = (max(0, facing + wrap) / (TO_WINDOW[2] + wrap)) * sun[pixel]!;
    const offWindow = Math.acos(clamp(2 * nz * facing - TO_WINDOW[2], -1, 1));
    const rough = scene.rough[pixel]!;
    const reflection =
      smoothstep(0.36 + rough, 0.27 - rough * 0.6, offWindow) / (1 + 14 * rough * rough);
    shine[pixel] =
      scene.gloss[pixel]! *
      (1.25 * reflection * sun[pixel]! + (0.006 + 0.14 * (1 - nz) ** 3) * sky[pixel]!);
    mirror[pixel] =
      0.1 +
      0.5 * smoothstep(1.6, 0.7, offWindow) * sky[pixel]! +
      (0.5 * smoothstep(1, 0.6, offWindow) + 1.1 * smoothstep(0.62, 0.42, offWindow)) *
        (0.5 + 0.5 * sun[pixel]!);
  }
  // Keep small glints bright but stop a whole flat face from glaring.
  const glare = blur(shine, scene.size, 20 * scene.scale);
  const nearby = blur(scene.height, scene.size, 4 * scene.scale);
  for (let pixel = 0; pixel < count; pixel++)
    shine[pixel]! /= 1 + 14 * max(0, glare[pixel]! - 0.05);
  const pixels = new Uint8ClampedArray(count * 3);
  const received = new Float32Array(count);
  // Food in broad shade is lifted, as a photographer would with a white card.
  const areaLight = blur(direct, scene.size, 38 * scene.scale);
  [scene.r, scene.g, scene.b].forEach((albedo, channel) => {
    // Crevices are lit by their neighbors, so they turn deep and saturated instead of gray.
    const around = blur(albedo, scene.size, 7 * scene.scale);
    for (let pixel = 0; pixel < count; pixel++) {
      const near = min(1, (around[pixel]! + albedo[pixel]!) / 2) * BOUNCE[channel]!;
      const glow = scene.glow[pixel]!;
      const bounce =
        near *
        ((1 - sky[pixel]!) * sqrt(sky[pixel]!) * (0.15 + 0.35 * glow) +
          (0.05 + 0.17 * glow) * sqrt(sky[pixel]!) * max(0, 1 - direct[pixel]!));
      received[pixel] =
        KEY[channel]! * direct[pixel]! +
        FILL[channel]! *
          sky[pixel]! *
          (0.7 + 0.3 * scene.nz[pixel]! - 0.18 * (scene.nx[pixel]! + scene.ny[pixel]!)) +
        bounce;
      received[pixel]! *=
        1 + 0.5 * smoothstep(0.2, 0.45, glow) * smoothstep(0.95, 0.15, areaLight[pixel]!);
    }
    const scattered = blur(received, scene.size, [3.6, 3, 2.4][channel]! * scene.scale);
    for (let pixel = 0; pixel < count; pixel++) {
      const falloff =
        1.06 -
        FALLOFF[channel]! * hypot((pixel % scene.size) / scene.size - 0.15, pixel / count - 0.15);
      const lit = lerp(
        lerp(received[pixel]!, scattered[pixel]!, scene.glow[pixel]! * 0.42),
        mirror[pixel]!,
        scene.metal[pixel]!,
      );
      const contact =
        1 -
        smoothstep(0.2, 0.3, scene.glow[pixel]!) *
          smoothstep(0, 12, nearby[pixel]! - scene.height[pixel]!) *
          (0.5 - 0.36 * albedo[pixel]! * BOUNCE[channel]!);
      pixels[pixel * 3 + channel] = develop(
        (albedo[pixel]! * lit * contact + shine[pixel]! * HIGHLIGHT[channel]!) * falloff,
      );
    }
  });
  return pixels;
}

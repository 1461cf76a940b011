import path from 'node:path';
import sharp from 'sharp';

import colors from '../../assets/brand/colors.json';
import { drawLeaf, type LeafStyle } from './leaf';

const BRAND_FOLDER = path.join(__dirname, '../../assets/brand');

const ON_DARK: LeafStyle = { lit: '#BAD2A8', shaded: '#9DBC92', veins: '#B5423F' };
const ON_LIGHT: LeafStyle = { lit: '#9DBC92', shaded: '#84A97B', veins: '#8E2A2E' };
const STENCIL: LeafStyle = { lit: '#FFFFFF', shaded: '#FFFFFF' };

/** Android launchers may crop an adaptive icon to the middle 66 of its 108 dp. */
const ADAPTIVE_SHARE = 60 / 108;

interface Asset {
  size: number;
  share: number;
  style: LeafStyle;
  ground?: string;
}

const ASSETS: Record<string, Asset> = {
  icon: { size: 1024, share: 0.88, style: ON_DARK, ground: colors.iconGround },
  'adaptive-icon': { size: 432, share: ADAPTIVE_SHARE, style: ON_DARK },
  'monochrome-icon': { size: 432, share: ADAPTIVE_SHARE, style: { ...STENCIL, weight: 1.25 } },
  'notification-icon': { size: 96, share: 1.08, style: { ...STENCIL, weight: 1.7 } },
  'splash-light': { size: 640, share: 1, style: ON_LIGHT },
  'splash-dark': { size: 640, share: 1, style: ON_DARK },
  favicon: { size: 48, share: 1, style: { ...ON_DARK, weight: 1.4 }, ground: colors.iconGround },
};

async function write(name: string, { size, share, style, ground }: Asset) {
  const image = sharp(Buffer.from(drawLeaf(style, size, share)));
  // Flattening also drops the alpha channel, which the App Store refuses in an icon.
  if (ground) image.flatten({ background: ground });
  const file = await image
    .png({ compressionLevel: 9 })
    .toFile(path.join(BRAND_FOLDER, `${name}.png`));
  console.log(`${name}.png: ${Math.ceil(file.size / 1000)} kB`);
}

async function main() {
  for (const [name, asset] of Object.entries(ASSETS)) await write(name, asset);
}

void main();

/** Renders the committed PNG icons and the iOS launch image from src/assets/mark.svg. */
import {mkdirSync} from 'node:fs';
import path from 'node:path';

import sharp from 'sharp';

const MARK_PATH = 'src/assets/mark.svg';
const BRAND_COLOR = '#0B5D8A';
const IOS_ASSET_DIRECTORY = 'ios/Keelmark/Images.xcassets';
const LAUNCH_MARK_POINTS = 120;
/** Android 8 and later use the vector in mipmap-anydpi-v26 instead. */
const ANDROID_ICON_SIZES = {mdpi: 48, hdpi: 72, xhdpi: 96, xxhdpi: 144, xxxhdpi: 192};

async function writeIcon(outputPath: string, size: number) {
  const margin = size / 8;
  const mark = await sharp(MARK_PATH)
    .resize(size - 2 * margin)
    .toBuffer();
  mkdirSync(path.dirname(outputPath), {recursive: true});
  await sharp({create: {width: size, height: size, channels: 3, background: BRAND_COLOR}})
    .composite([{input: mark}])
    .removeAlpha()
    .toFile(outputPath);
}

async function generateIcons() {
  for (const [density, size] of Object.entries(ANDROID_ICON_SIZES)) {
    await writeIcon(`android/app/src/main/res/mipmap-${density}/ic_launcher.png`, size);
  }
  await writeIcon(`${IOS_ASSET_DIRECTORY}/AppIcon.appiconset/icon.png`, 1024);
  for (const scale of [2, 3]) {
    await sharp(MARK_PATH)
      .resize(LAUNCH_MARK_POINTS * scale)
      .toFile(`${IOS_ASSET_DIRECTORY}/LaunchMark.imageset/mark@${scale}x.png`);
  }
}

void generateIcons();

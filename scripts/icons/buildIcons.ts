/** Writes the launcher icons and splash screens of both native projects. */
import {execSync} from 'node:child_process';
import {mkdir, writeFile} from 'node:fs/promises';
import path from 'node:path';

import sharp, {type Sharp} from 'sharp';

import {colors} from '@/constants/colors';

import {
  BACKGROUND_LAYER,
  CANVAS_SIZE,
  clipToCircle,
  createSvgDocument,
  drawMarkLayer,
} from './drawIcon';

const ANDROID_RESOURCE_DIRECTORY = 'android/app/src/main/res';
const ANDROID_DENSITIES = {mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4};
const ANDROID_LEGACY_SIZE_DP = 48;

const IOS_ICON_DIRECTORY = 'ios/CabinAtlas/Images.xcassets/AppIcon.appiconset';
const IOS_ICON_SLOTS = [
  {idiom: 'iphone', sizesPt: [20, 29, 40, 60], scales: [2, 3]},
  {idiom: 'ipad', sizesPt: [20, 29, 40], scales: [1, 2]},
  {idiom: 'ipad', sizesPt: [76, 83.5], scales: [2]},
  {idiom: 'ios-marketing', sizesPt: [1024], scales: [1]},
];

const SPLASH_DIRECTORY = 'build/splash';
const SPLASH_LOGO_WIDTH_DP = 120;

const MARK_SIZE = 76;
/** A launcher shows the middle two thirds of an adaptive icon. */
const ADAPTIVE_MARK_SIZE = (MARK_SIZE * 2) / 3;

const ICON_LAYERS = BACKGROUND_LAYER + drawMarkLayer(MARK_SIZE);

function renderLayers(layers: string, sizePx: number): Sharp {
  return sharp(Buffer.from(createSvgDocument(layers, sizePx)));
}

async function writePng(filePath: string, image: Sharp) {
  await mkdir(path.dirname(filePath), {recursive: true});
  await image.png({compressionLevel: 9}).toFile(filePath);
}

async function writeAndroidIcons() {
  const adaptiveLayers = {
    background: BACKGROUND_LAYER,
    foreground: drawMarkLayer(ADAPTIVE_MARK_SIZE),
    monochrome: drawMarkLayer(ADAPTIVE_MARK_SIZE, {isMonochrome: true}),
  };
  for (const [density, scale] of Object.entries(ANDROID_DENSITIES)) {
    const directory = `${ANDROID_RESOURCE_DIRECTORY}/mipmap-${density}`;
    await writePng(
      `${directory}/ic_launcher.png`,
      renderLayers(clipToCircle(ICON_LAYERS), ANDROID_LEGACY_SIZE_DP * scale),
    );
    for (const [name, layer] of Object.entries(adaptiveLayers)) {
      await writePng(
        `${directory}/ic_launcher_${name}.png`,
        renderLayers(layer, CANVAS_SIZE * scale),
      );
    }
  }
}

async function writeIosIcons() {
  const images = [];
  for (const {idiom, sizesPt, scales} of IOS_ICON_SLOTS) {
    for (const sizePt of sizesPt) {
      for (const scale of scales) {
        const filename = `icon-${sizePt * scale}.png`;
        // The App Store rejects an icon with an alpha channel.
        const image = renderLayers(ICON_LAYERS, sizePt * scale).removeAlpha();
        await writePng(`${IOS_ICON_DIRECTORY}/${filename}`, image);
        const size = `${sizePt}x${sizePt}`;
        images.push({filename, idiom, scale: `${scale}x`, size});
      }
    }
  }
  const contents = {images, info: {author: 'xcode', version: 1}};
  await writeFile(
    `${IOS_ICON_DIRECTORY}/Contents.json`,
    `${JSON.stringify(contents, null, 2)}\n`,
  );
}

async function writeSplashScreens() {
  const logoPath = `${SPLASH_DIRECTORY}/source.svg`;
  await mkdir(SPLASH_DIRECTORY, {recursive: true});
  await writeFile(
    logoPath,
    createSvgDocument(drawMarkLayer(CANVAS_SIZE), CANVAS_SIZE),
  );
  execSync(
    `react-native-bootsplash generate ${logoPath} --platforms=android,ios --background="${colors.display.background}" --logo-width=${SPLASH_LOGO_WIDTH_DP} --assets-output=${SPLASH_DIRECTORY}`,
    {stdio: 'inherit'},
  );
}

async function buildIcons() {
  await writeAndroidIcons();
  await writeIosIcons();
  await writeSplashScreens();
}

buildIcons();

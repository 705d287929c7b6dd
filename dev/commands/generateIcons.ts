/** `npm run icons`: writes every iOS and Android icon from dev/icons/icon.svg. */
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { renderIcon, type IconVariant } from '../icons/renderIcon';

const IOS_CATALOG_DIRECTORY = 'ios/Platen/Images.xcassets';
const ANDROID_RESOURCE_DIRECTORY = 'android/app/src/main/res';

/** In points on iOS and in dp on Android. */
const LAUNCH_ICON_SIZE = 112;

interface IosImageGroup {
  idiom: string;
  sizesPt: number[];
  scales: number[];
}

const IOS_APP_ICONS: IosImageGroup[] = [
  { idiom: 'iphone', sizesPt: [20, 29, 40, 60], scales: [2, 3] },
  { idiom: 'ipad', sizesPt: [20, 29, 40, 76], scales: [1, 2] },
  { idiom: 'ipad', sizesPt: [83.5], scales: [2] },
  { idiom: 'ios-marketing', sizesPt: [1024], scales: [1] },
];

const IOS_LAUNCH_ICONS: IosImageGroup[] = [
  { idiom: 'universal', sizesPt: [LAUNCH_ICON_SIZE], scales: [1, 2, 3] },
];

const ANDROID_SCALES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };

const ANDROID_ICONS: { type: string; name: string; variant: IconVariant; sizeDp: number }[] = [
  { type: 'mipmap', name: 'ic_launcher', variant: 'rounded', sizeDp: 48 },
  { type: 'mipmap', name: 'ic_launcher_round', variant: 'circle', sizeDp: 48 },
  { type: 'mipmap', name: 'ic_launcher_foreground', variant: 'foreground', sizeDp: 108 },
  { type: 'mipmap', name: 'ic_launcher_monochrome', variant: 'monochrome', sizeDp: 108 },
  { type: 'drawable', name: 'launch_icon', variant: 'rounded', sizeDp: LAUNCH_ICON_SIZE },
];

async function writeOutput(filePath: string, content: Buffer | string): Promise<void> {
  await mkdir(path.dirname(filePath), { recursive: true });
  await writeFile(filePath, content);
}

async function writeIosImageSet(
  setName: string,
  variant: IconVariant,
  groups: IosImageGroup[],
): Promise<void> {
  const directory = path.join(IOS_CATALOG_DIRECTORY, setName);
  const entries = groups.flatMap(({ idiom, sizesPt, scales }) =>
    sizesPt.flatMap(sizePt => scales.map(scale => ({ idiom, sizePt, scale }))),
  );
  const images = [];
  for (const { idiom, sizePt, scale } of entries) {
    const filename = `icon-${sizePt * scale}.png`;
    await writeOutput(path.join(directory, filename), await renderIcon(variant, sizePt * scale));
    const size = setName.endsWith('.appiconset') ? `${sizePt}x${sizePt}` : undefined;
    images.push({ filename, idiom, scale: `${scale}x`, size });
  }
  const contents = JSON.stringify({ images, info: { author: 'xcode', version: 1 } }, null, 2);
  await writeOutput(path.join(directory, 'Contents.json'), `${contents}\n`);
}

async function writeAndroidIcons(): Promise<void> {
  for (const [density, scale] of Object.entries(ANDROID_SCALES)) {
    for (const { type, name, variant, sizeDp } of ANDROID_ICONS) {
      const filePath = path.join(ANDROID_RESOURCE_DIRECTORY, `${type}-${density}`, `${name}.png`);
      await writeOutput(filePath, await renderIcon(variant, sizeDp * scale));
    }
  }
}

void Promise.all([
  writeIosImageSet('AppIcon.appiconset', 'square', IOS_APP_ICONS),
  writeIosImageSet('LaunchIcon.imageset', 'rounded', IOS_LAUNCH_ICONS),
  writeAndroidIcons(),
]);

import {mkdir, writeFile} from 'node:fs/promises';
import {dirname} from 'node:path';
import sharp from 'sharp';
import {GRID, disc, silhouette, square, van, type Shape} from './drawing';

const ANDROID = 'android/app/src/main/res';
const IOS = 'ios/Vanside/Images.xcassets';
const LAUNCHER_PIXELS = {mdpi: 48, hdpi: 72, xhdpi: 96, xxhdpi: 144, xxxhdpi: 192};

async function save(path: string, content: string | Buffer) {
  await mkdir(dirname(path), {recursive: true});
  await writeFile(path, content);
}

/** `span` is how much of the grid's middle the picture shows. */
function picture(shapes: Shape[], span: number, pixels: number) {
  const margin = (GRID - span) / 2;
  const paths = shapes.map(({fill, path}) => `<path fill="${fill}" d="${path}"/>`).join('');
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${pixels}" height="${pixels}"
    viewBox="${margin} ${margin} ${span} ${span}" fill-rule="evenodd">${paths}</svg>`;
  return sharp(Buffer.from(svg)).png();
}

function vectorDrawable(shapes: Shape[], span: number, dp: number) {
  const shift = (span - GRID) / 2;
  const paths = shapes.map(
    ({fill, path}) =>
      `<path android:fillColor="${fill}" android:fillType="evenOdd" android:pathData="${path}" />`,
  );
  return `<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="${dp}dp" android:height="${dp}dp"
    android:viewportWidth="${span}" android:viewportHeight="${span}">
    <group android:translateX="${shift}" android:translateY="${shift}">
        ${paths.join('\n        ')}
    </group>
</vector>
`;
}

const saveCatalog = (folder: string, images: object[]) =>
  save(
    `${folder}/Contents.json`,
    `${JSON.stringify({images, info: {author: 'xcode', version: 1}}, null, 2)}\n`,
  );

async function drawAndroidIcons() {
  await save(`${ANDROID}/drawable/ic_launcher_foreground.xml`, vectorDrawable(van, GRID, GRID));
  await save(
    `${ANDROID}/drawable/ic_launcher_monochrome.xml`,
    vectorDrawable(silhouette, GRID, GRID),
  );
  await save(`${ANDROID}/drawable/ic_notification.xml`, vectorDrawable(silhouette, 56, 24));
  for (const [density, pixels] of Object.entries(LAUNCHER_PIXELS)) {
    const icon = await picture([disc, ...van], 72, pixels).toBuffer();
    await save(`${ANDROID}/mipmap-${density}/ic_launcher.png`, icon);
  }
}

async function drawIosIcons() {
  const folder = `${IOS}/AppIcon.appiconset`;
  const slots = [20, 29, 40, 60]
    .flatMap(points => [2, 3].map(scale => ({idiom: 'iphone', points, scale})))
    .concat({idiom: 'ios-marketing', points: 1024, scale: 1});
  const images = slots.map(async ({idiom, points, scale}) => {
    const filename = `icon-${points}@${scale}x.png`;
    // The App Store refuses an icon that has an alpha channel.
    const icon = picture([square, ...van], 72, points * scale).removeAlpha();
    await save(`${folder}/${filename}`, await icon.toBuffer());
    return {filename, idiom, scale: `${scale}x`, size: `${points}x${points}`};
  });
  await saveCatalog(folder, await Promise.all(images));
}

async function drawIosLaunchPicture() {
  const folder = `${IOS}/LaunchVan.imageset`;
  const images = [2, 3].map(async scale => {
    const filename = `van@${scale}x.png`;
    await save(`${folder}/${filename}`, await picture(van, GRID, 288 * scale).toBuffer());
    return {filename, idiom: 'universal', scale: `${scale}x`};
  });
  await saveCatalog(folder, await Promise.all(images));
}

await Promise.all([drawAndroidIcons(), drawIosIcons(), drawIosLaunchPicture()]);

import {readdir} from 'node:fs/promises';
import {basename} from 'node:path';
import {parseArgs} from 'node:util';
import type {Scene} from '../scenes/scene';
import {withPreview} from '../support/with-preview';
import {captureScene} from './capture';
import {VARIANTS} from './variants';

const SCENES_DIRECTORY = new URL('../scenes/', import.meta.url);

const {values, positionals: scenePrefixes} = parseArgs({
  allowPositionals: true,
  options: {variants: {type: 'string', default: Object.keys(VARIANTS).join()}},
});

async function loadScenes() {
  const fileNames = (await readdir(SCENES_DIRECTORY)).filter(name => name !== 'scene.ts');
  const scenesByFeature = fileNames.map(async fileName => {
    const {scenes}: {scenes: Scene[]} = await import(new URL(fileName, SCENES_DIRECTORY).href);
    return scenes.map(scene => ({scene, id: `${basename(fileName, '.ts')}/${scene.name}`}));
  });
  return (await Promise.all(scenesByFeature)).flat();
}

const selectedScenes = (await loadScenes()).filter(
  ({id}) => scenePrefixes.length === 0 || scenePrefixes.some(prefix => id.startsWith(prefix)),
);
const selectedVariants = Object.entries(VARIANTS).filter(([name]) =>
  values.variants.split(',').includes(name),
);
const captures = selectedScenes.flatMap(({scene, id}) =>
  selectedVariants
    .filter(([, variant]) => scene.hasDataStates || !variant.isDataState)
    .map(([name, variant]) => ({scene, variant, path: `screenshots/${id}.${name}.png`})),
);
if (captures.length === 0) throw new Error(`No scene matches: ${process.argv.slice(2).join(' ')}`);

await withPreview(async context => {
  for (const capture of captures) {
    const problems = await captureScene(context, capture).catch(error => [String(error)]);
    console.log([capture.path, ...problems].join('\n  '));
    if (problems.length > 0) process.exitCode = 1;
  }
});

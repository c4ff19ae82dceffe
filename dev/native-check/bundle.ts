import assert from 'node:assert/strict';
import {readFileSync, statSync} from 'node:fs';
import {join, relative} from 'node:path';
import {run, runReactNative, type Platform} from './run';

const SERVER_URL = 'https://vanside.example';
const MAX_MEGABYTES = 8;
const SHIPS = /^(src\/|contract\/src\/|node_modules\/|index\.js|app\.json|global\.css|__prelude__)/;

const hermesc = join(
  'node_modules/hermes-compiler/hermesc',
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin',
  'hermesc',
);

/** Builds the release bundle as Gradle or Xcode would, and gives its bytecode's size in MB. */
export function checkBundle(platform: Platform, folder: string): number {
  const bundle = join(folder, `${platform}.js`);
  runReactNative(
    [
      'bundle',
      `--platform=${platform}`,
      '--dev=false',
      '--minify=false',
      '--entry-file=index.js',
      `--bundle-output=${bundle}`,
      `--sourcemap-output=${bundle}.map`,
      `--assets-dest=${folder}`,
    ],
    {VANSIDE_SERVER_URL: SERVER_URL},
  );

  const {sources} = JSON.parse(readFileSync(`${bundle}.map`, 'utf8')) as {sources: string[]};
  const strays = sources
    .map(source => relative('.', source))
    .filter(path => !SHIPS.test(path) || path.includes('.test.'));
  assert.deepEqual(strays, [], `The ${platform} bundle holds files that must not ship.`);
  assert.ok(
    readFileSync(bundle, 'utf8').includes(SERVER_URL),
    `The ${platform} bundle lacks the server's address.`,
  );

  run(hermesc, ['-O', '-w', '-emit-binary', '-output-source-map', '-out', `${bundle}.hbc`, bundle]);
  const megabytes = statSync(`${bundle}.hbc`).size / 1e6;
  assert.ok(
    megabytes < MAX_MEGABYTES,
    `The ${platform} bytecode is ${megabytes} MB. The limit is ${MAX_MEGABYTES}.`,
  );
  return megabytes;
}

import assert from 'node:assert/strict';
import {readFileSync, statSync} from 'node:fs';
import {join, relative} from 'node:path';
import {run, runReactNative, type Platform} from './run';

const SERVER_URL = 'https://vanside.example';
const MAX_MEGABYTES = 8;
const SHIPS = /^(src\/|contract\/src\/|node_modules\/|index\.js|app\.json|global\.css|__prelude__)/;

// The kit's Pressable uses this class, so NativeWind's compiled rules must have it as a key.
const COMPILED_STYLE_KEY = '"active:opacity-60":';

const hermesc = join(
  'node_modules/hermes-compiler/hermesc',
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin',
  'hermesc',
);

/** Builds the release bundle as Gradle or Xcode would, and gives its bytecode's size in MB. */
export function checkBundle(platform: Platform, outputDirectory: string): number {
  const bundle = join(outputDirectory, `${platform}.js`);
  runReactNative(
    [
      'bundle',
      `--platform=${platform}`,
      '--dev=false',
      '--minify=false',
      '--entry-file=index.js',
      `--bundle-output=${bundle}`,
      `--sourcemap-output=${bundle}.map`,
      `--assets-dest=${outputDirectory}`,
    ],
    {VANSIDE_SERVER_URL: SERVER_URL},
  );

  const {sources} = JSON.parse(readFileSync(`${bundle}.map`, 'utf8')) as {sources: string[]};
  const unexpectedSources = sources
    .map(source => relative('.', source))
    .filter(path => !SHIPS.test(path) || path.includes('.test.'));
  assert.deepEqual(unexpectedSources, [], `The ${platform} bundle holds files that must not ship.`);
  const bundleSource = readFileSync(bundle, 'utf8');
  assert.ok(
    bundleSource.includes(COMPILED_STYLE_KEY),
    `The ${platform} bundle has no NativeWind rule ${COMPILED_STYLE_KEY}`,
  );
  assert.ok(
    bundleSource.includes(SERVER_URL),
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

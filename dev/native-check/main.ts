import {mkdirSync, rmSync} from 'node:fs';
import {resolve} from 'node:path';
import {checkBundle} from './bundle';
import {checkAutolinking, checkCodegen} from './libraries';
import {checkPermissions} from './permissions';
import {PLATFORMS} from './run';

const folder = resolve('.cache/native-check');
rmSync(folder, {recursive: true, force: true});
mkdirSync(folder, {recursive: true});

const libraries = checkAutolinking();
console.log(`✓ ${libraries.length} native libraries link on both phones`);

checkPermissions(libraries);
console.log('✓ The projects declare the permissions that the adapters need, and no others');

for (const platform of PLATFORMS) {
  checkCodegen(platform, folder);
  console.log(`✓ ${platform}: codegen accepts every library`);
  const megabytes = checkBundle(platform, folder);
  console.log(
    `✓ ${platform}: ${megabytes.toFixed(1)} MB of Hermes bytecode, with nothing from dev/`,
  );
}

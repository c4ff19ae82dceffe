import assert from 'node:assert/strict';
import {existsSync, readFileSync} from 'node:fs';
import {join} from 'node:path';

interface Declarations {
  manifest?: string[];
  infoPlist?: string[];
  podfile?: string[];
}

/** What each adapter in src/native needs the two projects to declare. */
const NEEDS: Record<string, Declarations> = {
  socket: {manifest: ['INTERNET']},
  CameraSurface: {
    manifest: ['CAMERA'],
    infoPlist: ['NSCameraUsageDescription'],
    podfile: ['Camera'],
  },
  location: {
    manifest: ['ACCESS_COARSE_LOCATION', 'ACCESS_FINE_LOCATION'],
    infoPlist: [
      'NSLocationWhenInUseUsageDescription',
      'NSLocationAlwaysAndWhenInUseUsageDescription',
    ],
    podfile: ['LocationWhenInUse'],
  },
  notifier: {manifest: ['POST_NOTIFICATIONS'], podfile: ['Notifications']},
  'photo-picker': {infoPlist: ['NSPhotoLibraryUsageDescription']},
  background: {infoPlist: ['UIBackgroundModes', 'BGTaskSchedulerPermittedIdentifiers']},
};

/** Android grants these without asking, and connectivity and background work depend on them. */
const LIBRARIES_MAY_ADD = ['ACCESS_NETWORK_STATE', 'ACCESS_WIFI_STATE', 'WAKE_LOCK'];

const MANIFEST = 'android/app/src/main/AndroidManifest.xml';
const ANY_PERMISSION = /"android\.permission\.(\w+)"/g;

const namesIn = (path: string, pattern: RegExp) =>
  Array.from(readFileSync(path, 'utf8').matchAll(pattern), ([, name]) => name);

/** Checks that the projects declare what the adapters need, and that nothing more slips in. */
export function checkPermissions(libraries: {name: string; root: string}[]) {
  const declared = {
    manifest: namesIn(MANIFEST, /"android\.permission\.(\w+)" \/>/g),
    infoPlist: namesIn(
      'ios/Vanside/Info.plist',
      /<key>(\w+UsageDescription|UIBackgroundModes|BGTask\w+)<\/key>\s*<(?:string|array)>[^<]/g,
    ),
    podfile: namesIn('ios/Podfile', /(?<=setup_permissions\(.*)'(\w+)'/g),
  };
  for (const place of ['manifest', 'infoPlist', 'podfile'] as const) {
    const needed = Object.values(NEEDS).flatMap(needs => needs[place] ?? []);
    assert.deepEqual({[place]: declared[place].sort()}, {[place]: needed.sort()});
  }

  const settled = [...namesIn(MANIFEST, ANY_PERMISSION), ...LIBRARIES_MAY_ADD];
  for (const {name, root} of libraries) {
    const manifest = join(root, 'android/src/main/AndroidManifest.xml');
    const added = existsSync(manifest) ? namesIn(manifest, ANY_PERMISSION) : [];
    for (const permission of added) {
      assert.ok(
        settled.includes(permission),
        `${name} adds ${permission}. Remove it in ${MANIFEST}.`,
      );
    }
  }
}

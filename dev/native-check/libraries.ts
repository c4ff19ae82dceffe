import assert from 'node:assert/strict';
import {PLATFORMS, run, runReactNative, type Platform} from './run';

interface Library {
  name: string;
  root: string;
  platforms: Record<Platform, object | null>;
}

interface Autolinking {
  project: {android: {applicationId: string} | null; ios: {xcodeProject: object | null} | null};
  dependencies: Record<string, Library>;
}

/** Gives the native libraries, having checked that both projects will link each one. */
export function checkAutolinking(): Library[] {
  const {project, dependencies} = JSON.parse(runReactNative(['config'])) as Autolinking;
  assert.equal(project.android?.applicationId, 'app.vanside');
  assert.ok(project.ios?.xcodeProject, 'Autolinking does not find the Xcode project.');

  const libraries = Object.values(dependencies);
  for (const {name, platforms} of libraries) {
    for (const platform of PLATFORMS) {
      assert.ok(platforms[platform], `${name} does not link on ${platform}.`);
    }
  }
  return libraries;
}

export function checkCodegen(platform: Platform, folder: string) {
  const script = 'node_modules/react-native/scripts/generate-codegen-artifacts.js';
  run(process.execPath, [script, '-p', '.', '-t', platform, '-o', folder]);
}

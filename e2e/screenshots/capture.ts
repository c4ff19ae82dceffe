import {expect, type Route} from '@playwright/test';
import type {Scene} from '../scenes/scene';
import {findAxeViolations} from '../support/axe';
import type {OpenPhone, Phone} from '../support/phone';
import type {TestServer} from '../support/server';
import {isInterceptedRead, type Variant} from './variants';

interface CaptureContext {
  openPhone: OpenPhone;
  server: TestServer;
}

async function findLogin(server: TestServer, {role, loginName}: Scene, variant: Variant) {
  if (!role) return undefined;
  if (!variant.usesEmptyFleet) return server.demoLogin(loginName ?? role);
  const fleet = await server.createFleet({people: {person: {name: 'Robin Alvarez', role}}});
  return fleet.person;
}

/** Takes screenshots until two in a row are equal, so that no animation is caught halfway. */
async function takeStableScreenshot(phone: Phone, path: string) {
  let previous: Buffer | undefined;
  async function isUnchanged() {
    const current = await phone.screenshot({path});
    const isEqual = previous?.equals(current);
    previous = current;
    return isEqual;
  }
  await expect.poll(isUnchanged, {message: 'a stable screenshot', intervals: [200]}).toBe(true);
}

/** Writes the screenshot to `path` and returns the accessibility violations on it. */
export async function captureScene(
  {openPhone, server}: CaptureContext,
  {scene, variant, path}: {scene: Scene; variant: Variant; path: string},
) {
  const {interceptRead} = variant;
  const phone = await openPhone(await findLogin(server, scene, variant), {
    ...variant.options,
    permissions: scene.permissions,
    interceptRequest:
      interceptRead &&
      ((route: Route) => (isInterceptedRead(route) ? interceptRead(route) : route.continue())),
  });
  phone.setDefaultTimeout(20_000);

  try {
    const tabBar = phone.getByRole('tablist', {includeHidden: true}).last();
    await (scene.role ? tabBar : phone.button('Send code')).waitFor();
    await variant.prepare?.(phone);
    await scene.navigate?.(phone, server);
    if (variant.showsLoading) {
      await phone.screenshot({path});
    } else {
      await phone.getByRole('progressbar', {name: 'Loading'}).first().waitFor({state: 'hidden'});
      await takeStableScreenshot(phone, path);
    }
    return await findAxeViolations(phone);
  } catch (error) {
    await phone.screenshot({path});
    throw error;
  } finally {
    await phone.context().close();
  }
}

import {readFile} from 'node:fs/promises';
import {routes} from '@vanside/contract';
import {createLinkClient} from '../server/test/link-keys';
import {expect, test, type Fleet, type Phone, type TestServer} from './support';

const clip = await readFile(new URL('../dev/demo/clips/hard-braking.mp4', import.meta.url));

async function createEventWithClip(server: TestServer, {dispatcher, driver}: Fleet) {
  const event = await dispatcher.call(routes.createSafetyEvent, {
    body: {
      clientId: crypto.randomUUID(),
      driverId: driver.id,
      type: 'hard_brake',
      occurredAt: new Date().toISOString(),
      severity: 'High',
    },
  });
  const link = await createLinkClient(server, dispatcher, ['safety']);
  await link.call(routes.linkSafetyVideo, {params: {externalId: event.externalId}, raw: clip});
}

async function openEvent(phone: Phone) {
  await phone.openTab('Safety');
  await phone.button(/^Hard braking/).click();
}

async function openSafetyReviews(phone: Phone) {
  await phone.openTab('Reviews');
  await phone.getByRole('radio', {name: /^Safety/}).click();
}

const getCurrentTime = (phone: Phone) =>
  phone.locator('video').evaluate((video: HTMLVideoElement) => video.currentTime);

test('acceptance check 10: a fleet without the camera integration has no video section', async ({
  server,
  openPhone,
}) => {
  const fleet = await server.createFleet({cameraIntegration: false});
  await createEventWithClip(server, fleet);
  const phone = await openPhone(fleet.driver);

  await openEvent(phone);

  await expect(phone.button('Mark as reviewed')).toBeVisible();
  await expect(phone.locator('video')).toHaveCount(0);
  await expect(phone.getByText(/video/i)).toHaveCount(0);
});

test('a driver controls the playback of a clip', async ({server, fleet, openPhone}) => {
  await createEventWithClip(server, fleet);
  const phone = await openPhone(fleet.driver);
  const video = phone.locator('video');
  await openEvent(phone);

  await test.step('play advances the time', async () => {
    await phone.button('Play').click();
    await expect(phone.getByRole('slider')).toHaveAttribute('aria-valuetext', /^0:0[1-9] of 0:12/);
  });
  await test.step('a tap on the middle of the bar seeks there', async () => {
    await phone.button('Pause').click();
    await phone.getByRole('slider').click();
    await expect.poll(() => getCurrentTime(phone)).toBeCloseTo(6, 0);
  });
  await test.step('half speed sets the rate', async () => {
    await phone.getByRole('switch', {name: 'Half speed'}).click();
    await expect(video).toHaveJSProperty('playbackRate', 0.5);
  });
  await test.step('full screen keeps the position', async () => {
    await phone.button('Full screen').click();
    await phone.button('Exit full screen').click();
    expect(await getCurrentTime(phone)).toBeCloseTo(6, 0);
  });
  await test.step('leaving the screen pauses', async () => {
    await phone.button('Play').click();
    await phone.button('Ask dispatch about this').click();
    await expect(video).toHaveJSProperty('paused', true);
    await expect(video).toHaveJSProperty('ended', false);
  });
});

test('playback resumes from the same position after its URL expires', async ({
  server,
  fleet,
  openPhone,
}) => {
  await createEventWithClip(server, fleet);
  const phone = await openPhone(fleet.driver);
  // The first URL serves a third of the clip, and its request for the rest is held.
  const firstPart = clip.subarray(0, Math.floor(clip.length / 3));
  let firstUrl = '';
  let expireFirstUrl = () => {};
  const expiry = new Promise<void>(resolve => (expireFirstUrl = resolve));
  await phone.route(/\/media\//, route => {
    const url = route.request().url();
    if (url === firstUrl) return expiry.then(() => route.fulfill({status: 401}));
    if (firstUrl) return route.continue();
    firstUrl = url;
    const headers = {'Content-Range': `bytes 0-${firstPart.length - 1}/${clip.length}`};
    return route.fulfill({status: 206, contentType: 'video/mp4', headers, body: firstPart});
  });
  await openEvent(phone);
  await phone.button('Play').click();
  await expect.poll(() => getCurrentTime(phone)).toBeGreaterThan(1.5);
  await expect(phone.getByRole('progressbar', {name: 'Loading video'})).toBeVisible();

  expireFirstUrl();

  await expect(phone.locator('video')).not.toHaveAttribute('src', firstUrl);
  const getResumePosition = () =>
    phone
      .locator('video')
      .evaluate(({played}: HTMLVideoElement) => played.length && played.start(0));
  await expect.poll(getResumePosition).toBeGreaterThan(1);
});

test("a driver's dispute reaches dispatch, and the decision comes back", async ({
  server,
  fleet,
  openPhone,
}) => {
  await createEventWithClip(server, fleet);
  const [driverPhone, staffPhone] = await Promise.all([
    openPhone(fleet.driver),
    openPhone(fleet.dispatcher),
  ]);

  await openEvent(driverPhone);
  await driverPhone.button('Dispute').click();
  await driverPhone.button('Someone cut me off').click();
  await driverPhone.button('Send dispute').click();

  await openSafetyReviews(staffPhone);
  await staffPhone.button(/^Hard braking.*Disputed/).click();
  await expect(staffPhone.text('Someone cut me off.')).toBeVisible();
  await staffPhone.button('Dismiss').click();
  await staffPhone.field('Comment').fill('You had no choice.');
  await staffPhone.button('Dismiss event').click();

  await expect(driverPhone.text('You had no choice.')).toBeVisible();
  await expect(driverPhone.text("Dismissed, so it doesn't count toward your score")).toBeVisible();
});

test('staff log an event and start a write-up from it', async ({fleet, openPhone}) => {
  const phone = await openPhone(fleet.dispatcher);
  await openSafetyReviews(phone);

  await phone.button('Add safety events').click();
  await phone.button(/^Log an event/).click();
  await phone.button(/^Driver:/).click();
  await phone.getByRole('radio', {name: fleet.driver.name}).click();
  await phone.button(/^What happened:/).click();
  await phone.getByRole('radio', {name: 'Speeding'}).click();
  await phone.button('Log event').click();
  await phone.button(/^Speeding/).click();
  await phone.button('Start a write-up').click();

  await expect(phone.getByRole('textbox').first()).toHaveValue(/Type: Speeding/);
});

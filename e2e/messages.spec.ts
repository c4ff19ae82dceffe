import {DAY_MS} from '@vanside/contract';
import {expect, test, type Phone} from './support';
import {listMessageBodies, openThread, sendMessages} from './support/messages';

const buildBodies = (count: number) =>
  Array.from({length: count}, (_, index) => `Stop ${index + 1}`);

const getConversation = (phone: Phone) => phone.getByRole('log', {name: 'Conversation'});

async function typeAndSend(phone: Phone, body: string) {
  await phone.field('Message').fill(body);
  await phone.button('Send').click();
}

test('acceptance check 7: a message sent in airplane mode arrives exactly once', async ({
  fleet,
  openPhone,
}) => {
  const phone = await openPhone(fleet.driver);
  await openThread(phone, 'Messages', 'Dispatch');
  await phone.setAirplane(true);

  await typeAndSend(phone, 'Stuck at the gate');
  await expect(phone.text('Sending…')).toBeVisible();
  expect(await listMessageBodies(fleet.driver)).toEqual([]);

  await phone.setAirplane(false);
  await expect(phone.text(/ · Sent$/)).toBeVisible();
  await expect(phone.text('Sending…')).toBeHidden();
  await expect(phone.text('Stuck at the gate')).toHaveCount(1);
  expect(await listMessageBodies(fleet.driver)).toEqual(['Stuck at the gate']);
});

test('a message whose ack is dropped is stored once after a restart', async ({
  fleet,
  openPhone,
}) => {
  const phone = await openPhone(fleet.driver);
  let isDropping = true;
  let ackCount = 0;
  await phone.routeWebSocket(/\/socket$/, socket => {
    socket.connectToServer().onMessage(text => {
      const {type} = JSON.parse(String(text));
      if (type === 'message.ack') ackCount++;
      if (!isDropping || type === 'ready') socket.send(text);
    });
  });
  await phone.restart();
  await openThread(phone, 'Messages', 'Dispatch');
  await expect(phone.text('No messages yet')).toBeVisible();
  await phone.button('Running late').click();
  await expect.poll(() => ackCount).toBe(1);
  await expect(phone.text('Sending…')).toBeVisible();

  isDropping = false;
  await phone.restart();
  await openThread(phone, 'Messages', 'Dispatch');

  await expect.poll(() => ackCount).toBe(2);
  await expect(phone.text(/ · Sent$/)).toBeVisible();
  await expect(phone.text('Sending…')).toBeHidden();
  expect(await listMessageBodies(fleet.driver)).toEqual(['Running late']);
});

test('ten messages queued under a wrong clock keep their order on both sides', async ({
  fleet,
  openPhone,
}) => {
  const bodies = buildBodies(10);
  const [driverPhone, staffPhone] = await Promise.all([
    openPhone(fleet.driver),
    openPhone(fleet.dispatcher),
  ]);
  await openThread(staffPhone, 'Inbox', fleet.driver.name);
  await openThread(driverPhone, 'Messages', 'Dispatch');
  await driverPhone.setAirplane(true);
  for (const [index, body] of bodies.entries()) {
    await driverPhone.clock.setSystemTime(Date.now() - (index + 1) * DAY_MS);
    await typeAndSend(driverPhone, body);
  }

  await driverPhone.setAirplane(false);

  await expect.poll(() => listMessageBodies(fleet.driver)).toEqual(bodies);
  for (const phone of [driverPhone, staffPhone]) {
    // The list recycles its rows, so DOM order can differ from visual order.
    const listBodiesTopDown = () =>
      phone
        .text(/^Stop \d+$/)
        .evaluateAll(elements =>
          elements
            .sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)
            .map(element => element.textContent),
        );
    await expect.poll(listBodiesTopDown).toEqual(bodies);
  }
});

test('a captioned photo reaches the dispatcher, who opens it full screen', async ({
  fleet,
  openPhone,
}) => {
  const [driverPhone, staffPhone] = await Promise.all([
    openPhone(fleet.driver),
    openPhone(fleet.dispatcher),
  ]);
  await openThread(driverPhone, 'Messages', 'Dispatch');
  await driverPhone.button('Take a photo').click();
  await driverPhone.button('Take photo').click();
  await driverPhone.button('Use photo').click();
  await expect(driverPhone.button('Remove photo')).toBeVisible();
  await typeAndSend(driverPhone, 'Cracked mirror');

  await openThread(staffPhone, 'Inbox', fleet.driver.name);
  await expect(getConversation(staffPhone)).toContainText('Cracked mirror');
  await staffPhone.button('View photo').click();
  await expect(staffPhone.getByRole('dialog').locator('img')).toBeAttached();
});

test('an older page loads without moving the visible messages', async ({
  fleet,
  server,
  openPhone,
}) => {
  await sendMessages(server, fleet.dispatcher, fleet.driver, buildBodies(80));
  const phone = await openPhone(fleet.driver);
  const olderPageRequest = new Promise<{continue(): Promise<void>}>(resolve => {
    void phone.route(/before=/, resolve);
  });
  await openThread(phone, 'Messages', 'Dispatch');
  await expect(phone.text('Stop 80')).toBeInViewport();
  await getConversation(phone).hover();
  await expect(async () => {
    await phone.mouse.wheel(0, -5_000);
    await expect(phone.getByLabel('Loading older messages')).toBeInViewport({timeout: 500});
  }).toPass();
  const positionBefore = await phone.text('Stop 35').boundingBox();

  await (await olderPageRequest).continue();

  await expect(phone.text('Stop 30')).toBeVisible();
  await expect.poll(() => phone.text('Stop 35').boundingBox()).toEqual(positionBefore);
});

test('a new message shows a pill instead of scrolling a reader away from a search match', async ({
  fleet,
  server,
  openPhone,
}) => {
  await sendMessages(server, fleet.driver, fleet.driver, buildBodies(80));
  const phone = await openPhone(fleet.dispatcher);
  await phone.openTab('Inbox');
  await phone.getByPlaceholder('Name or message').fill('stop 12');
  await phone.button(/Stop 12/).click();
  await expect(phone.text('Stop 12')).toBeInViewport();
  await expect(phone.button('Go to the latest message')).toBeVisible();

  await sendMessages(server, fleet.driver, fleet.driver, ['Route finished']);

  await expect(phone.button('1 new message')).toBeVisible();
  await expect(phone.text('Stop 12')).toBeInViewport();
  await phone.button('1 new message').click();
  await expect(phone.text('Route finished')).toBeInViewport();
});

test('the sender of an announcement sees who has read it', async ({fleet, openPhone}) => {
  const [driverPhone, staffPhone] = await Promise.all([
    openPhone(fleet.driver),
    openPhone(fleet.dispatcher),
  ]);
  await staffPhone.openTab('Inbox');
  await staffPhone.button('Announcements').click();
  await staffPhone.button('New announcement').click();
  await staffPhone.field('Announcement').fill('Load-out moved to lane C');
  await staffPhone.button('Send to 2 drivers').click();
  await staffPhone.button('Send').click();
  await expect(staffPhone.text('Read by 0 of 2')).toBeVisible();

  await openThread(driverPhone, 'Messages', 'Dispatch');

  await expect(getConversation(driverPhone)).toContainText('Load-out moved to lane C');
  await expect(staffPhone.text('Read by 1 of 2')).toBeVisible();
});

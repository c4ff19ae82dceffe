import {expect, test} from './support';
import {onPageError} from './support/page-errors';

test.beforeEach(({page, pageErrors}) => onPageError(page, error => pageErrors.push(error)));

test('a wide window has two phones, each with its own sign-in and signal', async ({
  page,
  stack,
  server,
}) => {
  const [driver, dispatcher] = await Promise.all([
    server.demoLogin('Driver'),
    server.demoLogin('Dispatcher'),
  ]);
  await page.goto(stack.previewUrl);
  const driverPhone = page.getByTitle('Driver’s phone').contentFrame();
  const staffPhone = page.getByTitle('Staff phone').contentFrame();

  for (const [{name}, phone] of [
    [driver, driverPhone],
    [dispatcher, staffPhone],
  ] as const) {
    await page.getByLabel('Test logins').getByRole('button', {name}).click();
    await expect(phone.getByRole('tablist', {includeHidden: true}).last()).toBeAttached();
  }

  await page.getByRole('region', {name: 'Driver’s phone'}).getByRole('switch').check();
  await page.reload();
  await expect(driverPhone.getByText(/offline/i).first()).toBeVisible();
  await expect(staffPhone.getByRole('tablist', {includeHidden: true}).last()).toBeAttached();
  await expect(staffPhone.getByText(/offline/i)).toHaveCount(0);
});

test('a phone-sized window shows one app, with the panel a tap away', async ({
  page,
  stack,
  server,
}) => {
  const {name} = await server.demoLogin('HR');
  await page.setViewportSize({width: 390, height: 844});
  await page.goto(stack.previewUrl);
  await expect(page.getByRole('button', {name: 'Send code'})).toBeVisible();

  await page.getByRole('button', {name: 'Test panel'}).click();
  await page.getByRole('button', {name}).click();
  await expect(page.getByRole('tablist', {includeHidden: true}).last()).toBeAttached();
});

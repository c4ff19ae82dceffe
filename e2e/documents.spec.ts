import {routes} from '@vanside/contract';
import {issueWriteUp, signAs} from '../server/test/documents';
import {expect, test, type Phone} from './support';
import {getFleetDate} from './support/fleet-date';
import {selectDate} from './support/select-date';

async function openSignaturePad(phone: Phone) {
  await phone.button(/^1 document to sign/).click();
  await phone.button('Sign').click();
}

test('acceptance check 9: Confirm is disabled until a signature is drawn, and then signs', async ({
  fleet,
  openPhone,
}) => {
  await issueWriteUp(fleet.dispatcher, fleet.driver);
  const phone = await openPhone(fleet.driver);
  const pad = phone.getByTestId('signature-surface');
  await openSignaturePad(phone);
  await expect(phone.button('Confirm')).toBeDisabled();

  await pad.click();
  await expect(phone.button('Clear')).toBeEnabled();
  await expect(phone.button('Confirm')).toBeDisabled();

  await phone.drawSignature();
  await expect(phone.button('Confirm')).toBeEnabled();
  await phone.button('Clear').click();
  await expect(phone.button('Confirm')).toBeDisabled();

  await phone.drawSignature();
  await phone.button('Confirm').click();
  await expect(phone.text('Signed')).toBeVisible();
  await expect(phone.text(/^Signed \w{3} \d+, \d{4} at \d+:\d\d [AP]M$/)).toBeVisible();
  await expect(pad).toBeHidden();
  await expect(phone.button('Sign')).toBeHidden();
});

test('a downward stroke does not drag the signing sheet', async ({fleet, openPhone}) => {
  await issueWriteUp(fleet.dispatcher, fleet.driver);
  const phone = await openPhone(fleet.driver);
  const pad = phone.getByTestId('signature-surface');
  await openSignaturePad(phone);
  await pad.hover();
  const initialBox = await pad.boundingBox();

  await phone.mouse.down();
  await phone.mouse.move(200, 830, {steps: 8});

  expect(await pad.boundingBox()).toEqual(initialBox);
});

test('signing offline needs a connection and keeps the drawing and comment', async ({
  fleet,
  openPhone,
}) => {
  await issueWriteUp(fleet.dispatcher, fleet.driver);
  const phone = await openPhone(fleet.driver);
  await openSignaturePad(phone);
  await phone.drawSignature();
  await phone.field('Your comment').fill('The gate was shut.');

  await phone.setAirplane(true);
  await phone.button('Confirm').click();
  await expect(phone.text(/^Signing needs a connection/)).toBeVisible();

  await phone.setAirplane(false);
  await phone.button('Confirm').click();
  await expect(phone.text('Seal matches')).toBeVisible();
  await expect(phone.text('The gate was shut.')).toBeVisible();
});

test('a plan issued from a starting text reaches the driver as previewed', async ({
  fleet,
  openPhone,
}) => {
  const dueDate = getFleetDate(14);
  const phone = await openPhone(fleet.dispatcher);
  await phone.openTab('Documents');
  await phone.button('Issue document').click();
  await phone.button(/^Driver:/).click();
  await phone.getByRole('dialog').getByText(fleet.driver.name).click();
  await phone.getByRole('radio', {name: 'Action plan'}).click();
  await phone.button('Vehicle care').click();
  await phone.field('Text').fill('The van came back with no fuel.');
  await selectDate(phone, 'Due date', dueDate);
  await phone.button('Preview').click();
  await expect(phone.text('The van came back with no fuel.')).toBeVisible();
  await phone.button('Issue').click();

  await expect(phone.text(`Issued by ${fleet.dispatcher.name}`)).toBeVisible();
  const {items} = await fleet.driver.call(routes.listDocuments);
  expect(items).toMatchObject([
    {
      kind: 'CorrectiveAction',
      body: 'The van came back with no fuel.',
      goals: expect.stringContaining('Return the van clean'),
      dueDate,
    },
  ]);
});

test('a driver shares the PDF of a signed document', async ({fleet, openPhone}) => {
  await signAs(fleet.driver, await issueWriteUp(fleet.hr, fleet.driver));
  const phone = await openPhone(fleet.driver);
  await phone.button('Documents').click();
  await phone.button(/^Write-up/).click();

  const {name, content} = await phone.receiveShared(phone.button('Save or share PDF'));

  expect(name).toBe(`write-up-${getFleetDate(0)}.pdf`);
  expect(content.toString('latin1')).toMatch(/^%PDF-/);
});

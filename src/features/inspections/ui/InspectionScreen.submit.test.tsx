import {fireEventAsync, screen} from '@testing-library/react-native';
import {DAY_MS, ITEM_LABELS, MINUTE_MS, routes} from '@vanside/contract';
import {buildEmptyToday} from '../../../../test/home-fixtures';
import {INSPECTION_DATE, PERFORMED_AT, buildInspection} from '../../../../test/inspection-fixtures';
import {stubNodeHandles} from '../../../../test/node-handles';
import {renderApp} from '../../../../test/render-app';
import {refusal} from '../../../../test/scripted-server';
import {answerMe, testMe} from '../../../../test/sessions';
import {createTestPhone, type TestPhone} from '../../../../test/test-phone';
import {
  advanceTime,
  fillField,
  pressLabel,
  pressText,
  setOnline,
} from '../../../../test/user-actions';

let phone: TestPhone;

const getSubmittedBodies = () =>
  phone.server.requestsTo(routes.submitInspection).map(({body}) => body);

async function fillPassingForm(odometer = '48312') {
  await pressLabel('Start inspection');
  await fillField('Odometer (mi)', odometer);
  for (const label of Object.values(ITEM_LABELS)) await pressLabel(`${label}: Pass`);
}

async function failMirrorsWithPhoto() {
  await pressLabel('Mirrors: Fail');
  await fillField('Mirrors note', 'Cracked');
  for (const label of ['Add photo of mirrors', 'Take photo', 'Use photo']) await pressLabel(label);
}

beforeEach(() => {
  stubNodeHandles();
  jest.useFakeTimers({now: new Date(PERFORMED_AT)});
  phone = createTestPhone();
  answerMe(phone);
  phone.server.answer(routes.getToday, buildEmptyToday(INSPECTION_DATE));
  phone.server.answer(routes.submitInspection, buildInspection());
});

describe('an inspection submitted offline at 23:55', () => {
  beforeEach(async () => {
    // UTC+14 is a different zone from that of the machine that runs the test.
    const offsets = [{from: '2000-01-01T00:00:00Z', minutes: 14 * 60}];
    jest.setSystemTime(new Date('2027-01-07T23:55:00+14:00'));
    phone.server.answer(routes.getMe, () =>
      testMe({clock: {now: new Date().toISOString(), offsets}}),
    );
    await renderApp(phone);
    await fillPassingForm();
    await setOnline(phone, false);
    await pressLabel('Submit inspection');
  });

  async function reconnectAfterMidnight() {
    await advanceTime(15 * MINUTE_MS);
    phone.server.answer(routes.getToday, buildEmptyToday('2027-01-08'));
    await setOnline(phone, true);
    await advanceTime(1000);
  }

  it('shows as Done only until midnight', async () => {
    expect(screen.getByText('Done')).toBeOnTheScreen();

    await advanceTime(15 * MINUTE_MS);

    expect(screen.getByText('Due')).toBeOnTheScreen();
  });

  it('keeps its performedAt when it syncs at 00:10', async () => {
    await reconnectAfterMidnight();

    const performedAt = expect.stringMatching(/^2027-01-07T09:55.*Z$/);
    expect(getSubmittedBodies()).toMatchObject([{performedAt}]);
  });

  it('leaves the new day Due when it syncs at 00:10', async () => {
    await reconnectAfterMidnight();

    expect(screen.getByText('Due')).toBeOnTheScreen();
  });
});

it("submits a reading below the van's last only after confirmation", async () => {
  const van = {vanId: 'V-218', odometer: 48_207, inspectedAt: PERFORMED_AT, defects: []};
  phone.server.answer(routes.listVans, {items: [van]});
  await renderApp(phone);
  await fillPassingForm('48200');
  await pressLabel('Choose van');
  await pressLabel('V-218');

  await pressLabel('Submit inspection');
  expect(getSubmittedBodies()).toEqual([]);

  await pressLabel("Yes, it's right");
  expect(getSubmittedBodies()).toMatchObject([{vanId: 'V-218', odometer: 48_200}]);
});

it('clears a form that was left open overnight', async () => {
  await renderApp(phone);
  await fillPassingForm();

  jest.setSystemTime(Date.now() + DAY_MS);
  await advanceTime(MINUTE_MS);

  expect(screen.getByText('0 of 6 checked')).toBeOnTheScreen();
});

it('opens a past inspection offline from the cached history', async () => {
  const items = [buildInspection({date: '2027-01-06'})];
  phone.server.answer(routes.listInspections, {items, nextCursor: null});
  await renderApp(phone);
  await pressLabel('Start inspection');
  await pressLabel('Past inspections');
  await setOnline(phone, false);

  await pressText('Yesterday');

  expect(screen.getByText('All passed')).toBeOnTheScreen();
});

describe('location', () => {
  it('is read at submit and not before', async () => {
    await renderApp(phone);
    await fillPassingForm();
    expect(phone.device.locate).not.toHaveBeenCalled();

    await pressLabel('Submit inspection');
    expect(getSubmittedBodies()).toMatchObject([{location: {latitude: 47.41}}]);
  });

  it('is not read without permission', async () => {
    phone.permissions.location = 'askable';
    await renderApp(phone);
    await fillPassingForm();
    await pressLabel('Submit inspection');

    expect(phone.device.locate).not.toHaveBeenCalled();
    expect(getSubmittedBodies()).toMatchObject([{location: null}]);
  });

  it('is omitted when there is no fix within 5 seconds', async () => {
    phone.device.locate = timeoutMs => new Promise((_, reject) => setTimeout(reject, timeoutMs));
    await renderApp(phone);
    await fillPassingForm();
    await fireEventAsync.press(screen.getByLabelText('Submit inspection'));
    await advanceTime(5000);

    expect(getSubmittedBodies()).toMatchObject([{location: null}]);
  });
});

it('explains a denied camera and links to settings', async () => {
  phone.permissions.camera = 'denied';
  await renderApp(phone);
  await pressLabel('Start inspection');
  await pressLabel('Mirrors: Fail');

  expect(screen.getByText(/^A failed item needs a photo/)).toBeOnTheScreen();
  await fireEventAsync.press(screen.getByText('Open settings'));
  expect(phone.device.permissions.openSettings).toHaveBeenCalledWith('camera');
});

it('deletes the photo of a Fail that was changed to Pass, without uploading it', async () => {
  await renderApp(phone);
  await fillPassingForm();
  await failMirrorsWithPhoto();
  await pressLabel('Mirrors: Pass');
  expect(phone.files.size).toBe(1);

  await pressLabel('Submit inspection');
  expect(phone.server.requestsTo(routes.uploadMedia)).toEqual([]);
  expect(phone.files.size).toBe(0);
});

it('restores a rejected inspection to the form, from which it can be sent again', async () => {
  phone.server.answer(routes.uploadMedia, refusal(413, 'That photo is too large.'));
  await renderApp(phone);
  await fillPassingForm();
  await failMirrorsWithPhoto();
  await pressLabel('Submit inspection');

  phone.server.answer(routes.uploadMedia, {key: 'key-1'});
  await fireEventAsync.press(screen.getByText('That photo is too large.'));
  await pressLabel('Edit and send again');
  await pressLabel('Submit inspection');

  const mirrors = {item: 'mirrors', result: 'Fail', note: 'Cracked', photoKeys: ['key-1']};
  expect(getSubmittedBodies()).toMatchObject([{items: expect.arrayContaining([mirrors])}]);
});

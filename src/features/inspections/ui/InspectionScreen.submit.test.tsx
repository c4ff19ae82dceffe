import {act, fireEventAsync, screen} from '@testing-library/react-native';
import {ITEM_LABELS, MINUTE_MS, routes} from '@vanside/contract';
import {
  INSPECTION_DATE,
  PERFORMED_AT,
  buildEmptyToday,
  buildInspection,
} from '../../../../test/inspection-fixtures';
import {renderApp} from '../../../../test/render-app';
import {refusal} from '../../../../test/scripted-server';
import {answerMe, testMe} from '../../../../test/sessions';
import {createTestPhone, type TestPhone} from '../../../../test/test-phone';

let phone: TestPhone;

const advanceTime = (ms: number) => act(() => jest.advanceTimersByTimeAsync(ms));
const getSubmittedBodies = () =>
  phone.server.requestsTo(routes.submitInspection).map(({body}) => body);

/** Also advances past the double-tap lock of a button. */
async function pressControl(label: string) {
  await fireEventAsync.press(await screen.findByLabelText(label));
  await advanceTime(500);
}

async function fillPassingForm(odometer = '48312') {
  await pressControl('Start inspection');
  await fireEventAsync.changeText(screen.getByLabelText('Odometer (mi)'), odometer);
  for (const label of Object.values(ITEM_LABELS)) await pressControl(`${label}: Pass`);
}

async function failMirrorsWithPhoto() {
  await pressControl('Mirrors: Fail');
  await fireEventAsync.changeText(screen.getByLabelText('Mirrors note'), 'Cracked');
  for (const label of ['Add photo of mirrors', 'Take photo', 'Use photo'])
    await pressControl(label);
}

beforeEach(() => {
  jest.useFakeTimers({now: new Date(PERFORMED_AT)});
  phone = createTestPhone();
  answerMe(phone);
  phone.server.answer(routes.getToday, buildEmptyToday(INSPECTION_DATE));
  phone.server.answer(routes.submitInspection, buildInspection());
});

it('reports 23:55 for an inspection synced at 00:10, and shows the new day as Due', async () => {
  // UTC+14 is a different zone from that of the machine that runs the test.
  const offsets = [{from: '2000-01-01T00:00:00Z', minutes: 14 * 60}];
  jest.setSystemTime(new Date('2027-01-07T23:55:00+14:00'));
  phone.server.answer(routes.getMe, () =>
    testMe({clock: {now: new Date().toISOString(), offsets}}),
  );
  await renderApp(phone);
  await fillPassingForm();
  await act(async () => phone.server.setOnline(false));
  await pressControl('Submit inspection');
  expect(screen.getByText('Done')).toBeOnTheScreen();

  await advanceTime(15 * MINUTE_MS);
  expect(screen.getByText('Due')).toBeOnTheScreen();
  phone.server.answer(routes.getToday, buildEmptyToday('2027-01-08'));
  await act(async () => phone.server.setOnline(true));
  await advanceTime(1000);

  const performedAt = expect.stringMatching(/^2027-01-07T09:55.*Z$/);
  expect(getSubmittedBodies()).toMatchObject([{performedAt}]);
  expect(screen.getByText('Due')).toBeOnTheScreen();
});

it("submits a reading below the van's last only after confirmation", async () => {
  const van = {vanId: 'V-218', odometer: 48_207, inspectedAt: PERFORMED_AT, defects: []};
  phone.server.answer(routes.listVans, {items: [van]});
  await renderApp(phone);
  await fillPassingForm('48200');
  await pressControl('Choose van');
  await pressControl('V-218');

  await pressControl('Submit inspection');
  expect(getSubmittedBodies()).toEqual([]);

  await pressControl("Yes, it's right");
  expect(getSubmittedBodies()).toMatchObject([{vanId: 'V-218', odometer: 48_200}]);
});

describe('location', () => {
  it('is read at submit and not before', async () => {
    await renderApp(phone);
    await fillPassingForm();
    expect(phone.device.locate).not.toHaveBeenCalled();

    await pressControl('Submit inspection');
    expect(getSubmittedBodies()).toMatchObject([{location: {latitude: 47.41}}]);
  });

  it('is not read without permission', async () => {
    phone.permissions.location = 'askable';
    await renderApp(phone);
    await fillPassingForm();
    await pressControl('Submit inspection');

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
  await pressControl('Start inspection');
  await pressControl('Mirrors: Fail');

  expect(screen.getByText(/^A failed item needs a photo/)).toBeOnTheScreen();
  await fireEventAsync.press(screen.getByText('Open settings'));
  expect(phone.device.permissions.openSettings).toHaveBeenCalledWith('camera');
});

it('deletes the photo of a Fail that was changed to Pass, without uploading it', async () => {
  await renderApp(phone);
  await fillPassingForm();
  await failMirrorsWithPhoto();
  await pressControl('Mirrors: Pass');
  expect(phone.files.size).toBe(1);

  await pressControl('Submit inspection');
  expect(phone.server.requestsTo(routes.uploadMedia)).toEqual([]);
  expect(phone.files.size).toBe(0);
});

it('restores a rejected inspection to the form, from which it can be sent again', async () => {
  phone.server.answer(routes.uploadMedia, refusal(413, 'That photo is too large.'));
  await renderApp(phone);
  await fillPassingForm();
  await failMirrorsWithPhoto();
  await pressControl('Submit inspection');

  phone.server.answer(routes.uploadMedia, {key: 'key-1'});
  await fireEventAsync.press(screen.getByText('That photo is too large.'));
  await pressControl('Edit and send again');
  await pressControl('Submit inspection');

  const mirrors = {item: 'mirrors', result: 'Fail', note: 'Cracked', photoKeys: ['key-1']};
  expect(getSubmittedBodies()).toMatchObject([{items: expect.arrayContaining([mirrors])}]);
});

import {screen} from '@testing-library/react-native';
import {routes, type NewRequest} from '@vanside/contract';
import {AxiosError} from 'axios';
import {renderApp} from '../../../../test/render-app';
import {refusal} from '../../../../test/scripted-server';
import {answerMe} from '../../../../test/sessions';
import {createTestPhone, type TestPhone} from '../../../../test/test-phone';
import {fillField, pressLabel, pressText, setOnline} from '../../../../test/user-actions';

const REASON = 'I have a fever.';

let phone: TestPhone;

const getSubmittedBodies = () =>
  phone.server.requestsTo(routes.createRequest).map(({body}) => body as NewRequest);

async function openCallOutForm() {
  await renderApp(phone);
  await pressText('Requests');
  await pressText('Call out');
}

async function fillCallOutForm() {
  await openCallOutForm();
  await fillField('Reason', REASON);
}

beforeEach(() => {
  jest.useFakeTimers();
  phone = createTestPhone();
  answerMe(phone);
  // The server receives each request, and its response is lost.
  phone.server.answer(routes.createRequest, () => Promise.reject(new AxiosError('Network Error')));
});

it('says offline that nothing was sent, and offers to call dispatch', async () => {
  await fillCallOutForm();
  await setOnline(phone, false);
  await pressText('Send call-out');
  expect(screen.getByText('Nothing was sent')).toBeOnTheScreen();

  await pressText('Call dispatch');
  expect(phone.device.openLink).toHaveBeenCalledWith('tel:+12065550100');
});

it('does not claim that nothing was sent after a lost response', async () => {
  await fillCallOutForm();
  await pressText('Send call-out');
  expect(screen.getByText('This may not have been sent')).toBeOnTheScreen();
});

it('retries with the same reason and clientId after a lost response and a restart', async () => {
  await fillCallOutForm();
  await pressText('Send call-out');
  await screen.unmountAsync();

  await openCallOutForm();
  await pressText('Send call-out');

  const [firstBody, secondBody] = getSubmittedBodies();
  expect(firstBody).toMatchObject({reason: REASON, clientId: expect.any(String)});
  expect(secondBody).toEqual(firstBody);
});

it('restores the reason when the form is reopened', async () => {
  await fillCallOutForm();
  await pressLabel('Back');

  await pressText('Call out');

  expect(screen.getByLabelText('Reason')).toHaveDisplayValue(REASON);
});

it('uses a new clientId once the reason is edited', async () => {
  await fillCallOutForm();
  await pressText('Send call-out');
  await fillField('Reason', 'My car will not start.');
  await pressText('Send call-out');

  expect(new Set(getSubmittedBodies().map(({clientId}) => clientId)).size).toBe(2);
});

it("shows the server's message for an overlapping request", async () => {
  phone.server.answer(routes.createRequest, refusal(409, 'You already called out for Jan 7.'));
  await fillCallOutForm();
  await pressText('Send call-out');
  expect(screen.getByText('You already called out for Jan 7.')).toBeOnTheScreen();
});

// Adding 24 hours would give March 15 in the first case and November 7 in the second.
it.each([
  {now: '2027-03-13T23:30:00-08:00', expectedDate: '2027-03-14'},
  {now: '2027-11-07T00:30:00-07:00', expectedDate: '2027-11-08'},
])('sends Tomorrow as $expectedDate at $now', async ({now, expectedDate}) => {
  const offsets = [
    {from: '2026-11-01T09:00:00Z', minutes: -480},
    {from: '2027-03-14T10:00:00Z', minutes: -420},
    {from: '2027-11-07T09:00:00Z', minutes: -480},
  ];
  jest.setSystemTime(new Date(now));
  answerMe(phone, {clock: {now, offsets}});

  await fillCallOutForm();
  await pressText('Tomorrow');
  await pressText('Send call-out');

  expect(getSubmittedBodies()).toMatchObject([{startDate: expectedDate}]);
});

import {fireEventAsync, screen} from '@testing-library/react-native';
import {routes, type IssuedDocument} from '@vanside/contract';
import {AxiosError} from 'axios';
import {stubNodeHandles} from '../../../../test/node-handles';
import {renderApp} from '../../../../test/render-app';
import {answerMe} from '../../../../test/sessions';
import {createTestPhone, type TestPhone} from '../../../../test/test-phone';
import {advanceTime, pressText, setOnline} from '../../../../test/user-actions';

const WRITE_UP: IssuedDocument = {
  id: 'write-up',
  driverId: 'maya',
  driverName: 'Maya Torres',
  issuerId: 'dana',
  issuerName: 'Dana Brooks',
  kind: 'WriteUp',
  body: 'Late to load-out twice.',
  goals: null,
  dueDate: null,
  status: 'Pending',
  comment: null,
  signatureKey: null,
  seal: null,
  createdAt: '2027-01-06T18:00:00.000Z',
  openedAt: null,
  declinedAt: null,
  withdrawnAt: null,
  signedAt: null,
};

const STROKE = [
  {x: 10, y: 10},
  {x: 90, y: 60},
];

let phone: TestPhone;

async function openWriteUp() {
  await renderApp(phone);
  await pressText('Documents');
  await pressText('Write-up');
}

/** Runs the app on Home for long enough to persist its cache, closes it and goes offline. */
async function syncThenGoOffline() {
  await renderApp(phone);
  await screen.findByText('Documents');
  await advanceTime(3_000);
  await screen.unmountAsync();
  await setOnline(phone, false);
}

const drawSignature = () =>
  fireEventAsync(screen.getByTestId('signature-surface'), 'change', [STROKE]);

const getSigningBodies = () => phone.server.requestsTo(routes.signDocument).map(({body}) => body);

beforeEach(() => {
  stubNodeHandles();
  jest.useFakeTimers();
  phone = createTestPhone();
  answerMe(phone);
  phone.server.answer(routes.listDocuments, {items: [WRITE_UP], nextCursor: null});
  phone.server.answer(routes.getDocument, {...WRITE_UP, trail: [], sealMatches: null});
});

describe('a document that was never opened', () => {
  it('is readable after an offline restart', async () => {
    await syncThenGoOffline();
    await openWriteUp();
    expect(screen.getByText(WRITE_UP.body)).toBeOnTheScreen();
  });

  it('is not marked as opened by the prefetch', async () => {
    await syncThenGoOffline();
    expect(phone.server.requestsTo(routes.getDocument)).toEqual([]);
  });

  it('is marked as opened on reconnect, once it was read offline', async () => {
    await syncThenGoOffline();
    await openWriteUp();
    await screen.unmountAsync();

    await renderApp(phone);
    await setOnline(phone, true);

    expect(phone.server.requestsTo(routes.getDocument)).toHaveLength(1);
  });
});

describe('after the response to signDocument is lost', () => {
  beforeEach(async () => {
    let uploadCount = 0;
    phone.server.answer(routes.uploadMedia, () => ({key: `upload-${++uploadCount}`}));
    phone.server.answer(routes.signDocument, () => Promise.reject(new AxiosError('Network Error')));
    await openWriteUp();
    await pressText('Sign');
    await drawSignature();
    await pressText('Confirm');
  });

  it('retries with the same signatureKey', async () => {
    await pressText('Confirm');
    expect(getSigningBodies()).toMatchObject([
      {signatureKey: 'upload-1'},
      {signatureKey: 'upload-1'},
    ]);
  });

  it('uploads again when the signature is redrawn', async () => {
    await pressText('Clear');
    await drawSignature();
    await pressText('Confirm');
    expect(getSigningBodies()).toMatchObject([
      {signatureKey: 'upload-1'},
      {signatureKey: 'upload-2'},
    ]);
  });
});

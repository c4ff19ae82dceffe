import {addMirrorPhoto, fillChecklist, fillFailedInspection} from '../support/inspection-actions';
import type {TextMatcher} from '../support/screen-actions';
import type {Scene} from './scene';

const createFormScene = (name: string, ...buttonNames: TextMatcher[]): Scene => ({
  name,
  role: 'Driver',
  navigate: phone => phone.pressButtons('Start inspection', ...buttonNames),
});

/** Runs offline, so that a submitted inspection never changes the shared demo data. */
const createFailedItemScene = (name: string, ...buttonNames: TextMatcher[]): Scene => ({
  name,
  role: 'Driver',
  async navigate(phone) {
    await fillFailedInspection(phone);
    await phone.setAirplane(true);
    await addMirrorPhoto(phone);
    await phone.pressButtons(...buttonNames);
  },
});

const createReviewsScene = (name: string, ...buttonNames: TextMatcher[]): Scene => ({
  name,
  role: 'Dispatcher',
  async navigate(phone) {
    await phone.openTab('Reviews');
    await phone.pressButtons(...buttonNames);
  },
});

export const scenes: Scene[] = [
  {...createFormScene('form'), loginName: 'Theo Brandt'},
  createFormScene('form-errors', 'Submit inspection'),
  createFormScene('van-sheet', 'Change van'),
  createFormScene('history', 'Past inspections'),
  createFormScene('driver-report', 'Past inspections', /Resolved/),
  {
    name: 'odometer-confirmation',
    role: 'Driver',
    async navigate(phone) {
      await phone.button('Start inspection').click();
      await phone.field('Odometer').fill('84312');
      await fillChecklist(phone);
      await phone.button('Submit inspection').click();
    },
  },
  {
    name: 'camera-denied',
    role: 'Driver',
    permissions: {camera: 'denied'},
    async navigate(phone) {
      await fillFailedInspection(phone);
      await phone.button('Submit inspection').click();
    },
  },
  createFailedItemScene('failed-item'),
  createFailedItemScene('camera', 'Add photo of mirrors'),
  createFailedItemScene('photo-viewer', 'View Mirrors photo 1'),
  createFailedItemScene('queued-report', 'Submit inspection', /^Vehicle inspection/),
  createFailedItemScene('outbox', 'Submit inspection', /waiting to send/),
  {...createReviewsScene('reviews'), hasDataStates: true},
  createReviewsScene('van-filter', 'Van'),
  createReviewsScene('resolve-sheet', 'Resolve mirrors on V-240'),
  createReviewsScene('staff-report', /Van V-240/),
  createReviewsScene('van-history', /Van V-240/, /Van history/),
];

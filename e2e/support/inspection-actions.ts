import {INSPECTION_ITEMS, ITEM_LABELS, type InspectionItem} from '@vanside/contract';
import type {Phone} from './phone';

/** Marks `failedItem` as Fail and every other item as Pass. */
export async function fillChecklist(phone: Phone, failedItem?: InspectionItem) {
  for (const item of INSPECTION_ITEMS) {
    const result = item === failedItem ? 'Fail' : 'Pass';
    await phone.getByRole('radio', {name: `${ITEM_LABELS[item]}: ${result}`}).click();
  }
}

/** Starts on Home, and leaves a form that lacks only a photo of the failed mirrors. */
export async function fillFailedInspection(phone: Phone) {
  await phone.button('Start inspection').click();
  await phone.field('Odometer').fill('48312');
  await fillChecklist(phone, 'mirrors');
  await phone.button('Cracked glass').click();
}

export async function addMirrorPhoto(phone: Phone) {
  await phone.button('Add photo of mirrors').click();
  await phone.button('Take photo').click();
  await phone.button('Use photo').click();
  await phone.button('Use photo').waitFor({state: 'hidden'});
}

import {dateInWords} from '@vanside/contract';
import dayjs from 'dayjs';
import type {Phone} from './phone';

/** Sets the date field `label` to `date`, which is at most one month from the displayed month. */
export async function selectDate(phone: Phone, label: string, date: string) {
  await phone.button(new RegExp(`^${label}:`)).click();
  const calendar = phone.getByRole('dialog', {name: label});
  const displayedMonth = dayjs(await calendar.getByText(/^\w+ \d{4}$/).innerText());
  if (displayedMonth.isBefore(date, 'month')) await phone.button('Next month').click();
  if (displayedMonth.isAfter(date, 'month')) await phone.button('Previous month').click();
  await calendar.getByRole('button', {name: dateInWords(date, 'dddd, MMMM D, YYYY')}).click();
}

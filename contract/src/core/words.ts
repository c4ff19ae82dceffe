import dayjs from 'dayjs';

// Dates and times as people read them, for screens and for the texts that the server writes.

/** "2027-01-07" → "Jan 7", or another dayjs pattern. */
export const dateInWords = (date: string, pattern = 'MMM D') => dayjs(date).format(pattern);

/** "09:50" → "9:50 AM". */
export const timeInWords = (time: string) => dayjs(`2001-01-01T${time}`).format('h:mm A');

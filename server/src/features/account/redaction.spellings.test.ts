import {expect, test} from 'vitest';
import {createRedactor} from './redaction';

const redactText = (name, text, phone = '+12065550142') =>
  createRedactor({name, phone})(text).replaceAll('[removed]', '#');

test.each([
  ['Maya Chen', "MAYA's van, said Ms. chen", "#'s van, said Ms. #"],
  ['Maya Chen', 'The kitchen in Mayagüez', 'The kitchen in Mayagüez'],
  ['Maya Chen', 'mayachen91@example.com', '#91@example.com'],
  ['Đặng Thị Nguyễn', 'Dang thi NGUYỄN 🚚 late', '# # # 🚚 late'],
  ['Jose Munoz', 'José Muñoz, café', '# #, café'],
  ['José Weiß', 'Jose\u0301 WEISS.', '# #.'],
  ['Оксана Мельник', 'ОКСАНА запізнилася', '# запізнилася'],
  ["Ana-Lee A. O'Neil", 'A call from O’Neil, or Lee ONeil', 'A call from #, or # #'],
  ['王小明', '今天王小明迟到了', '今天#迟到了'],
  ['(.*) [Sam]', 'Sam was late (twice).', '# was late (twice).'],
])('the name %s is redacted from "%s"', (name, text, expected) => {
  expect(redactText(name, text)).toBe(expected);
});

test.each([
  '+12065550142',
  '2065550142',
  '(206) 555-0142',
  '206.555.0142',
  '+1 (206) 555–0142',
  '1-206-555-0142',
  '555-0142',
])('the phone is redacted when written as %s', spelling => {
  expect(redactText('Maya Chen', `Call ${spelling} by 9.`)).toBe('Call # by 9.');
});

test('a number dialled with a leading zero is redacted in full', () => {
  expect(redactText('Maya Chen', 'Call 07700 900123.', '+447700900123')).toBe('Call #.');
});

test('other numbers are unchanged', () => {
  const text = 'Package 99555014277 and (206) 555-0143';
  expect(redactText('Maya Chen', text)).toBe(text);
});

test('an initial alone redacts nothing', () => {
  expect(redactText('J.', 'Just late.', null)).toBe('Just late.');
});

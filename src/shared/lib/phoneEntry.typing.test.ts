import {enterPhone} from './phoneEntry';

const type = (keys: string) =>
  [...keys].reduce(
    ({text, country}, key) => enterPhone(text + key, country, text),
    enterPhone('', 'US'),
  );

it.each([
  ['2065550142', 'US', '(206) 555-0142', '+12065550142'],
  ['+12065550142', 'US', '(206) 555-0142', '+12065550142'],
  ['+442079460958', 'GB', '020 7946 0958', '+442079460958'],
  ['+4915123456789', 'DE', '01512 3456789', '+4915123456789'],
  ['+525512345678', 'MX', '55 1234 5678', '+525512345678'],
])('formats %s key by key', (keys, country, text, value) => {
  expect(type(keys)).toEqual({country, text, value});
});

it.each(['206.555.0142', '1 (206) 555-0142', 'tel:+1-206-555-0142', '\u202a+1 206 555 0142\u202c'])(
  'reads a pasted %s',
  pasted => expect(enterPhone(pasted, 'US').value).toBe('+12065550142'),
);

it('lets Backspace take a digit each time, brackets and all', () => {
  let entry = type('2065550142');
  for (let press = 0; press < 10; press++)
    entry = enterPhone(entry.text.slice(0, -1), 'US', entry.text);
  expect(entry).toMatchObject({text: '', value: ''});
});

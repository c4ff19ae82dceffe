import {splitAtLinks} from './links';

const US_PHONE = '+12065550142';

const listHrefs = (body: string, userPhone = US_PHONE) =>
  splitAtLinks(body, userPhone).flatMap(segment => segment.href ?? []);

it.each([
  ['See example.com/payroll.', 'https://example.com/payroll'],
  ['Write to hr@example.com', 'mailto:hr@example.com'],
  ['Call (206) 555-0188 now', 'tel:+12065550188'],
  ['https://example.com/?phone=206-555-0188', 'https://example.com/?phone=206-555-0188'],
])('finds one link in "%s"', (body, expectedHref) => {
  expect(listHrefs(body)).toEqual([expectedHref]);
});

it("parses a national number in the user's country", () => {
  expect(listHrefs('Ring 020 7946 0018', '+442079460000')).toEqual(['tel:+442079460018']);
});

it.each(['Gate code 4821, stop 84', 'Package TBA304158926000', 'file:///etc/hosts'])(
  'finds no link in "%s"',
  body => {
    expect(listHrefs(body)).toEqual([]);
  },
);

it('preserves the text around links', () => {
  const body = 'Try example.com or (206) 555-0188, thanks 🚚';
  const texts = splitAtLinks(body, US_PHONE).map(segment => segment.text);
  expect(texts.join('')).toBe(body);
});

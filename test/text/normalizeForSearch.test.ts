import { normalizeForSearch } from '../../src/text/normalizeForSearch';

test.each([
  ['İSTANBUL', 'istanbul'],
  ['Işık', 'isik'],
  ['Şükür'.normalize('NFD'), 'sukur'],
  ['GROẞE Grüße', 'grosse grusse'],
  ['  Kur’an\r\n\u00A0okumak ', 'kuran okumak'],
  ['ٱلصَّبْرِ', 'الصبر'],
])('%j becomes %j', (text, expected) => {
  expect(normalizeForSearch(text)).toBe(expected);
});

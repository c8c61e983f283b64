import * as v from 'valibot';
import { customerEmailSchema } from '../../src/premium/customerEmail';

test.each([
  ['', null],
  ['  ', null],
  [' Ayse@Example.COM\n', 'ayse@example.com'],
  ['İrem@example.com.tr', 'irem@example.com.tr'],
  ["o'brien+ferah@example.com", "o'brien+ferah@example.com"],
  ['info@mu\u0308ller.example', 'info@müller.example'],
])('%j parses to %j', (input, expected) => {
  expect(v.parse(customerEmailSchema, input)).toBe(expected);
});

test.each([
  'ayse',
  'ayse@',
  '@example.com',
  'ayse@example',
  'ayse@example,com',
  'a b@example.com',
  'a@example..com',
])('%j is rejected', input => {
  expect(v.safeParse(customerEmailSchema, input).success).toBe(false);
});

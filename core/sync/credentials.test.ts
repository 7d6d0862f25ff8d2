import * as v from 'valibot';
import { expect, test } from 'vitest';
import { email, newEmail } from './credentials';

test.each([
  'fay@gmail.com',
  "sean.o'brien+plans@mail.example.co.uk",
  'josé@bücher.example',
  '用户@例子.中国',
  'a@3-d.xn--p1ai',
])('%s is an address', (address) => {
  expect(v.parse(newEmail, ` ${address} `)).toBe(address);
});

test.each([
  'fay@gmail,com',
  'fay@gmail',
  'fay@gmail.c',
  'fay@gmail.com.',
  'fay@gmail..com',
  'fay@.gmail.com',
  'fay@-gmail.com',
  'fay@gmail-.com',
  'fay@gmail.com;',
  'fay@192.0.2.1',
  '.fay@gmail.com',
  'fay.@gmail.com',
  'fay..may@gmail.com',
  'fay,may@gmail.com',
  '<fay@gmail.com>',
  'mailto:fay@gmail.com',
  `${'f'.repeat(65)}@gmail.com`,
])('%s makes no account, but one that has it still signs in', (address) => {
  expect([v.is(newEmail, address), v.is(email, address)]).toEqual([false, true]);
});

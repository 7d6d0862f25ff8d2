import { expect, test } from 'vitest';
import { readServerAddress } from './server-address';

test.each([
  [' Gantry.example.com ', 'https://gantry.example.com'],
  ['https://gantry.example.com/p/123/gantt', 'https://gantry.example.com'],
  ['HTTP://localhost:3000/', 'http://localhost:3000'],
  ['http://[::1]:3000', 'http://[::1]:3000'],
  ['', undefined],
  ['ana@example.com', undefined],
  ['ftp://example.com', undefined],
])('%j is the server %s', (typed, origin) => {
  expect(readServerAddress(typed)).toBe(origin);
});

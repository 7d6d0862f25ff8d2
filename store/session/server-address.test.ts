import { expect, test } from 'vitest';
import { readServerAddress, whyNoAnswer } from './server-address';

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

test.each([
  ['192.168.1.20:3000', 'localHttpsOnly', 'localTryHttp'],
  ['nas.local', 'localHttpsOnly', 'localTryHttp'],
  ['[fd12::1]:3000', 'localHttpsOnly', 'localTryHttp'],
  ['http://nas:3000', 'httpsOnly', 'localUnreachable'],
  ['http://172.20.0.2', 'httpsOnly', 'localUnreachable'],
  ['http://172.32.0.2', 'httpsOnly', 'httpsOnly'],
  ['10.example.com', 'unreachable', 'unreachable'],
])('%s is silent: %s where HTTP is blocked, %s where it is allowed locally', (typed, blocked, local) => {
  const origin = readServerAddress(typed);
  expect([whyNoAnswer(origin, () => false), whyNoAnswer(origin, (isLocal) => isLocal)]).toEqual([blocked, local]);
});

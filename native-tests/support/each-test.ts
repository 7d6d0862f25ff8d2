// Each test gets a new phone, and fails on any warning or error that it does not expect.
import AsyncStorage from '@react-native-async-storage/async-storage';
import React from 'react';
import { AppState } from 'react-native';
import { quit } from './app';
import { takeLogged } from './console';
import { resetNativeModules } from './native-modules';
import { answered, network } from './network';
import { startClock } from './time';

// React notes a stack for each element that it makes, which takes a tenth of a test's time, until it has made many.
const react = React.__CLIENT_INTERNALS_DO_NOT_USE_OR_WARN_USERS_THEY_CANNOT_UPGRADE;
Object.defineProperty(react, 'recentlyCreatedOwnerStacks', { get: () => Infinity, set() {} });

beforeEach(async () => {
  quit();
  // Recorded calls would keep every view of every test in memory.
  jest.clearAllMocks();
  startClock();
  resetNativeModules();
  Object.assign(network, { online: true, requests: [] });
  AppState.currentState = 'active';
  await AsyncStorage.clear();
});

afterEach(async () => {
  quit();
  await answered();
  jest.clearAllTimers();
  expect(takeLogged()).toEqual([]);
});

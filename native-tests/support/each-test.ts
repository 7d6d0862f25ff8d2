// Each test gets a new phone, and fails on any warning or error that it does not expect.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { AppState } from 'react-native';
import { quit } from './app';
import { takeLogged } from './console';
import { resetNativeModules } from './native-modules';
import { answered, network } from './network';
import { startClock } from './time';

// React notes a stack for each element that it makes, and Jest asks for a hundred frames.
Error.stackTraceLimit = 12;

beforeEach(async () => {
  quit();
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

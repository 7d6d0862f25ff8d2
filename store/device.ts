import { newId } from '@/platform/ids';
import { deviceStorage } from '@/platform/storage';
import { openTabChannel } from '@/platform/tabs';
import type { Device } from './workspace';

export const thisDevice: Device = {
  storage: deviceStorage,
  newId,
  now: Date.now,
  openTabChannel,
  logError: (error) => console.error(error),
};

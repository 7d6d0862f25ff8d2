import { appActivity } from '@/platform/app-activity';
import { clearCachedFiles } from '@/platform/clear-cache';
import { persistStorage } from '@/platform/persist-storage';
import { defaultServerAddress } from '@/platform/server-address';
import { secureStorage } from '@/platform/secure-storage';
import { thisDevice } from '../device';
import { HttpBackend } from '../sync/http-backend';
import { Session } from './session';

export const session = new Session({
  device: thisDevice,
  secureStorage,
  appActivity,
  defaultServer: defaultServerAddress(),
  clearCachedFiles,
  persistStorage,
  connect: (server) => new HttpBackend(server),
});

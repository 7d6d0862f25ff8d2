import { presence } from '@/platform/presence';
import { defaultServerAddress } from '@/platform/server-address';
import { vault } from '@/platform/vault';
import { thisDevice } from '../device';
import { HttpBackend } from '../sync/http-backend';
import { Session } from './session';

export const session = new Session({
  device: thisDevice,
  vault,
  presence,
  defaultServer: defaultServerAddress(),
  connect: (server) => new HttpBackend(server),
});

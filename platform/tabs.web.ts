import type * as Native from './tabs';

export const openTabChannel: typeof Native.openTabChannel = (accountId, onAnnounced) => {
  const channel = new BroadcastChannel(`gantry/${accountId}`);
  channel.onmessage = ({ data }: MessageEvent<string>) => onAnnounced(data);
  return { announce: (projectId) => channel.postMessage(projectId), close: () => channel.close() };
};

/** Tells the app's other browser tabs that a project's storage has changed. A phone runs one copy of the app. */
export interface TabChannel {
  announce(projectId: string): void;
  close(): void;
}

export const openTabChannel = (_accountId: string, _onAnnounced: (projectId: string) => void): TabChannel => ({
  announce() {},
  close() {},
});

import { useStore } from 'zustand';
import type { Locale } from '@/core/model/records';
import { usePreferences } from '@/store/preferences';
import { session } from '@/store/session/current';
import type { SessionState } from '@/store/session/session';

export const useSession = <Part>(select: (state: SessionState) => Part): Part => useStore(session.state, select);

/** The language that was picked for the account or else on this device. Null follows the device's own. */
export function useChosenLocale(): Locale | null {
  const user = useSession((state) => state.stored.account?.user);
  const onDevice = usePreferences((preferences) => preferences.locale);
  return user?.localeChosen ? user.locale : onDevice;
}

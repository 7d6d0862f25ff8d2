import { useEffect } from 'react';
import { useStore } from 'zustand';
import type { Locale } from '@/core/model/records';
import { guardClosing } from '@/platform/page';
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

/** While a form has unsaved input, a reload asks first, and the end of the session does not replace it with sign-in. */
export function useGuardUnsavedInput(unsaved: boolean): void {
  useEffect(() => {
    if (!unsaved) return;
    const releases = [session.hold(), guardClosing(() => true)];
    return () => releases.forEach((release) => release());
  }, [unsaved]);
}

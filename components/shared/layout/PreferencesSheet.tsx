import { LOCALES, type Locale } from '@/core/model/records';
import { useMessages } from '@/i18n';
import { LANGUAGE_NAMES } from '@/i18n/language';
import { shellMessages } from '@/i18n/messages/shell';
import { setPreferences, usePreferences } from '@/store/preferences';
import { session } from '@/store/session/current';
import { Choices } from '@/ui/Chip/Choices';
import { Section } from '@/ui/Layout';
import { Sheet } from '@/ui/Sheet';
import { showToast } from '@/ui/Toast';
import { useChosenLocale, useSession } from '@/components/shared/state/session';

export function PreferencesSheet() {
  const t = useMessages(shellMessages);
  const locale = useChosenLocale();
  const appearance = usePreferences((preferences) => preferences.appearance);
  const signedIn = useSession((state) => state.open !== undefined);
  const report = (saving: Promise<unknown>) =>
    void saving.catch(() => showToast({ text: t.preferenceNotSaved, error: true }));
  // An account's language is not the device's, or the next account would get it.
  const chooseLocale = (value: Locale | null) =>
    report(Promise.all([session.chooseLocale(value), setPreferences({ locale: signedIn ? null : value })]));
  const device = { value: null, label: t.followDevice };
  return (
    <Sheet title={t.preferences}>
      <Section title={t.language}>
        <Choices
          label={t.language}
          options={[device, ...LOCALES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }))]}
          value={locale}
          onChange={chooseLocale}
        />
      </Section>
      <Section title={t.appearance}>
        <Choices
          label={t.appearance}
          options={[device, ...(['light', 'dark'] as const).map((value) => ({ value, label: t[value] }))]}
          value={appearance}
          onChange={(value) => report(setPreferences({ appearance: value }))}
        />
      </Section>
    </Sheet>
  );
}

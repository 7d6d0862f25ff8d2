import { LOCALES } from '@/core/model/records';
import { useMessages } from '@/i18n';
import { LANGUAGE_NAMES } from '@/i18n/language';
import { shellMessages } from '@/i18n/messages/shell';
import { setPreferences, usePreferences, type Preferences } from '@/store/preferences';
import { session } from '@/store/session/current';
import { Choices } from '@/ui/Chip/Choices';
import { Section } from '@/ui/Layout';
import { Sheet } from '@/ui/Sheet';
import { showToast } from '@/ui/Toast';
import { useChosenLocale } from '@/components/shared/state/session';

export function PreferencesSheet() {
  const t = useMessages(shellMessages);
  const locale = useChosenLocale();
  const appearance = usePreferences((preferences) => preferences.appearance);
  const choose = (patch: Partial<Preferences>) =>
    void Promise.all([setPreferences(patch), patch.locale !== undefined && session.chooseLocale(patch.locale)]).catch(
      () => showToast({ text: t.preferenceNotSaved, error: true }),
    );
  const device = { value: null, label: t.followDevice };
  return (
    <Sheet title={t.preferences}>
      <Section title={t.language}>
        <Choices
          label={t.language}
          options={[device, ...LOCALES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }))]}
          value={locale}
          onChange={(value) => choose({ locale: value })}
        />
      </Section>
      <Section title={t.appearance}>
        <Choices
          label={t.appearance}
          options={[device, ...(['light', 'dark'] as const).map((value) => ({ value, label: t[value] }))]}
          value={appearance}
          onChange={(value) => choose({ appearance: value })}
        />
      </Section>
    </Sheet>
  );
}

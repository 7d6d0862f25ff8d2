import { useCallback, useMemo, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import type { SettingsOutcome, SpecialDayItem } from '@/core/edits/project';
import { problemAt } from '@/core/model/problems';
import { matchingNames } from '@/core/queries/search';
import type { Region } from '@/core/sync/holidays';
import type { Day } from '@/core/time/wall';
import { useFormats, useMessages } from '@/i18n';
import { commonMessages } from '@/i18n/messages/common';
import { specialDayMessages } from '@/i18n/messages/special-days';
import { useProblemText } from '@/i18n/problems';
import { haptics } from '@/platform/haptics';
import { newId } from '@/platform/ids';
import { deviceRegion } from '@/platform/region';
import { Button } from '@/ui/Button';
import { FieldMessage } from '@/ui/Field';
import { Column, Divider } from '@/ui/Layout';
import { present, useOverlay } from '@/ui/Overlay';
import { Picker } from '@/ui/Picker';
import { Sheet } from '@/ui/Sheet';
import { Skeleton } from '@/ui/Skeleton';
import { Text } from '@/ui/Text';
import { useIsWide } from '@/ui/theme';
import { Toggle } from '@/ui/Toggle';
import { PickerRow } from '@/components/shared/fields/AttributeRow';
import { useDateRangeText } from '@/components/shared/fields/useDateRangeText';
import { useSettingsEffect } from '@/components/shared/project-form/useSettingsEffect';
import { usePlan, usePref, useProject } from '@/components/shared/state/project';
import { useSession } from '@/components/shared/state/session';
import { useNow } from '@/components/shared/state/useNow';
import { asSpecialDays, declinedEarlier, holidayYears, withHolidays, yearOf } from './holidays';
import { useFetched } from './useFetched';

interface Props {
  items: readonly SpecialDayItem[];
  preview(items: readonly SpecialDayItem[]): SettingsOutcome;
  onChange(items: readonly SpecialDayItem[]): void;
}

/** The server's countries and, as special days, the holidays of the chosen country or region. It starts at the last one used, or the device's. */
function useHolidays(known: readonly SpecialDayItem[]) {
  const account = useSession((state) => state.open);
  const { locale } = useFormats();
  const [plan, now] = [usePlan(), useNow()];
  const [[first, last]] = useState(() => holidayYears(plan, now));
  const lastPlace = usePref('holidayPlace');
  const [place, setPlace] = useState(() => lastPlace ?? deviceRegion() ?? '');
  const countries = useFetched(useCallback(async () => account!.fetchCountries(locale), [account, locale]));
  const country = countries.value?.find(({ id }) => id === place.split('.')[0]);
  const load = useCallback(
    async () => asSpecialDays(await account!.fetchHolidays(place, first, last, locale), known, newId),
    [account, place, first, last, locale, known],
  );
  const days = useFetched(country && load);
  const failed = [countries, days].find((request) => request.failed);
  return {
    countries: countries.value,
    country,
    place,
    setPlace,
    days: days.value,
    isUsed: place === lastPlace,
    retry: failed?.retry,
  };
}

/** Ticks the public holidays of a country or region, for the plan's years. */
export function HolidaySheet({ items, preview, onChange }: Props) {
  const t = useMessages(specialDayMessages);
  const common = useMessages(commonMessages);
  const problemText = useProblemText();
  const effectText = useSettingsEffect();
  const rangeText = useDateRangeText();
  const project = useProject();
  const { close } = useOverlay();
  // A phone's sheet grows upwards, so a list that arrives would move Region to where Country was.
  const { height } = useWindowDimensions();
  const minHeight = useIsWide() ? undefined : height;
  const { countries, country, place, setPlace, days, isUsed, retry } = useHolidays(items);
  /** By their first days, so that a choice holds from one region to the next. */
  const [choices, setChoices] = useState<ReadonlyMap<Day, boolean>>(new Map());

  const { ticked, all, outcome } = useMemo(() => {
    const offered = days ?? [];
    const declined = new Set(isUsed ? declinedEarlier(offered, items) : []);
    const chosen = offered.filter((day) => choices.get(day.from) ?? !declined.has(day));
    const list = withHolidays(items, offered, chosen);
    return { ticked: new Set(chosen), all: list, outcome: preview(list) };
  }, [days, isUsed, choices, items, preview]);
  const problem = outcome.ok ? undefined : problemAt(outcome.problems, 'specialDays');

  function tick(some: readonly SpecialDayItem[], on: boolean) {
    setChoices(new Map([...choices, ...some.map(({ from }) => [from, on] as const)]));
  }
  function take() {
    if (problem) return haptics.refuse();
    close();
    project.setPrefs({ holidayPlace: place });
    onChange(all);
  }
  const placeRow = (label: string, icon: 'globe' | 'layers', options: readonly Region[], id: string | undefined) => (
    <PickerRow
      icon={icon}
      label={label}
      value={options.find((option) => option.id === id)?.name ?? t.choose}
      onPress={() =>
        present(
          <Picker
            title={label}
            search={(text) => matchingNames(options, text)}
            chosenIds={id ? [id] : []}
            onPick={setPlace}
          />,
        )
      }
    />
  );
  function yearGroup(year: number) {
    const ofYear = days!.filter(({ from }) => yearOf(from) === year);
    const title = t.allOf(String(year));
    return (
      <View key={year} role="group" aria-label={String(year)}>
        <Divider />
        <Toggle
          icon="calendarMonth"
          label={title}
          on={ofYear.every((day) => ticked.has(day))}
          onChange={(on) => tick(ofYear, on)}
        />
        {ofYear.map((day) => (
          <Toggle
            key={day.id}
            role="checkbox"
            label={`${rangeText(day)} · ${day.name}`}
            on={ticked.has(day)}
            onChange={(on) => tick([day], on)}
          />
        ))}
      </View>
    );
  }

  const footer = days?.length ? (
    <>
      <FieldMessage error={problemText(problem)} hint={effectText(outcome)} />
      <Button large variant="solid" label={t.take(ticked.size)} onPress={take} />
    </>
  ) : undefined;
  return (
    <Sheet title={t.holidays} width={480} footer={footer}>
      <Column $gap={12} style={{ minHeight }}>
        {countries && (
          <View>
            {placeRow(t.country, 'globe', countries, country?.id)}
            {country?.regions.length
              ? placeRow(t.region, 'layers', [{ id: country.id, name: t.wholeCountry }, ...country.regions], place)
              : null}
          </View>
        )}
        {retry && <FieldMessage error={t.needsServer} />}
        {retry && <Button label={common.retry} onPress={retry} />}
        {!retry && (!countries || (country && !days)) && <Skeleton />}
        {days?.length === 0 && <FieldMessage hint={t.noHolidays} />}
        {[...new Set(days?.map(({ from }) => yearOf(from)))].map(yearGroup)}
        <Text variant="tiny" tone="accent">
          {t.credit}
        </Text>
      </Column>
    </Sheet>
  );
}

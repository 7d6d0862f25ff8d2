import { useIsFocused } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useMessages } from '@/i18n';
import { shellMessages } from '@/i18n/messages/shell';
import { coveredProps } from '@/platform/focus';
import { useFontScale } from '@/platform/text-size';
import { IconButton } from '@/ui/Button';
import { Fill } from '@/ui/Layout';
import { useIsCramped } from '@/ui/Layout/KeyboardAvoider';
import { Text } from '@/ui/Text';
import { useIsLandscapePhone, useIsWide, useTheme } from '@/ui/theme';
import { TOP_BAR_TEXT_LIMIT } from './panel';
import { SyncBadge } from './SyncBadge';
import { SyncNotice } from './SyncNotice';
import { setDrawerOpen } from '@/components/shared/state/navigation';
import { SaveWarning } from './SaveWarning';

export const TOP_BAR_HEIGHT = 56;
/** On an upright phone, an action that leaves the title less room than this goes below it, so that no word breaks. */
const MIN_TITLE_WIDTH = 100;

/** The room that the status bar and the home bar need inside the panel. A wide window's panel stands clear of both. */
export function usePanelInsets(): { top: number; bottom: number } {
  const insets = useSafeAreaInsets();
  return useIsWide() ? { top: 0, bottom: 0 } : insets;
}

interface ScreenProps {
  title: string;
  overline?: string;
  subtitle?: string;
  /** Stands in the place of the menu button. */
  leading?: ReactNode;
  actions?: ReactNode;
  /** Lies over the top bar, and takes its place. */
  cover?: ReactNode;
  children: ReactNode;
}

/** A top bar over a screen's content. */
export function Screen({ title, overline, subtitle, leading, actions, cover, children }: ScreenProps) {
  const t = useMessages(shellMessages);
  const { accent } = useTheme();
  const wide = useIsWide();
  const sideways = useIsLandscapePhone();
  const insets = usePanelInsets();
  const cramped = useIsCramped();
  const wraps = !wide && !sideways;
  const minWidth = MIN_TITLE_WIDTH * Math.min(useFontScale(), TOP_BAR_TEXT_LIMIT);
  const first = leading ?? (!wide && <IconButton icon="menu" label={t.menu} onPress={() => setDrawerOpen(true)} />);
  return (
    <View
      style={[styles.screen, { backgroundColor: accent[1], paddingBottom: insets.bottom }]}
      {...coveredProps(!useIsFocused())}
    >
      <LinearGradient
        colors={[accent[wide ? 2 : 3], accent[1]]}
        style={[{ paddingTop: insets.top }, cramped && styles.gone]}
      >
        <View
          style={[
            styles.bar,
            wraps && styles.wrapping,
            wide && styles.wideBar,
            sideways && styles.lowBar,
            !first && styles.indented,
          ]}
          {...coveredProps(Boolean(cover))}
        >
          {first}
          <Fill style={[styles.titles, wraps && { minWidth }]}>
            {overline && (
              <Text variant="label" tone="accent" numberOfLines={1}>
                {overline}
              </Text>
            )}
            <Text
              variant={overline || !wide ? 'heading' : 'title'}
              numberOfLines={wide || subtitle ? 1 : 2}
              maxFontSizeMultiplier={TOP_BAR_TEXT_LIMIT}
              role="heading"
              aria-level={1}
            >
              {title}
            </Text>
            {subtitle && !wide && (
              <Text variant="tiny" tone="accent" numberOfLines={1}>
                {subtitle}
              </Text>
            )}
            {!wide && <SyncBadge compact />}
          </Fill>
          {subtitle && wide && (
            <Text variant="secondary" tone="accent" style={styles.aside}>
              {subtitle}
            </Text>
          )}
          {actions}
        </View>
        {cover}
      </LinearGradient>
      <SaveWarning />
      <SyncNotice />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  gone: { display: 'none' },
  bar: { minHeight: TOP_BAR_HEIGHT, paddingHorizontal: 6, flexDirection: 'row', alignItems: 'center' },
  wrapping: { flexWrap: 'wrap', alignContent: 'center', justifyContent: 'flex-end' },
  wideBar: { minHeight: 64, paddingHorizontal: 12 },
  lowBar: { minHeight: 48 },
  indented: { paddingLeft: 16 },
  titles: { paddingHorizontal: 6 },
  aside: { paddingHorizontal: 10 },
});

import { StatusBar } from 'expo-status-bar';
import { useEffect, useMemo, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useChosenLocale } from '@/components/shared/state/session';
import { LanguageProvider } from '@/i18n';
import { resolveLanguage } from '@/i18n/language';
import { describePage } from '@/platform/page';
import { useDeviceLanguageTags, useTwelveHourClock } from '@/platform/region';
import { usePreferences } from '@/store/preferences';
import { TapShield } from '@/ui/Overlay/TapShield';
import { DARK, LIGHT, ThemeProvider } from '@/ui/theme';

export function Providers({ children }: { children: ReactNode }) {
  const locale = useChosenLocale();
  const appearance = usePreferences((preferences) => preferences.appearance);
  const system = useColorScheme();
  const theme = (appearance ?? system) === 'dark' ? DARK : LIGHT;
  const tags = useDeviceLanguageTags();
  const twelveHours = useTwelveHourClock();
  const language = useMemo(() => ({ ...resolveLanguage(locale, tags), twelveHours }), [locale, tags, twelveHours]);
  useEffect(
    () => describePage({ language: language.locale, dark: theme.dark, background: theme.accent[2] }),
    [language, theme],
  );
  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: theme.accent[2] }}>
      <SafeAreaProvider>
        <KeyboardProvider>
          <ThemeProvider theme={theme}>
            <LanguageProvider language={language}>
              <StatusBar style={theme.dark ? 'light' : 'dark'} />
              <TapShield>{children}</TapShield>
            </LanguageProvider>
          </ThemeProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

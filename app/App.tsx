import { useFonts } from 'expo-font';
import { useEffect, useState } from 'react';
import { guardClosing } from '@/platform/page';
import { keepAppOffline } from '@/platform/offline-shell';
import { SignIn } from '@/components/screens/sign-in/SignIn';
import { AccountGate } from '@/components/shell/AccountGate';
import { CrashGuard } from '@/components/shell/CrashGuard';
import { Shell } from '@/components/shell/Shell';
import { loadPreferences } from '@/store/preferences';
import { session } from '@/store/session/current';
import { FONT_FILES } from '@/ui/theme';
import { ToastHost } from '@/ui/Toast/ToastHost';
import { Navigator } from './Navigator';
import { Providers } from './Providers';

void session.load();
guardClosing(() => session.state.getState().open?.workspace.hasUnsaved ?? false);
keepAppOffline();
const preferencesLoaded = loadPreferences();

export function App() {
  // With a font that fails to load, the app opens in the system's.
  const [fontsLoaded, fontError] = useFonts(FONT_FILES);
  const [hasPreferences, setHasPreferences] = useState(false);
  useEffect(() => void preferencesLoaded.then(() => setHasPreferences(true)), []);
  if (!hasPreferences || !(fontsLoaded || fontError)) return null;
  return (
    <Providers>
      <CrashGuard>
        <AccountGate signIn={<SignIn />}>
          <Shell>
            <Navigator />
          </Shell>
        </AccountGate>
      </CrashGuard>
      <ToastHost />
    </Providers>
  );
}

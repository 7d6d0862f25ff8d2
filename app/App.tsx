import { useFonts } from 'expo-font';
import { useEffect, useState } from 'react';
import { guardClosing } from '@/platform/page';
import { WorkspaceContext } from '@/components/projects/workspace';
import { CrashGuard } from '@/components/shell/CrashGuard';
import { Shell } from '@/components/shell/Shell';
import { thisDevice } from '@/store/device';
import { loadPreferences } from '@/store/preferences';
import { Workspace } from '@/store/workspace';
import { OverlayHost } from '@/ui/Overlay';
import { FONT_FILES } from '@/ui/theme';
import { ToastHost } from '@/ui/Toast';
import { Navigator } from './Navigator';
import { Providers } from './Providers';

const workspace = new Workspace('local', thisDevice);
void workspace.load();
guardClosing(() => workspace.hasUnsaved);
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
        <WorkspaceContext value={workspace}>
          <OverlayHost>
            <Shell>
              <Navigator />
            </Shell>
          </OverlayHost>
        </WorkspaceContext>
      </CrashGuard>
      <ToastHost />
    </Providers>
  );
}

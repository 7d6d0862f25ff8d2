import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Drawer } from 'react-native-drawer-layout';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useMessages } from '@/i18n';
import { commonMessages } from '@/i18n/messages/common';
import { coveredProps } from '@/platform/focus';
import { useBack } from '@/platform/keys';
import { KeyboardAvoider } from '@/ui/Layout/KeyboardAvoider';
import { useIsWide, useTheme } from '@/ui/theme';
import { dismissToast } from '@/ui/Toast';
import { PANEL_BORDER, PANEL_INSET, useSidebarWidth } from '@/components/shared/layout/panel';
import { setDrawerOpen, useCurrentRoute } from '@/components/shared/state/navigation';
import { Sidebar } from './Sidebar';

/** The sidebar and the inset panel in wide windows; a drawer beside an edge-to-edge panel on phones. */
export function Shell({ children }: { children: ReactNode }) {
  const t = useMessages(commonMessages);
  const { accent } = useTheme();
  const wide = useIsWide();
  const sidebarWidth = useSidebarWidth();
  const { top, bottom, left, right } = useSafeAreaInsets();
  const open = useCurrentRoute((route) => route.drawerOpen) && !wide;
  useBack(() => setDrawerOpen(false), open);
  // A toast would lie on the drawer's last items.
  useEffect(() => void (open && dismissToast()), [open]);
  const inset = {
    marginTop: top + PANEL_INSET,
    marginBottom: bottom + PANEL_INSET,
    marginRight: PANEL_INSET,
    borderColor: accent[5],
  };
  return (
    <KeyboardAvoider style={[styles.fill, { backgroundColor: accent[2], paddingLeft: left, paddingRight: right }]}>
      <Drawer
        open={open}
        onOpen={() => setDrawerOpen(true)}
        onClose={() => setDrawerOpen(false)}
        drawerType={wide ? 'permanent' : 'slide'}
        swipeEdgeWidth={12}
        overlayAccessibilityLabel={t.close}
        overlayStyle={styles.shade}
        drawerStyle={{
          width: wide ? sidebarWidth : 280,
          backgroundColor: accent[2],
          paddingTop: top,
          paddingBottom: bottom,
        }}
        renderDrawerContent={() => (
          <View style={[styles.fill, !wide && !open && styles.unseen]} {...coveredProps(!wide && !open)}>
            <Sidebar />
          </View>
        )}
      >
        <View role="main" style={[styles.fill, wide && [styles.panel, inset]]}>
          {children}
        </View>
      </Drawer>
    </KeyboardAvoider>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  unseen: { pointerEvents: 'none' },
  shade: { backgroundColor: 'rgba(0, 0, 0, 0.2)' },
  panel: { borderRadius: 20, borderWidth: PANEL_BORDER, overflow: 'hidden' },
});

import BottomSheet, { BottomSheetView, type BottomSheetBackgroundProps } from '@gorhom/bottom-sheet';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsClosing, useOverlay } from '../Overlay';
import { OVERLAY_SHADOW, SPRING, useTheme } from '../theme';

const MARGIN = 8;
const HANDLE_HEIGHT = 18;
const MOTION = { ...SPRING, overshootClamping: true, energyThreshold: 1e-6 };
/** A sheet that is closed while it still opens may never report it, so its layer is removed by the clock. */
const EXIT_MS = 250;

/** A floating card at the bottom of a phone, as high as its content and never higher than the room there is. */
export function BottomCard({ children, pinned }: { children: ReactNode; pinned?: boolean }) {
  const insets = useSafeAreaInsets();
  const { remove } = useOverlay();
  const closing = useIsClosing();
  const sheet = useRef<BottomSheet>(null);
  const [room, setRoom] = useState(0);
  useEffect(() => {
    if (!closing) return;
    sheet.current?.close();
    const timer = setTimeout(remove, EXIT_MS);
    return () => clearTimeout(timer);
  }, [closing, remove]);

  const bottom = insets.bottom + MARGIN;
  return (
    <View style={styles.room} onLayout={(event) => setRoom(event.nativeEvent.layout.height)}>
      {room > 0 && (
        <BottomSheet
          ref={sheet}
          detached
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          bottomInset={bottom}
          animationConfigs={MOTION}
          enablePanDownToClose={!pinned}
          enableContentPanningGesture={false}
          onClose={remove}
          style={styles.sheet}
          backgroundComponent={Background}
          handleComponent={Handle}
        >
          <BottomSheetView>
            <View style={{ maxHeight: room - insets.top - bottom - HANDLE_HEIGHT - 2 * MARGIN }}>{children}</View>
          </BottomSheetView>
        </BottomSheet>
      )}
    </View>
  );
}

function Background({ style }: BottomSheetBackgroundProps) {
  const { accent } = useTheme();
  return <View style={[style, styles.card, { backgroundColor: accent[2], borderColor: accent[5] }]} />;
}

function Handle() {
  return (
    <View style={styles.handle}>
      <View style={[styles.grip, { backgroundColor: useTheme().accent[6] }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  room: { flex: 1, width: '100%', maxWidth: 590, alignSelf: 'center', pointerEvents: 'box-none' },
  sheet: { marginHorizontal: MARGIN },
  card: { borderRadius: 30, borderWidth: 1, boxShadow: OVERLAY_SHADOW, pointerEvents: 'none' },
  handle: { height: HANDLE_HEIGHT, alignItems: 'center', justifyContent: 'flex-end', paddingBottom: 4 },
  grip: { width: 50, height: 4, borderRadius: 2 },
});

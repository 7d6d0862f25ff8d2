import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { toast, Toaster } from 'sonner-native';
import { announce } from '@/platform/announce';
import { Button } from '../Button';
import { Icon } from '../Icon';
import { useIsCovered } from '../Overlay';
import { shieldLastTap } from '../Overlay/TapShield';
import { Text } from '../Text';
import { OVERLAY_SHADOW, useTheme } from '../theme';

export interface ToastAction {
  label: string;
  onPress(): void;
}

interface Notice {
  text: string;
  /** A second, smaller line. */
  detail?: string;
  error?: boolean;
  actions?: readonly ToastAction[];
}

/** Clears a bar at the bottom of the screen. */
const OFFSET = 72;

let shownId: string | number | undefined;

export function dismissToast(): void {
  if (shownId !== undefined) toast.dismiss(shownId);
  shownId = undefined;
}

/** Shows one toast at a time, in place of the last, and reads it out. */
export function showToast(notice: Notice): void {
  dismissToast();
  shownId = toast.custom(<ToastCard {...notice} />, { duration: notice.actions || notice.error ? 7000 : 3500 });
  announce(notice.detail ? `${notice.text}. ${notice.detail}` : notice.text);
}

function ToastCard({ text, detail, error, actions = [] }: Notice) {
  const theme = useTheme();
  const scale = error ? theme.danger : theme.accent;
  const ink = { color: scale[12] };
  return (
    <View style={styles.lane}>
      <View testID="toast" style={[styles.card, { backgroundColor: scale[4], borderColor: scale[6] }]}>
        {error && <Icon name="error" colour={scale[11]} />}
        <View style={styles.text}>
          <Text variant="medium" numberOfLines={error ? undefined : 2} style={ink}>
            {text}
          </Text>
          {detail ? (
            <Text variant="secondary" style={ink}>
              {detail}
            </Text>
          ) : null}
        </View>
        {actions.map(({ label, onPress }) => (
          <Button
            key={label}
            label={label}
            look="outlined"
            hue={error ? 'danger' : 'accent'}
            onPress={() => {
              shieldLastTap();
              dismissToast();
              onPress();
            }}
          />
        ))}
      </View>
    </View>
  );
}

export function ToastHost() {
  const insets = useSafeAreaInsets();
  const keyboard = useKeyboardState(({ isVisible, height }) => (isVisible ? height : 0));
  const covered = useIsCovered();
  // A toast would lie on the buttons of a sheet that opens.
  useEffect(() => void (covered && dismissToast()), [covered]);
  return (
    <Toaster
      position="bottom-center"
      offset={Math.max(insets.bottom, keyboard) + OFFSET}
      // On iOS that overlay would keep VoiceOver from the rest of the screen while a toast shows.
      fullWindowOverlay={false}
      visibleToasts={1}
      swipeToDismissDirection="left"
    />
  );
}

const styles = StyleSheet.create({
  lane: { alignItems: 'center', paddingHorizontal: 12, pointerEvents: 'box-none' },
  card: {
    width: '100%',
    maxWidth: 440,
    minHeight: 54,
    paddingLeft: 16,
    paddingRight: 6,
    paddingVertical: 3,
    borderWidth: 2,
    borderRadius: 27,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: 8,
    boxShadow: OVERLAY_SHADOW,
  },
  text: { flexGrow: 1, flexBasis: 130, paddingVertical: 5 },
});

import { useRef } from 'react';
import { View } from 'react-native';
import { swallowClick } from '@/platform/pointer';
import { useFontScale } from '@/platform/text-size';
import { Button } from '../Button';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { OVERLAY_SHADOW, themedStyles, useTheme } from '../theme';
import { dismissToast, type ToastOptions } from '.';

/** A longer move is a swipe. The card follows a mouse, which would else click the button that it began on. */
const SLOP = 10;

/** With less room than this for the text, the buttons go below it. */
const MIN_TEXT_WIDTH = 130;

interface ToastCardProps extends ToastOptions {
  /** The mouse or the focus has come onto it. */
  onHold(): void;
  /** The mouse, the focus or a finger has left it. The library pauses for a finger, but resumes only after a swipe. */
  onRelease(): void;
}

export function ToastCard({ text, detail, error, actions = [], onHold, onRelease }: ToastCardProps) {
  const { danger } = useTheme();
  const styles = useStyles();
  const downX = useRef(0);
  const flexBasis = MIN_TEXT_WIDTH * useFontScale();
  const textStyle = error && styles.errorText;
  return (
    <View
      testID="toast"
      style={[styles.card, error && styles.error]}
      onPointerDown={({ nativeEvent }) => (downX.current = nativeEvent.pageX)}
      onPointerUp={({ nativeEvent }) => Math.abs(nativeEvent.pageX - downX.current) > SLOP && swallowClick()}
      onPointerMove={onHold}
      onPointerLeave={onRelease}
      onFocus={onHold}
      onBlur={onRelease}
      onTouchEnd={onRelease}
      onTouchCancel={onRelease}
    >
      {error && <Icon name="error" colour={danger[11]} />}
      <View style={[styles.text, { flexBasis }]}>
        <Text variant="medium" numberOfLines={error ? undefined : 4} style={textStyle}>
          {text}
        </Text>
        {detail ? (
          <Text variant="secondary" style={textStyle}>
            {detail}
          </Text>
        ) : null}
      </View>
      {actions.map(({ label, onPress }) => (
        <Button
          key={label}
          label={label}
          variant="outlined"
          hue={error ? 'danger' : 'accent'}
          onPress={() => {
            dismissToast();
            onPress();
          }}
        />
      ))}
    </View>
  );
}

const useStyles = themedStyles(({ accent, danger }) => ({
  card: {
    minHeight: 54,
    paddingLeft: 16,
    paddingRight: 6,
    paddingVertical: 3,
    borderWidth: 2,
    borderRadius: 27,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'flex-end',
    columnGap: 8,
    boxShadow: OVERLAY_SHADOW,
    backgroundColor: accent[4],
    borderColor: accent[6],
  },
  error: { backgroundColor: danger[4], borderColor: danger[6] },
  errorText: { color: danger[12] },
  text: { flexGrow: 1, paddingVertical: 5 },
}));

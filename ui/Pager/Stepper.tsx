import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAlert } from '@/platform/announce';
import { useFontScale } from '@/platform/text-size';
import { IconButton } from '../Button';
import { Text } from '../Text';
import { TOUCH_TARGET } from '../theme';
import type { PageSteps } from './steps';

interface StepperProps extends PageSteps {
  title: string;
  previousLabel: string;
  nextLabel: string;
  /** Buttons before the arrows. */
  children?: ReactNode;
}

/** With less room than this beside the buttons, at the usual text size, the title takes a line of its own. */
const TITLE_WIDTH = 80;

/** A page's title, and arrows that do what swiping it does. */
export function Stepper({ title, previousLabel, nextLabel, onPrevious, onNext, children }: StepperProps) {
  useAlert(title);
  const flexBasis = TITLE_WIDTH * useFontScale();
  return (
    <View style={styles.line}>
      <Text
        variant="heading"
        tone="accent"
        role="heading"
        aria-level={2}
        aria-live="polite"
        numberOfLines={2}
        style={[styles.title, { flexBasis }]}
      >
        {title}
      </Text>
      <View style={styles.buttons}>
        {children}
        {(onPrevious ?? onNext) && (
          <>
            <IconButton repeats icon="chevronLeft" label={previousLabel} disabled={!onPrevious} onPress={onPrevious} />
            <IconButton repeats icon="chevronRight" label={nextLabel} disabled={!onNext} onPress={onNext} />
          </>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    minHeight: TOUCH_TARGET,
    paddingLeft: 16,
    paddingRight: 6,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
  },
  title: { flexGrow: 1, marginRight: 4 },
  buttons: { flexShrink: 1, marginLeft: 'auto', flexDirection: 'row', alignItems: 'center' },
});

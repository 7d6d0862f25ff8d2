import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAlert } from '@/platform/announce';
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

/** A page's title, and arrows that do what swiping it does. */
export function Stepper({ title, previousLabel, nextLabel, onPrevious, onNext, children }: StepperProps) {
  useAlert(title);
  return (
    <View style={styles.line}>
      <Text
        variant="heading"
        tone="accent"
        role="heading"
        aria-level={2}
        aria-live="polite"
        numberOfLines={2}
        style={styles.title}
      >
        {title}
      </Text>
      {children}
      {(onPrevious ?? onNext) && (
        <>
          <IconButton repeats icon="chevronLeft" label={previousLabel} disabled={!onPrevious} onPress={onPrevious} />
          <IconButton repeats icon="chevronRight" label={nextLabel} disabled={!onNext} onPress={onNext} />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { minHeight: TOUCH_TARGET, paddingLeft: 16, paddingRight: 6, flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1, marginRight: 4 },
});

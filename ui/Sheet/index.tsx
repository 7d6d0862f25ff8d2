import { Fragment, useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useMessages } from '@/i18n';
import { commonMessages } from '@/i18n/messages/common';
import { IconButton } from '../Button';
import { Fill } from '../Layout';
import { KeyboardAvoider, useIsCramped } from '../Layout/KeyboardAvoider';
import { useOverlay } from '../Overlay';
import { Backdrop } from '../Overlay/Backdrop';
import { ScrollArea } from '../ScrollArea';
import { Text, TITLE_LIMIT } from '../Text';
import { useIsWide } from '../theme';
import { BottomCard } from './BottomCard';
import { CentredCard } from './CentredCard';

interface SheetProps {
  title: string;
  /** Stands in the place of the title, which is then only read out. */
  header?: ReactNode;
  /** Stays in view below the content, and above the keyboard. */
  footer?: ReactNode;
  width?: number;
  /** The content holds unsaved input, so the sheet stays in place under a swipe. */
  pinned?: boolean;
  /** The content brings its own list. */
  unscrolled?: boolean;
  children: ReactNode;
}

const SWIPE = 50;

function SwipeToDismiss({ children }: { children: ReactNode }) {
  const { dismiss } = useOverlay();
  const swipeDown = useMemo(
    () =>
      Gesture.Pan()
        .runOnJS(true)
        .activeOffsetY(12)
        .onEnd(({ translationY }, success) => void (success && translationY > SWIPE && dismiss())),
    [dismiss],
  );
  return (
    <GestureDetector gesture={swipeDown} userSelect="auto">
      {children}
    </GestureDetector>
  );
}

/** The floating card for `present`: a bottom sheet on phones, and centred in wide windows. */
export function Sheet({ title, header, footer, width = 500, pinned, unscrolled, children }: SheetProps) {
  const t = useMessages(commonMessages);
  const { dismiss } = useOverlay();
  const wide = useIsWide();
  const cramped = useIsCramped();
  const Grip = wide ? Fragment : SwipeToDismiss;
  const card = (
    <View role="dialog" aria-modal aria-label={title} style={styles.dialog}>
      <Grip>
        <View collapsable={false} style={styles.header}>
          {header ?? (
            <Fill style={styles.title}>
              <Text variant="title" tone="accent" maxFontSizeMultiplier={TITLE_LIMIT} role="heading" aria-level={2}>
                {title}
              </Text>
            </Fill>
          )}
          <IconButton icon="close" label={t.close} onPress={dismiss} />
        </View>
      </Grip>
      {unscrolled ? (
        children
      ) : (
        <ScrollArea style={styles.scroll} contentContainerStyle={styles.content}>
          {children}
        </ScrollArea>
      )}
      {footer && <View style={[styles.footer, cramped && styles.gone]}>{footer}</View>}
    </View>
  );
  return (
    <>
      <Backdrop />
      <KeyboardAvoider style={styles.room}>
        {wide ? (
          <CentredCard hanging width={width}>
            {card}
          </CentredCard>
        ) : (
          <BottomCard pinned={pinned}>{card}</BottomCard>
        )}
      </KeyboardAvoider>
    </>
  );
}

const styles = StyleSheet.create({
  room: { flex: 1, pointerEvents: 'box-none' },
  dialog: { flexShrink: 1, paddingBottom: 12 },
  header: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: 5,
    paddingLeft: 8,
    paddingRight: 10,
    paddingBottom: 4,
  },
  title: { paddingLeft: 12, paddingVertical: 8 },
  scroll: { flexGrow: 0, flexShrink: 1 },
  content: { paddingHorizontal: 18, paddingBottom: 8, gap: 12 },
  gone: { display: 'none' },
  footer: { paddingHorizontal: 14, paddingTop: 8, gap: 6 },
});

import type { ReactNode, Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { useMessages } from '@/i18n';
import { commonMessages } from '@/i18n/messages/common';
import { IconButton } from '../Button';
import { Fill } from '../Layout';
import { KeyboardRoom, useIsCramped } from '../Layout/KeyboardRoom';
import { useOverlay } from '../Overlay';
import { Backdrop } from '../Overlay/Backdrop';
import { ScrollArea, type Scroller } from '../ScrollArea';
import { Text } from '../Text';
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
  /** The content holds unsaved input, so the sheet cannot be swiped away. */
  pinned?: boolean;
  /** The content brings its own list. */
  unscrolled?: boolean;
  scroller?: Ref<Scroller>;
  children: ReactNode;
}

/** The floating card for `present`: a bottom sheet on phones, and centred in wide windows. */
export function Sheet({ title, header, footer, width = 500, pinned, unscrolled, scroller, children }: SheetProps) {
  const t = useMessages(commonMessages);
  const { dismiss } = useOverlay();
  const wide = useIsWide();
  const cramped = useIsCramped();
  const card = (
    <View role="dialog" aria-modal aria-label={title} style={styles.dialog}>
      <View style={styles.header}>
        {header ?? (
          <Fill style={styles.title}>
            <Text variant="title" tone="accent" role="heading" aria-level={2}>
              {title}
            </Text>
          </Fill>
        )}
        <IconButton icon="close" label={t.close} onPress={dismiss} />
      </View>
      {unscrolled ? (
        children
      ) : (
        <ScrollArea ref={scroller} style={styles.scroll} contentContainerStyle={styles.content}>
          {children}
        </ScrollArea>
      )}
      {footer && <View style={[styles.footer, cramped && styles.gone]}>{footer}</View>}
    </View>
  );
  return (
    <>
      <Backdrop />
      <KeyboardRoom style={styles.room}>
        {wide ? (
          <CentredCard hanging width={width}>
            {card}
          </CentredCard>
        ) : (
          <BottomCard pinned={pinned}>{card}</BottomCard>
        )}
      </KeyboardRoom>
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

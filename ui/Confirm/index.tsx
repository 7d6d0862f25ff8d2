import { ScrollView, StyleSheet, View } from 'react-native';
import { useMessages } from '@/i18n';
import { commonMessages } from '@/i18n/messages/common';
import { Button } from '../Button';
import { Column } from '../Layout';
import { present, useOverlay } from '../Overlay';
import { Backdrop } from '../Overlay/Backdrop';
import { CentredCard } from '../Sheet/CentredCard';
import { Text, TITLE_LIMIT } from '../Text';

interface Question {
  title: string;
  detail?: string;
  /** A `note` stands below its answer, and says what that would lead to. */
  answers: readonly { label: string; note?: string; danger?: boolean; onPress(): void }[];
  /** The label of the answer that does nothing. */
  cancel?: string;
}

function Confirm({ title, detail, answers, cancel }: Question) {
  const t = useMessages(commonMessages);
  const { close } = useOverlay();
  return (
    <>
      <Backdrop />
      <CentredCard width={350}>
        <ScrollView role="alertdialog" aria-modal aria-label={title} contentContainerStyle={styles.content}>
          <Text variant="title" tone="accent" maxFontSizeMultiplier={TITLE_LIMIT} role="heading" aria-level={2}>
            {title}
          </Text>
          {detail && <Text>{detail}</Text>}
          <Column $gap={6} style={styles.answers}>
            {answers.map(({ label, note, danger, onPress }) => (
              <View key={label}>
                <Button
                  large
                  label={label}
                  hue={danger ? 'danger' : 'accent'}
                  onPress={() => {
                    close();
                    onPress();
                  }}
                />
                {note && (
                  <Text variant="secondary" tone="accent" style={styles.note}>
                    {note}
                  </Text>
                )}
              </View>
            ))}
            <Button large variant="outlined" label={cancel ?? t.cancel} onPress={close} />
          </Column>
        </ScrollView>
      </CentredCard>
    </>
  );
}

export const ask = (question: Question): void => present(<Confirm {...question} />);

/** Asks whether unsaved input may be dropped. */
export function useAskToDiscard(): (discard: () => void) => void {
  const t = useMessages(commonMessages);
  return (discard) =>
    ask({
      title: t.discardQuestion,
      detail: t.discardDetail,
      answers: [{ label: t.discard, danger: true, onPress: discard }],
      cancel: t.keepEditing,
    });
}

const styles = StyleSheet.create({
  content: { padding: 20, paddingTop: 12, gap: 8 },
  answers: { marginTop: 8 },
  note: { textAlign: 'center', paddingVertical: 2 },
});

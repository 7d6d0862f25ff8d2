import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { createStore, useStore, type StoreApi } from 'zustand';
import type { Steps } from '@/core/files/steps';
import { useFormats } from '@/i18n';
import { present, useOnDismiss, useOverlay } from '@/ui/Overlay';
import { Backdrop } from '@/ui/Overlay/Backdrop';
import { ProgressRing } from '@/ui/ProgressRing';
import { CentredCard } from '@/ui/Sheet/CentredCard';
import { Text } from '@/ui/Text';

/** A job that is done sooner would only make the card flash. */
const SHOW_AFTER_MS = 150;
const SLICE_MS = 50;

/** Null once the job has ended. */
type Percent = StoreApi<number | null>;

function ProgressCard({ title, percent }: { title: string; percent: Percent }) {
  const formats = useFormats();
  const { remove } = useOverlay();
  const now = useStore(percent);
  useOnDismiss(() => {});
  useEffect(() => void (now === null && remove()), [now, remove]);
  return (
    <>
      <Backdrop />
      <CentredCard width={260}>
        <View role="progressbar" aria-label={title} aria-valuenow={now ?? 100} style={styles.card}>
          <ProgressRing percent={now ?? 100} size={90} thickness={7}>
            <Text variant="heading" maxFontSizeMultiplier={1.2}>
              {formats.percent(now ?? 100)}
            </Text>
          </ProgressRing>
          <Text variant="heading" tone="accent">
            {title}
          </Text>
        </View>
      </CentredCard>
    </>
  );
}

/** Runs steps that yield the share that is done, and lets the screen draw between them. */
export type RunSteps = <Result>(steps: Steps<Result>) => Promise<Result>;

/** Shows a job's progress if it takes a while. One that has no steps stays at `from` percent. */
export async function withProgress<Result>(
  title: string,
  job: (run: RunSteps) => Promise<Result>,
  from = 0,
): Promise<Result> {
  const percent: Percent = createStore<number | null>(() => from);
  const timer = setTimeout(() => present(<ProgressCard title={title} percent={percent} />), SHOW_AFTER_MS);
  const run: RunSteps = async (steps) => {
    for (let sliceEnd = performance.now() + SLICE_MS; ;) {
      const step = steps.next();
      if (step.done) return step.value;
      if (performance.now() < sliceEnd) continue;
      percent.setState(Math.floor(step.value * 99), true);
      await new Promise((resume) => setTimeout(resume));
      sliceEnd = performance.now() + SLICE_MS;
    }
  };
  try {
    return await job(run);
  } finally {
    clearTimeout(timer);
    percent.setState(null, true);
  }
}

const styles = StyleSheet.create({ card: { padding: 24, paddingTop: 16, gap: 12, alignItems: 'center' } });

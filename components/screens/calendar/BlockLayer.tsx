import { memo, useLayoutEffect, useMemo, useRef, useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import type { Block } from '@/core/calendar/day';
import { dragResult, STEP_MINUTES } from '@/core/calendar/drag';
import { useFormats } from '@/i18n';
import { Box, Words } from '@/platform/marks';
import { useScrollLock } from '@/platform/pointer';
import { useFontScale } from '@/platform/text-size';
import { Text, TYPE } from '@/ui/Text';
import { NEARLY_CLEAR, OVERLAY_SHADOW, TOUCH, translucent, useTheme } from '@/ui/theme';
import { useOpenEditor } from '@/components/shared/editor/useOpenEditor';
import { useProjectState } from '@/components/shared/state/project';
import { BlockDragger, type BlockDrag, type DragSource } from './BlockDragger';
import { boxOf, EDGE_REACH, GUTTER, hasHandle, heightOf } from './geometry';
import { nameStyles, useTaskLook, type TaskLook } from './look';

const LINE = 18;
const ROOMY = 200;
const nameStyle = nameStyles(TYPE.chip);

interface BlockProps {
  block: Block;
  gridWidth: number;
  lineHeight: number;
  look: TaskLook;
  lifted: boolean;
  onOpen(id: string): void;
}

const BlockView = memo(function BlockView({ block, gridWidth, lineHeight, look, lifted, onOpen }: BlockProps) {
  const { accent } = useTheme();
  const { task } = block;
  const box = boxOf(block, gridWidth);
  const lines = Math.max(1, Math.floor((box.height - 6) / lineHeight));
  const texts = [look.name(task), look.when(task), look.notes(task)].filter(Boolean);
  // What has no line of its own follows on the last, where that is wide enough.
  const shown = texts.slice(0, lines);
  if (box.width > ROOMY) shown[shown.length - 1] = texts.slice(shown.length - 1).join(' · ');
  const each = lines >= 2 * shown.length ? 2 : 1;
  return (
    <>
      {hasHandle(block) && (
        <Box look={styles.reach} place={{ ...box, top: box.top + box.height, height: EDGE_REACH }} />
      )}
      <Pressable
        testID={`calendar-block-${task.id}`}
        role="button"
        aria-label={look.label(task)}
        onPress={() => onOpen(task.id)}
        // A short block takes taps below itself too. Blocks come in order of start, so the next one lies on top.
        style={[styles.target, box, lifted && styles.lifted]}
      >
        {({ pressed }) => (
          <Box look={styles.block} place={{ height: box.height, backgroundColor: accent[1] }}>
            <Box look={styles.face} place={look.ground(task, pressed)}>
              {shown.map((text, index) => (
                <Words key={index} look={index ? styles.details : nameStyle(task)} place={look.ink} lines={each}>
                  {text}
                </Words>
              ))}
              {hasHandle(block) && (
                <Box
                  testID={`calendar-handle-${task.id}`}
                  look={styles.handle}
                  place={{ backgroundColor: accent[11] }}
                />
              )}
            </Box>
          </Box>
        )}
      </Pressable>
    </>
  );
});

/** Where the block would land, and the times that it would get. */
function Preview({ drag: { block, grip, minutes }, gridWidth }: { drag: BlockDrag; gridWidth: number }) {
  const { select } = useTheme();
  const formats = useFormats();
  const look = useTaskLook();
  const calendar = useProjectState((state) => state.plan.calendar);
  const { task } = block;
  const { after, changesDay } = dragResult(calendar, task, grip, minutes);
  const from = grip === 'move' ? block.from + minutes : block.from;
  const to = grip === 'move' ? block.to + minutes : Math.max(block.to + minutes, from + STEP_MINUTES);
  const box = boxOf({ ...block, from, to }, gridWidth);
  const when = changesDay ? formats.span(after, calendar) : look.when(after);
  const labelAt = grip === 'move' && block.first ? from : to;
  return (
    <View style={[StyleSheet.absoluteFill, styles.passive]}>
      <View style={[styles.preview, box, { backgroundColor: translucent(select[9], 0.2), borderColor: select[9] }]} />
      <Text
        testID="calendar-drag"
        variant="chip"
        tone="inverse"
        style={[styles.times, { top: Math.max(0, heightOf(labelAt) - 30), backgroundColor: select[12] }]}
      >
        {grip === 'move' ? when : `${when} · ${formats.duration(after.durationValue, after.durationUnit)}`}
      </Text>
    </View>
  );
}

/**
 * Blocks over the hour grid, with one gesture for all of them. Touches between them reach the grid and scroll it.
 * With `afterHold`, a touch on a block scrolls too, unless it rests first.
 */
export function BlockLayer({ afterHold = false, ...source }: DragSource & { afterHold?: boolean }) {
  const look = useTaskLook();
  const openEditor = useOpenEditor();
  const fontScale = useFontScale();
  const view = useRef<View>(null);
  const [drag, setDrag] = useState<BlockDrag>();
  const [dragger] = useState(() => new BlockDragger(source, setDrag));
  useLayoutEffect(() => dragger.use(source));
  const gesture = useMemo(() => dragger.gesture(afterHold), [dragger, afterHold]);
  useScrollLock(view, () => dragger.drag !== undefined);
  const { blocks, width } = source;
  return (
    <GestureDetector gesture={gesture} touchAction={afterHold ? 'pan-y' : 'none'}>
      <View ref={view} collapsable={false} style={[styles.layer, { width }]}>
        {blocks.map((block) => (
          <BlockView
            key={block.task.id}
            block={block}
            gridWidth={width}
            lineHeight={LINE * fontScale}
            look={look}
            lifted={block.task.id === drag?.block.task.id}
            onOpen={openEditor}
          />
        ))}
        {drag && <Preview drag={drag} gridWidth={width} />}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', top: 0, bottom: 0, left: GUTTER, pointerEvents: 'box-none' },
  passive: { pointerEvents: 'none', zIndex: 2 },
  reach: { position: 'absolute', backgroundColor: NEARLY_CLEAR },
  target: { position: 'absolute', minHeight: TOUCH, borderRadius: 6, zIndex: 1, backgroundColor: NEARLY_CLEAR },
  block: { paddingRight: 2, paddingBottom: 1, borderRadius: 6 },
  lifted: { opacity: 0.45 },
  face: {
    position: 'relative',
    flex: 1,
    paddingHorizontal: 5,
    paddingTop: 1,
    borderLeftWidth: 3,
    borderRadius: 6,
    overflow: 'hidden',
  },
  details: { ...TYPE.secondary, fontSize: 12, lineHeight: LINE, textAlign: 'left' },
  handle: { position: 'absolute', bottom: 0, left: '50%', marginLeft: -12, width: 24, height: 3, borderRadius: 2 },
  preview: { position: 'absolute', borderWidth: 2, borderRadius: 6 },
  times: {
    position: 'absolute',
    left: 4,
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderRadius: 12,
    boxShadow: OVERLAY_SHADOW,
  },
});

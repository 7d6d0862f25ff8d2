import { memo, useLayoutEffect, useMemo, useRef, useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import type { Block } from '@/core/calendar/day';
import type { Day } from '@/core/time/wall';
import { Box, BoxText } from '@/platform/Box';
import { useScrollLock } from '@/platform/pointer';
import { useFontScale } from '@/platform/text-size';
import { tapOnly } from '@/ui/Overlay/TapShield';
import { TEXT_STYLES } from '@/ui/Text';
import { NEARLY_CLEAR, TOUCH_TARGET, useTheme } from '@/ui/theme';
import { BlockDragger, type BlockDrag, type DragSource } from './BlockDragger';
import { DragPreview } from './DragPreview';
import { boxOf, EDGE_REACH, GUTTER, hasHandle } from './geometry';
import { nameStyles, useTaskDisplay, type TaskDisplay } from './useTaskDisplay';

const LINE = 18;
const ROOMY = 200;
const nameStyle = nameStyles(TEXT_STYLES.chip);

interface BlockProps {
  block: Block;
  gridWidth: number;
  lineHeight: number;
  display: TaskDisplay;
  lifted: boolean;
  onOpen(id: string): void;
}

const BlockView = memo(function BlockView({ block, gridWidth, lineHeight, display, lifted, onOpen }: BlockProps) {
  const { accent } = useTheme();
  const { task } = block;
  const box = boxOf(block, gridWidth);
  const lines = Math.max(1, Math.floor((box.height - 6) / lineHeight));
  const texts = [display.name(task), display.when(task), display.notes(task)].filter(Boolean);
  // Texts that get no line of their own are appended to the last line, if the block is wide enough.
  const shown = texts.slice(0, lines);
  if (box.width > ROOMY) shown[shown.length - 1] = texts.slice(shown.length - 1).join(' · ');
  const each = lines >= 2 * shown.length ? 2 : 1;
  return (
    <>
      {hasHandle(block) && (
        <Box baseStyle={styles.reach} inlineStyle={{ ...box, top: box.top + box.height, height: EDGE_REACH }} />
      )}
      <Pressable
        testID={`calendar-block-${task.id}`}
        role="button"
        aria-label={display.label(task)}
        onPress={tapOnly(() => onOpen(task.id))}
        // A short block takes taps below itself too. Blocks come in order of start, so the next one lies on top.
        style={[styles.target, box, lifted && styles.lifted]}
      >
        {({ pressed }) => (
          <Box baseStyle={styles.block} inlineStyle={{ height: box.height, backgroundColor: accent[1] }}>
            <Box baseStyle={styles.face} inlineStyle={display.tint(task, pressed)}>
              {shown.map((text, index) => (
                <BoxText
                  key={index}
                  baseStyle={index ? styles.details : nameStyle(task)}
                  inlineStyle={display.textColour}
                  lines={each}
                >
                  {text}
                </BoxText>
              ))}
              {hasHandle(block) && (
                <Box
                  testID={`calendar-handle-${task.id}`}
                  baseStyle={styles.handle}
                  inlineStyle={{ backgroundColor: accent[11] }}
                />
              )}
            </Box>
          </Box>
        )}
      </Pressable>
    </>
  );
});

interface LayerProps extends DragSource {
  day: Day;
  afterHold?: boolean;
  visibleTop(): number;
}

/**
 * Blocks over the hour grid, with one gesture for all of them. Touches between them reach the grid and scroll it.
 * With `afterHold`, a touch on a block scrolls too, unless it rests first.
 */
export function BlockLayer({ day, afterHold = false, visibleTop, ...source }: LayerProps) {
  const display = useTaskDisplay();
  const fontScale = useFontScale();
  const view = useRef<View>(null);
  const [drag, setDrag] = useState<BlockDrag>();
  const [dragger] = useState(() => new BlockDragger(source, setDrag));
  useLayoutEffect(() => dragger.use(source));
  const gesture = useMemo(() => dragger.gesture(afterHold), [dragger, afterHold]);
  useScrollLock(view, () => dragger.gripped !== undefined);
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
            display={display}
            lifted={block.task.id === drag?.block.task.id}
            onOpen={source.onTap}
          />
        ))}
        {drag && <DragPreview drag={drag} day={day} gridWidth={width} visibleTop={visibleTop} />}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', top: 0, bottom: 0, left: GUTTER, pointerEvents: 'box-none' },
  reach: { position: 'absolute', backgroundColor: NEARLY_CLEAR },
  target: { position: 'absolute', minHeight: TOUCH_TARGET, borderRadius: 6, zIndex: 1, backgroundColor: NEARLY_CLEAR },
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
  details: { ...TEXT_STYLES.secondary, fontSize: 12, lineHeight: LINE, textAlign: 'left' },
  handle: { position: 'absolute', bottom: 0, left: '50%', marginLeft: -12, width: 24, height: 3, borderRadius: 2 },
});

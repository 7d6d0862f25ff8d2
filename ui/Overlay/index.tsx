import { createContext, memo, use, useEffect, useEffectEvent, useMemo, useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { coveredProps, trapFocus } from '@/platform/focus';
import { useBack } from '@/platform/keys';
import { closeLayer, removeLayer, useLayers, type Layer } from './stack';

export { dismissLayers, present, UNLESS_COVERED, useIsCovered } from './stack';

interface Controls {
  /** Starts the exit. */
  close(): void;
  /** Closes, unless the content wants to ask first. */
  dismiss(): void;
  /** Ends the exit, or skips it. */
  remove(): void;
  setDismiss(handler: () => void): void;
  /** Whether the layer takes input, so that its shortcuts may act. */
  isOnTop(): boolean;
  isOpen(): boolean;
}

const ControlsContext = createContext<Controls | null>(null);
const ClosingContext = createContext(false);

/** For the content of a layer. */
export const useOverlay = (): Controls => use(ControlsContext)!;
export const useIsClosing = (): boolean => use(ClosingContext);

/** Replaces what a tap outside, Back or Esc does to the layer. */
export function useOnDismiss(handler: () => void): void {
  const { setDismiss } = useOverlay();
  const onDismiss = useEffectEvent(handler);
  useEffect(() => setDismiss(() => onDismiss()), [setDismiss]);
}

const topOf = (layers: readonly Layer[]) => layers.filter((layer) => !layer.closing).at(-1);

function controlsOf(id: number, dismiss: Layer['dismiss']): Controls {
  return {
    close: () => closeLayer(id),
    dismiss: () => dismiss.current(),
    remove() {
      closeLayer(id);
      removeLayer(id);
    },
    isOnTop: () => topOf(useLayers.getState().layers)?.id === id,
    isOpen: () => useLayers.getState().layers.some((layer) => layer.id === id && !layer.closing),
    setDismiss: (handler) => void (dismiss.current = handler),
  };
}

const LayerView = memo(function LayerView({ layer, covered }: { layer: Layer; covered: boolean }) {
  const { id, dismiss, closing } = layer;
  const controls = useMemo(() => controlsOf(id, dismiss), [id, dismiss]);
  const view = useRef<View>(null);
  useBack(controls.dismiss, !closing);
  useEffect(() => (covered ? undefined : trapFocus(view.current!)), [covered]);
  return (
    <View
      ref={view}
      style={[StyleSheet.absoluteFill, closing && styles.passive]}
      // A phone would drop a view that draws nothing, and with it VoiceOver's way out.
      collapsable={false}
      onAccessibilityEscape={controls.dismiss}
      aria-hidden={covered}
      {...(closing && coveredProps(true))}
    >
      <ControlsContext value={controls}>
        <ClosingContext value={closing}>{layer.content}</ClosingContext>
      </ControlsContext>
    </View>
  );
});

/** The app, and above it the layers that `present` opens. */
export function OverlayHost({ children }: { children: ReactNode }) {
  const layers = useLayers((state) => state.layers);
  const top = topOf(layers);
  return (
    <View style={styles.host}>
      <View style={styles.host} aria-hidden={top !== undefined}>
        {children}
      </View>
      {layers.map((layer) => (
        <LayerView key={layer.id} layer={layer} covered={layer !== top} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ host: { flex: 1, overflow: 'hidden' }, passive: { pointerEvents: 'none' } });

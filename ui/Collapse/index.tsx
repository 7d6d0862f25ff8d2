import { useState, type ReactNode } from 'react';
import Collapsible from 'react-native-collapsible';
import { useReducedMotion } from 'react-native-reanimated';

const DURATION_MS = 180;

/**
 * Slides its children open and shut, and mounts none while it is shut.
 * react-native-collapsible stays at 1.6.1, since 1.6.2 gives no height to content that starts open.
 */
export function Collapse({ open, children }: { open: boolean; children: ReactNode }) {
  const still = useReducedMotion();
  const [mounted, setMounted] = useState(open);
  if (open && !mounted) setMounted(true);
  if (still) return open ? children : null;
  return (
    <Collapsible collapsed={!open} duration={DURATION_MS} onAnimationEnd={() => setMounted(open)}>
      {mounted && children}
    </Collapsible>
  );
}

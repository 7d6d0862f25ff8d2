import { memo } from 'react';
import type { Status } from '@/core/model/records';
import { Drawing, type DrawingPath } from '@/platform/Drawing';
import { useTheme } from '@/ui/theme';

const CIRCLE = 'M12 2a10 10 0 1 1 0 20a10 10 0 1 1 0-20Z';
const DIAMOND = 'M12 1.8L22.2 12L12 22.2L1.8 12Z';
const TICK = 'M7.6 12.3l3 3l5.8-6.2';
const PAUSE = 'M9.6 8.6v6.8M14.4 8.6v6.8';

/** A slice from twelve o'clock. Work that has begun always shows a sliver, and unfinished work a gap. */
function slice(percent: number, radius: number): string {
  const angle = (Math.min(Math.max(percent, 6), 96) / 100) * 2 * Math.PI;
  const [x, y] = [12 + radius * Math.sin(angle), 12 - radius * Math.cos(angle)];
  return `M12 12V${12 - radius}A${radius} ${radius} 0 ${Number(angle > Math.PI)} 1 ${x.toFixed(2)} ${y.toFixed(2)}Z`;
}

interface Props {
  status: Status;
  percent: number;
  colour: string;
  milestone?: boolean;
  size?: number;
}

/** A task's colour chip. Its shape tells the status too: empty, a slice of progress, a pause or a tick. */
export const StatusMark = memo(function StatusMark({ status, percent, colour, milestone, size = 25 }: Props) {
  const { accent } = useTheme();
  const complete = status === 'complete';
  const paths: DrawingPath[] = [
    { d: milestone ? DIAMOND : CIRCLE, fill: complete ? colour : 'none', stroke: colour, strokeWidth: 1.8 },
  ];
  if (status === 'inProgress') paths.push({ d: slice(percent, milestone ? 4.8 : 7), fill: colour });
  if (complete || status === 'onHold') {
    paths.push({ d: complete ? TICK : PAUSE, fill: 'none', stroke: accent[complete ? 1 : 12], strokeWidth: 1.9 });
  }
  return <Drawing size={size} viewBox="0 0 24 24" paths={paths} />;
});

import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import type { ReactNode } from 'react';
import { useMessages } from '@/i18n';
import { commonMessages } from '@/i18n/messages/common';
import { shellMessages } from '@/i18n/messages/shell';
import { Button } from '@/ui/Button';
import { Empty } from '@/ui/Empty';

function Crashed({ resetErrorBoundary }: FallbackProps) {
  const t = useMessages(shellMessages);
  const common = useMessages(commonMessages);
  return (
    <Empty icon="error" title={t.crashed} hint={t.crashedHint}>
      <Button large variant="solid" label={common.retry} onPress={() => resetErrorBoundary()} />
    </Empty>
  );
}

/** Keeps a fault in one screen from taking the app down, and with it any edit that is still being written. */
export const CrashGuard = ({ children }: { children: ReactNode }) => (
  <ErrorBoundary FallbackComponent={Crashed}>{children}</ErrorBoundary>
);

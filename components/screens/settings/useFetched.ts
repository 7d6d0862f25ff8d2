import { useEffect, useState } from 'react';

/** What a request gives. It is made again when `load` changes, and by `retry`. Without `load`, nothing is asked. */
export function useFetched<Value>(load: (() => Promise<Value>) | undefined) {
  const [reply, setReply] = useState<{ load: typeof load; value?: Value; failed?: boolean }>();
  const current = reply?.load === load ? reply : undefined;
  const isDue = current === undefined;
  useEffect(() => {
    if (!isDue) return undefined;
    let isWanted = true;
    load?.().then(
      (value) => isWanted && setReply({ load, value }),
      () => isWanted && setReply({ load, failed: true }),
    );
    return () => void (isWanted = false);
  }, [load, isDue]);
  return { value: current?.value, failed: Boolean(current?.failed), retry: () => setReply(undefined) };
}

import { useEffect, useState } from 'react';

const EVERY_MS = 2000;

/** The latest answer of `read`. While the server is away, the last one stands. */
export function usePolling<Answer>(
  read: () => Promise<Answer>
): Answer | undefined {
  const [answer, setAnswer] = useState<Answer>();
  useEffect(() => {
    const poll = (): void => void read().then(setAnswer, () => undefined);
    const timer = setInterval(poll, EVERY_MS);
    poll();
    return () => clearInterval(timer);
  }, [read]);
  return answer;
}

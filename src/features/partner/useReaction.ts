import { useEffect, useState } from 'react';

/** Returns `counter` for `durationMs` after each increase, as the id of a reaction. Else null. */
export function useReaction(counter: number, durationMs: number): number | null {
  const [reaction, setReaction] = useState({ counter, isActive: false });
  if (counter !== reaction.counter) setReaction({ counter, isActive: counter > reaction.counter });

  useEffect(() => {
    if (!reaction.isActive) return;
    const timeoutId = setTimeout(() => setReaction({ ...reaction, isActive: false }), durationMs);
    return () => clearTimeout(timeoutId);
  }, [reaction, durationMs]);

  return reaction.isActive ? reaction.counter : null;
}

import { useEffect, useState } from 'react';

/** Returns `triggerCount` for `durationMs` after each increase, as the id of a reaction. Else null. */
export function useReaction(triggerCount: number, durationMs: number): number | null {
  const [reaction, setReaction] = useState({ triggerCount, isActive: false });
  if (triggerCount !== reaction.triggerCount)
    setReaction({ triggerCount, isActive: triggerCount > reaction.triggerCount });

  useEffect(() => {
    if (!reaction.isActive) return;
    const timeoutId = setTimeout(() => setReaction({ ...reaction, isActive: false }), durationMs);
    return () => clearTimeout(timeoutId);
  }, [reaction, durationMs]);

  return reaction.isActive ? reaction.triggerCount : null;
}

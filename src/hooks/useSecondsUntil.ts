import { useEffect, useReducer } from 'react';

/** Returns the whole seconds until deadlineMs, and renders again each second until it has passed. */
export function useSecondsUntil(deadlineMs: number): number {
  const [, requestRender] = useReducer(
    (renderCount: number) => renderCount + 1,
    0,
  );
  const remainingSeconds = Math.max(
    0,
    Math.ceil((deadlineMs - Date.now()) / 1000),
  );
  const isCounting = remainingSeconds > 0;
  useEffect(() => {
    const timer = isCounting ? setInterval(requestRender, 1000) : undefined;
    return () => clearInterval(timer);
  }, [isCounting]);
  return remainingSeconds;
}

import { useEffect, useState } from "react";

/** The device's time in milliseconds, for countdowns. It redraws the caller at each tick. */
export function useNow(tickMs = 1_000): number {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), tickMs);
    return () => clearInterval(timer);
  }, [tickMs]);
  return now;
}

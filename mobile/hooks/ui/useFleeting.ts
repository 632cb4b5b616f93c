import { useEffect, useState } from "react";

/** State that goes back to null by itself, a while after it was last set. */
export function useFleeting<Value>(lastsMs: number) {
  const [value, setValue] = useState<Value | null>(null);
  useEffect(() => {
    if (value === null) return;
    const timer = setTimeout(() => setValue(null), lastsMs);
    return () => clearTimeout(timer);
  }, [value, lastsMs]);
  return [value, setValue] as const;
}

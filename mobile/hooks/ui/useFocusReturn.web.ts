import { useLayoutEffect, useState } from "react";

/**
 * For a modal: when it closes, the focus goes back to what opened it, and nothing scrolls. `Modal`
 * itself would scroll there, and a list may have recycled that cell for a row far away.
 */
export function useFocusReturn(): void {
  const [opener] = useState(() => document.activeElement);
  useLayoutEffect(() => {
    if (!(opener instanceof HTMLElement)) return;
    const name = opener.ariaLabel;
    opener.blur();
    // The modal holds the focus until it has gone.
    return () =>
      void setTimeout(() => {
        const isFree = document.activeElement === document.body;
        if (isFree && opener.ariaLabel === name) opener.focus({ preventScroll: true });
      });
  }, [opener]);
}

import { useEffect, useEffectEvent, useRef } from "react";

import type { PadKey } from "@/store/digitEntry";

import type { HardwareKeysProps } from "./HardwareKeys";

const namedKeys: Partial<Record<string, PadKey>> = { Backspace: "erase", Delete: "clear" };

/** The pad listens while it is in view, under no sheet, and no field has the cursor. */
function listens(pad: HTMLElement | null | undefined, { target }: Event): pad is HTMLElement {
  const sheet = [...document.querySelectorAll("[aria-modal=true]")].pop();
  const inField = target instanceof HTMLInputElement || target instanceof HTMLTextAreaElement;
  return Boolean(pad?.offsetParent) && !inField && (!sheet || sheet.contains(pad ?? null));
}

export default function HardwareKeys({ entry, onSubmit }: HardwareKeysProps) {
  const marker = useRef<HTMLSpanElement>(null);
  // Enter submits after typing. After Tab it belongs to the control that has the focus.
  const tabbed = useRef(true);

  const onKey = useEffectEvent((event: KeyboardEvent) => {
    if (event.ctrlKey || event.metaKey || event.altKey) return;
    const pad = marker.current?.parentElement;
    const key = /^\d$/.test(event.key) ? (event.key as PadKey) : namedKeys[event.key];
    if (event.key === "Tab") tabbed.current = true;
    const submits = event.key === "Enter" && (!tabbed.current || event.target === document.body);
    if (!(key || submits) || !listens(pad, event)) return;
    event.preventDefault();
    event.stopPropagation();
    tabbed.current = false;
    if (event.repeat && key !== "erase") return;
    if (key) entry.press(key);
    else onSubmit?.();
  });

  const onPaste = useEffectEvent((event: ClipboardEvent) => {
    if (!listens(marker.current?.parentElement, event)) return;
    event.preventDefault();
    tabbed.current = false;
    entry.paste(event.clipboardData?.getData("text") ?? "");
  });

  useEffect(() => {
    const listening = new AbortController();
    const options = { capture: true, signal: listening.signal };
    document.addEventListener("keydown", (event) => onKey(event), options);
    document.addEventListener("paste", (event) => onPaste(event), options);
    document.addEventListener("pointerdown", () => (tabbed.current = false), options);
    return () => listening.abort();
  }, []);

  return <span ref={marker} hidden />;
}

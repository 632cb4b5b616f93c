/** Plain HTTP has neither a share sheet nor the clipboard's interface, only this older way. */
function copyBySelecting(text: string): void {
  const copy = (event: ClipboardEvent) => {
    event.clipboardData?.setData("text/plain", text);
    event.preventDefault();
  };
  // Safari copies only while something is selected.
  getSelection()?.selectAllChildren(document.body);
  document.addEventListener("copy", copy);
  const isCopied = document.execCommand("copy");
  document.removeEventListener("copy", copy);
  getSelection()?.removeAllRanges();
  if (!isCopied) throw new Error("The browser would not copy");
}

export async function shareLink(url: string): Promise<"offered" | "copied"> {
  if (!navigator.share) {
    if (isSecureContext) await navigator.clipboard.writeText(url);
    else copyBySelecting(url);
    return "copied";
  }
  // Closing the share sheet is no failure.
  await navigator.share({ url }).catch((error: DOMException) => {
    if (error.name !== "AbortError") throw error;
  });
  return "offered";
}

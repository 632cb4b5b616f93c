export async function shareLink(url: string): Promise<"offered" | "copied"> {
  if (!navigator.share) {
    await navigator.clipboard.writeText(url);
    return "copied";
  }
  // Closing the share sheet is no failure.
  await navigator.share({ url }).catch((error: DOMException) => {
    if (error.name !== "AbortError") throw error;
  });
  return "offered";
}

import type { Scope } from "../context";
import { attachPhotos, type Author } from "../photos/photos";

export type StoreAuthor = Author & { storeId: string };

/** Claims the one photo of an item or a post, and lets go of the one that it had. */
export function showPhoto(
  scope: Scope,
  author: StoreAuthor,
  kind: "menuItem" | "post",
  { id, photo }: { id: string; photo: string | null },
): Promise<void> {
  return attachPhotos(scope, author, { kind, id }, photo ? [photo] : []);
}

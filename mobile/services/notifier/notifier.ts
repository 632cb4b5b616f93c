import type { Notice } from "@store-stamp/contract/notices/notice";

/** How pushes reach this device. A push provider's SDK would go behind the same two calls. */
export interface Notifier {
  /** The token to which the server should send this device's pushes, or null if it can get none. */
  register(): Promise<string | null>;
  /** Calls the handler with each push, until the returned function is called. */
  onMessage(handler: (notice: Notice) => void): () => void;
}

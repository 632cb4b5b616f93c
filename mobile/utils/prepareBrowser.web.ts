// The router calls these, which Chrome has from 97 and Safari from 15.4.
import "core-js/es/array/find-last";
import "core-js/es/array/find-last-index";

function canStore(): boolean {
  try {
    localStorage.setItem("probe", "");
    localStorage.removeItem("probe");
    return true;
  } catch (error) {
    // Storage that is merely full still holds the sign-in.
    return error instanceof DOMException && error.name === "QuotaExceededError";
  }
}

// Where storage is blocked, the app works all the same, and remembers until the page closes.
if (!canStore()) {
  const items = new Map<string, string>();
  const inMemory: Storage = {
    getItem: (name) => items.get(name) ?? null,
    setItem: (name, value) => void items.set(name, value),
    removeItem: (name) => void items.delete(name),
    clear: () => items.clear(),
    key: (index) => [...items.keys()][index] ?? null,
    get length() {
      return items.size;
    },
  };
  Object.defineProperty(window, "localStorage", { value: inMemory });
}

import { registerRootComponent } from "expo";
import { ExpoRoot } from "expo-router";
import { ctx } from "expo-router/_ctx";

import { addTexts } from "@/services/i18n";

declare const globalThis: { __loadBundleAsync: (path: string) => Promise<void> };

// Metro gathers whatever two on-demand screens import into one script. A link needs neither that
// nor their texts, so the built page only names both, and they load ahead of the first such screen.
const load = globalThis.__loadBundleAsync;
const shared = document.querySelectorAll("script[data-shared]");
let hasTexts = false;
globalThis.__loadBundleAsync = async (path) => {
  await Promise.all(Array.from(shared, (script) => load(script.getAttribute("src") ?? "")));
  const texts = await import("@/locales/allTexts");
  if (!hasTexts) addTexts(texts.default);
  hasTexts = true;
  await load(path);
};

// The router's own entry would open the address as it was in an earlier script. `boot/` may have moved on.
registerRootComponent(() => <ExpoRoot context={ctx} location={new URL(location.href)} />);

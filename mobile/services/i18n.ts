import { defaultLanguage, type Language, languages } from "@store-stamp/contract/language";
import { getLocales } from "expo-localization";
import { createInstance } from "i18next";
import { initReactI18next } from "react-i18next";

import * as en from "@/locales/forLinks/en";
import * as ko from "@/locales/forLinks/ko";
import type * as allKorean from "@/locales/ko";
import { usePreferences } from "@/store/preferences";
import { labelDocument } from "@/utils/labelDocument";

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: typeof allKorean };
  }
}

function wantedLanguage(): Language {
  const spoken = getLocales().map(({ languageCode }) =>
    languages.find((one) => one === languageCode),
  );
  const { guestLanguage, language } = usePreferences.getState();
  // Someone whose device speaks neither language is likelier to read English.
  return guestLanguage ?? language ?? spoken.find(Boolean) ?? "en";
}

export const i18n = createInstance().use(initReactI18next);

export function currentLanguage(): Language {
  return i18n.language === "en" ? "en" : defaultLanguage;
}

i18n.on("languageChanged", (language) => labelDocument(language, i18n.t("common.appName")));

void i18n.init({
  lng: wantedLanguage(),
  fallbackLng: defaultLanguage,
  resources: { ko: { translation: { ...ko } }, en: { translation: { ...en } } },
  initAsync: false,
  // React escapes what it draws.
  interpolation: { escapeValue: false },
});

export function addTexts(texts: Record<Language, object>): void {
  for (const language of languages)
    i18n.addResourceBundle(language, "translation", texts[language]);
}

// The browser build starts with the texts of a link's screens, and `start/browserBuild.tsx` adds the rest.
// eslint-disable-next-line @typescript-eslint/no-require-imports
if (process.env.EXPO_OS !== "web" || __DEV__) addTexts(require("@/locales/allTexts").default);

usePreferences.subscribe(() => void i18n.changeLanguage(wantedLanguage()));

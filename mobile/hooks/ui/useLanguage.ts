import type { Language } from "@store-stamp/contract/language";
import { useTranslation } from "react-i18next";

import { currentLanguage } from "@/services/i18n";

/** The app's language, for choosing from the contract's bilingual texts. */
export function useLanguage(): Language {
  useTranslation();
  return currentLanguage();
}

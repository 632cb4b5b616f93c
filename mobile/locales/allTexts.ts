import type { Language } from "@store-stamp/contract/language";

import * as en from "./en";
import * as ko from "./ko";

export default { ko, en } satisfies Record<Language, Record<keyof typeof ko, object>>;

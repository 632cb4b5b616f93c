import { z } from "zod";

import type { Bilingual, Language } from "../language";

const ownProblems = new Map<string, Bilingual>();
const genericProblems = { ko: z.locales.ko().localeError, en: z.locales.en().localeError };

/**
 * A schema's own message. zod holds one string for it, so the English text doubles as the key to
 * the other languages. Call it where the schema is declared, never with text from a request.
 */
export function problem(text: Bilingual): string {
  ownProblems.set(text.en, text);
  return text.en;
}

/** The text to show beside a form field for one of zod's messages. */
export function problemText(message: string, language: Language): string {
  return ownProblems.get(message)?.[language] ?? message;
}

/** Parse options under which zod's built-in messages come in the language. */
export function parsingIn(language: Language) {
  return { error: genericProblems[language] };
}

/** Says what is first wrong with a value that the schema refuses. */
export function explainInput(schema: z.ZodType, value: unknown): Bilingual {
  const explain = (language: Language) => {
    const issue = schema.safeParse(value, parsingIn(language)).error?.issues[0];
    if (!issue) return "";
    const field = issue.path.join(".") || "body";
    return ownProblems.get(issue.message)?.[language] ?? `${field}: ${issue.message}`;
  };
  return { ko: explain("ko"), en: explain("en") };
}

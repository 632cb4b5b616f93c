import { type Language, defaultLanguage, languages } from "@store-stamp/contract/language";
import type { FastifyRequest } from "fastify";
import Negotiator from "negotiator";

export function languageOf(request: FastifyRequest): Language {
  if (!request.headers["accept-language"]) return defaultLanguage;
  const preferred = new Negotiator(request).language([...languages]);
  return (preferred as Language | undefined) ?? defaultLanguage;
}

import type { Language } from "@store-stamp/contract/language";

import { type Context, perServer } from "../context";
import type { NoticeRow } from "./tables";
import type { NoticeTemplate } from "./template";

const templatesOf = perServer(
  ({ modules }) =>
    new Map(
      modules
        .flatMap((module) => module.notices ?? [])
        .map((template) => [template.name, template]),
    ),
);

export function templateOf(context: Context, notice: NoticeRow): NoticeTemplate<object> {
  const template = templatesOf(context).get(notice.template);
  if (!template) throw new Error(`No notice template is named ${notice.template}`);
  return template as NoticeTemplate<object>;
}

export function renderNotice(
  context: Context,
  notice: NoticeRow,
  storeName: string,
  language: Language,
) {
  const template = templateOf(context, notice);
  const text = template.text(notice.variables);
  return {
    kind: template.kind,
    template: text.variant ?? template.name,
    body: `[${storeName}] ${text[language]}`,
  };
}

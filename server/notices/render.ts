import type { Language } from "@store-stamp/contract/language";
import { type SQL, type SQLWrapper, sql } from "drizzle-orm";

import { type Context, perServer } from "../context";
import type { Module } from "../module";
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

export function templateOf(context: Context, name: string): NoticeTemplate<object> {
  const template = templatesOf(context).get(name);
  if (!template) throw new Error(`No notice template is named ${name}`);
  return template as NoticeTemplate<object>;
}

/** Whether a row of `notices` is worth sending yet, by its own template's condition. */
export function isStillTrue(context: Context, today: string | SQLWrapper): SQL<boolean> {
  const cases = [...templatesOf(context).values()].flatMap(({ name, stillTrue }) =>
    stillTrue ? sql`when ${name} then ${stillTrue(today)}` : [],
  );
  return sql`case notices.template ${sql.join(cases, sql` `)} else true end`;
}

const variablePattern = /#\{(\w+)\}/g;

export function variablesIn(wording: string): string[] {
  return [...new Set(Array.from(wording.matchAll(variablePattern), ([, name]) => String(name)))];
}

/** In one pass, so that a value which looks like a variable stays as it was typed. */
export function fillIn(wording: string, variables: Record<string, unknown>): string {
  return wording.replace(variablePattern, (_, name: string) => {
    if (variables[name] === undefined) throw new Error(`A notice has no value for ${name}`);
    return String(variables[name]);
  });
}

const withStoreName = (wording: string) => `[#{store}] ${wording}`;

export const withLink = (text: string, link: string) => `${text}\n${link}`;

/** Each text as a provider gets it, with its variables left in. */
export function everyWording(modules: Module[]) {
  return modules
    .flatMap((module) => module.notices ?? [])
    .flatMap(({ wordings, link }) => {
      const whole = (text: string) => withStoreName(link ? withLink(text, "#{link}") : text);
      return Object.entries(wordings).map(([name, { ko, en, long }]) => ({
        name,
        long,
        ko: whole(ko),
        en: whole(en),
      }));
    });
}

export function renderNotice(
  context: Context,
  notice: Pick<NoticeRow, "template" | "variables">,
  store: string,
  language: Language,
) {
  const { name, kind, wordings, word } = templateOf(context, notice.template);
  const { wording = name, values } = word?.(notice.variables, language) ?? {};
  const text = wordings[wording]?.[language];
  if (!text) throw new Error(`No wording is named ${wording}`);
  const variables = { ...notice.variables, ...values, store };
  return { kind, template: wording, variables, body: fillIn(withStoreName(text), variables) };
}

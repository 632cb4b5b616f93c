import type { ListFile } from "@/hooks/imports/useImportDraft";

/** React Native's forms cannot hold a `File`, but send a part's `string` under its `name`. */
export function textFile(text: string, name: string): ListFile {
  return { string: text, name, type: "text/plain; charset=utf-8" };
}

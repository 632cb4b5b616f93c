import { readFileSync } from "node:fs";

import { languages } from "@store-stamp/contract/language";
import { channels } from "@store-stamp/contract/notices/notice";
import { z } from "zod";

import { OperatorError } from "../operatorError";

export const placeholderPattern = /\{\{\s*(.*?)\s*\}\}/g;

/** These are always ASCII, as a header must be. */
const plainValues = ["id", "to", "toLocal", "size", "template", "language"];
const values = [...plainValues, "body", "variables"];

// No message may quote a value, since it could be a key.
function textUsing(names: string[]) {
  const isKnown = (name = "") => names.includes(name.replace(/^variables\.\w+$/, "variables"));
  return z
    .string("must be text")
    .refine(
      (text) => [...text.matchAll(placeholderPattern)].every(([, name]) => isKnown(name)),
      `can hold only ${names.map((name) => `{{${name}}}`).join(", ")}`,
    );
}

/** Each text in a value, however deep, with the path to it. */
export function leavesOf(value: unknown, path: string[] = []): [string[], unknown][] {
  if (typeof value !== "object" || value === null) return [[path, value]];
  return Object.entries(value).flatMap(([key, inner]) => leavesOf(inner, [...path, key]));
}

const checkTexts = (value: unknown, context: z.RefinementCtx) => {
  for (const [path, leaf] of leavesOf(value)) {
    const problem = typeof leaf === "string" && textUsing(values).safeParse(leaf).error?.issues[0];
    if (problem) context.addIssue({ code: "custom", path, message: problem.message });
  }
};

const fields = z.record(z.string(), z.unknown(), "must be an object");
const strict = <Shape extends z.ZodRawShape>(shape: Shape) =>
  z.strictObject(shape, "must be an object");

const request = strict({
  url: textUsing(values)
    .regex(/^([^%]|%[\da-f]{2})*$/i, "must write a % as %25")
    .pipe(z.url({ protocol: /^https?$/, error: "must be an http(s) address" })),
  headers: z
    .record(
      z.string().regex(/^[\w.-]+$/),
      textUsing(plainValues).regex(/^[\x20-\x7e]*$/, "must be ASCII on one line"),
      "must be an object of header names",
    )
    .optional(),
  form: fields.superRefine(checkTexts).optional(),
  json: z
    .union([fields, z.array(z.unknown())], "must be an object or a list")
    .superRefine(checkTexts)
    .optional(),
  sentWhen: strict({
    path: z.string("must be text").min(1, "must name a field of the reply"),
    equals: z.union([z.string(), z.number(), z.boolean()], "must be text, a number, true or false"),
  }).optional(),
  templates: z
    .record(
      z.string(),
      z.union(
        [z.string(), z.partialRecord(z.enum(languages), z.string())],
        `must be the provider's name, or one for each of ${languages.join(", ")}`,
      ),
      "must be an object",
    )
    .optional(),
});
export type ProviderRequest = z.infer<typeof request>;

const channel = request
  .extend({ long: request.partial().optional() })
  .refine(({ form, json }) => !form !== !json, "must have either form or json")
  .refine(({ form, long }) => !(form ? long?.json : long?.form), {
    path: ["long"],
    error: "must have the same kind of body as its channel",
  })
  .optional();

const senderFile = strict({ push: channel, messenger: channel, sms: channel }).refine(
  (file) => Object.keys(file).length > 0,
  `must describe some of ${channels.join(", ")}`,
);
export type SenderFile = z.infer<typeof senderFile>;

function readJson(path: string): unknown {
  let text = "";
  try {
    // Notepad may begin a file with a byte-order mark, which the decoder drops.
    text = new TextDecoder("utf-8", { fatal: true }).decode(readFileSync(path));
    return JSON.parse(text);
  } catch (error) {
    const { message, syscall } = error as NodeJS.ErrnoException;
    if (syscall) throw new OperatorError(`SENDER_FILE cannot be read: ${message}`);
    // The parser's own message quotes the file.
    const position = /position (\d+)/.exec(message)?.[1];
    const place = position ? ` (line ${text.slice(0, Number(position)).split("\n").length})` : "";
    throw new OperatorError(`SENDER_FILE must be JSON in UTF-8${place}`);
  }
}

export function readSenderFile(path: string): SenderFile {
  const { data, error } = senderFile.safeParse(readJson(path));
  if (data) return data;
  const problems = error.issues.flatMap((issue) =>
    issue.code === "unrecognized_keys"
      ? issue.keys.map((key) => `${[...issue.path, key].join(".")} is not a known field`)
      : `${issue.path.join(".") || "the file"} ${issue.message}`,
  );
  throw new OperatorError(problems.map((problem) => `SENDER_FILE: ${problem}`).join("\n"));
}

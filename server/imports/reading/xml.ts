import { Parser, decode } from "saxen";

type Attributes = Record<string, string | undefined>;

/** Handlers by tag name, without its prefix. `close` gets the text since the last tag opened. */
interface Handlers {
  open?: Record<string, (attributes: Attributes) => void>;
  close?: Record<string, (text: string) => void>;
}

const pieceBytes = 2 ** 16;

/** saxen cuts a numbered character to 16 bits, which would garble an emoji. */
export function withoutEntities(text: string): string {
  return text.replace(/&#(x?)([\da-f]+);|&\w+;/gi, (entity, x: string, digits?: string) =>
    digits ? String.fromCodePoint(parseInt(digits, x ? 16 : 10)) : decode(entity),
  );
}

/** XML spells a truth as 1 or as true, and programs differ in which they write. */
export const isSet = (flag: string | undefined) => flag === "1" || flag === "true";

/** Reads a piece at a time, since the whole part as text would triple the memory that it takes. */
export function walkXml(part: Uint8Array | undefined, { open = {}, close = {} }: Handlers): void {
  if (!part) return;
  const [opens, closes] = [new Map(Object.entries(open)), new Map(Object.entries(close))];
  const localName = (name: string) => name.slice(name.indexOf(":") + 1);
  const parser = new Parser();
  let text = "";
  parser.on("openTag", (name, attributes) => {
    text = "";
    opens.get(localName(name))?.(attributes());
  });
  parser.on("text", (piece) => (text += withoutEntities(piece)));
  parser.on("cdata", (piece) => (text += piece));
  parser.on("closeTag", (name) => closes.get(localName(name))?.(text));

  const decoder = new TextDecoder();
  for (let start = 0; start < part.length; start += pieceBytes)
    parser.write(decoder.decode(part.subarray(start, start + pieceBytes), { stream: true }));
  parser.end();
}

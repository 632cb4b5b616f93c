// The part of saxen that `xml.ts` uses. It has no types of its own.
declare module "saxen" {
  export function decode(text: string): string;

  export class Parser {
    on(
      event: "openTag",
      handle: (name: string, attributes: () => Record<string, string>) => void,
    ): void;
    on(event: "closeTag" | "text" | "cdata", handle: (value: string) => void): void;
    write(xml: string): void;
    end(): void;
  }
}

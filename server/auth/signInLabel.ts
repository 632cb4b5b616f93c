import Bowser from "bowser";
import type { FastifyRequest } from "fastify";

import type { Scope } from "../context";

export type Requested = Scope & { request: FastifyRequest };

const maxLength = 40;

/** How a person tells their sign-ins apart: "Chrome · Android". */
export function labelOf({ request }: Requested): string | null {
  const userAgent = request.headers["user-agent"]?.slice(0, 500);
  if (!userAgent) return null;
  const { browser, os } = Bowser.parse(userAgent);
  return [browser.name, os.name].filter(Boolean).join(" · ").slice(0, maxLength) || null;
}

import type { Role } from "@store-stamp/contract/auth/user";
import type { Audience } from "@store-stamp/contract/http/endpoint";
import type { LinkKind } from "@store-stamp/contract/links";

export interface Member {
  kind: "member";
  userId: string;
  tokenHash: string;
  phone: string;
  role: Role;
  storeId: string | null;
  isOwner: boolean;
}

export type Staff = Member & { storeId: string };

export interface LockedTablet {
  kind: "lockedTablet";
  /** The employee who locked it. */
  userId: string;
  tokenHash: string;
  storeId: string;
}

export interface LinkHolder<Kind extends LinkKind = LinkKind> {
  kind: Kind;
  /** The card or wait that the link opens. A handler must compare it with what is asked for. */
  subjectId: string;
}

interface Callers {
  guest: { kind: "guest" };
  customer: Member;
  staff: Staff;
  owner: Staff;
  editor: Member;
  lockedTablet: LockedTablet;
  cardLink: LinkHolder<"cardLink">;
  waitLink: LinkHolder<"waitLink">;
  companionLink: LinkHolder<"companionLink">;
  operator: { kind: "operator" };
}

export type CallerOf<Who extends Audience> = Callers[Who];
export type Caller = CallerOf<Audience>;

export function belongsTo(caller: Caller, audience: Audience): boolean {
  if (caller.kind !== "member") return caller.kind === audience;
  return (
    audience === "customer" || audience === caller.role || (audience === "owner" && caller.isOwner)
  );
}

export function worksAt(caller: Caller, storeId: string): caller is Staff {
  return caller.kind === "member" && caller.storeId === storeId;
}

export function actorIdOf(caller: Caller): string | null {
  if ("userId" in caller) return caller.userId;
  return "subjectId" in caller ? caller.subjectId : null;
}

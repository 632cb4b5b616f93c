import type { Role } from "@store-stamp/contract/auth/user";
import type { Audience } from "@store-stamp/contract/http/endpoint";
import type { LinkKind } from "@store-stamp/contract/links";

export interface SignedIn {
  /** A store's device has a user of its own, which holds no number and so no cards. */
  userId: string;
  /** It outlasts locking and unlocking, which change the token. */
  signInId: string;
  tokenHash: string;
  /** It was paired, and belongs to a store. */
  isDevice: boolean;
  /** The employee whom a staff device credits. */
  servingId?: string | null;
}

/** A person, or a staff device that is not locked. */
export interface Member extends SignedIn {
  kind: "member";
  /** Null for a device. */
  phone: string | null;
  role: Role;
  storeId: string | null;
  isOwner: boolean;
}

export type Staff = Member & { storeId: string };

/** It faces the public. */
export interface Tablet<
  Kind = "lockedTablet" | "counterDevice" | "doorDevice" | "displayDevice",
> extends SignedIn {
  kind: Kind;
  storeId: string;
}

export type LockedTablet = Tablet<"lockedTablet">;

export interface LinkHolder<Kind extends LinkKind = LinkKind> {
  kind: Kind;
  /** The card or wait that the link opens. A handler must compare it with what is asked for. */
  subjectId: string;
  expiresAt: Date;
}

interface Callers {
  guest: { kind: "guest" };
  customer: Member;
  staff: Staff;
  owner: Staff;
  editor: Member;
  staffDevice: Staff;
  lockedTablet: LockedTablet;
  counterDevice: Tablet<"counterDevice">;
  doorDevice: Tablet<"doorDevice">;
  displayDevice: Tablet<"displayDevice">;
  cardLink: LinkHolder<"cardLink">;
  waitLink: LinkHolder<"waitLink">;
  companionLink: LinkHolder<"companionLink">;
  operator: { kind: "operator" };
}

export type CallerOf<Who extends Audience> = Callers[Who];
export type Caller = CallerOf<Audience>;

export function belongsTo(caller: Caller, audience: Audience): boolean {
  if (caller.kind !== "member") return caller.kind === audience;
  if (caller.isDevice) return audience === "staff" || audience === "staffDevice";
  return (
    audience === "customer" || audience === caller.role || (audience === "owner" && caller.isOwner)
  );
}

export function worksAt(caller: Caller, storeId: string): caller is Staff {
  return caller.kind === "member" && caller.storeId === storeId;
}

/** Whom the ledger and the report name. It gives no access: that follows `userId`. */
export function creditOf({ servingId, userId }: Pick<SignedIn, "servingId" | "userId">): string {
  return servingId ?? userId;
}

export function actorIdOf(caller: Caller): string | null {
  if ("userId" in caller) return caller.userId;
  return "subjectId" in caller ? caller.subjectId : null;
}

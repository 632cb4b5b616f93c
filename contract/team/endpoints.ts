import { z } from "zod";

import { user } from "../auth/user";
import { endpoint } from "../http/endpoint";
import { id, instant, pageOf, pageQuery, storeParams, text } from "../http/fields";
import { problem } from "../http/inputProblems";

export const invitationMinutes = 10;
export const invitationDigits = 8;
export const maxNamedEmployees = 50;

const teamMember = z.object({
  id,
  name: z.string().nullable(),
  /** Null for an employee who was added by name, and so has no sign-in. */
  maskedPhone: z.string().nullable(),
  isOwner: z.boolean(),
});
export type TeamMember = z.infer<typeof teamMember>;

const memberParams = storeParams.extend({ userId: id });

export const listTeam = endpoint({
  method: "GET",
  path: "/stores/:storeId/staff",
  summary: "A store's owners and employees",
  access: ["owner"],
  reads: ["team"],
  params: storeParams,
  query: pageQuery(id),
  reply: pageOf(teamMember),
});

export const inviteEmployee = endpoint({
  method: "POST",
  path: "/stores/:storeId/invitations",
  summary: "Make a single-use invitation code, which ends the caller's previous one",
  access: ["owner"],
  changes: [],
  credentials: true,
  params: storeParams,
  reply: z.object({ code: z.string(), expiresAt: instant }),
});

export const getInvitation = endpoint({
  method: "GET",
  path: "/stores/:storeId/invitation",
  summary: "Whether the caller's latest invitation code can still be used",
  access: ["owner"],
  reads: ["team"],
  params: storeParams,
  reply: z.object({ isOpen: z.boolean() }),
});

export const addEmployee = endpoint({
  method: "POST",
  path: "/stores/:storeId/staff",
  summary: "Add an employee by name alone, for staff devices to credit",
  access: ["owner"],
  changes: ["team"],
  params: storeParams,
  body: z.object({ name: text({ ko: "이름", en: "The name" }, 30) }),
  reply: teamMember,
});

const codeProblem = problem({
  ko: `초대 코드는 숫자 ${invitationDigits}자리예요.`,
  en: `An invitation code is ${invitationDigits} digits.`,
});

export const joinStore = endpoint({
  method: "POST",
  path: "/me/store",
  summary: "Become an employee of the store whose invitation code this is",
  access: ["customer"],
  changes: ["account", "team"],
  credentials: true,
  body: z.object({
    code: z
      .string(codeProblem)
      .transform((typed) => typed.replace(/[\s-]/g, ""))
      .pipe(z.string().regex(new RegExp(`^\\d{${invitationDigits}}$`), codeProblem)),
    /** What the owner sees in the team and the report. */
    name: text({ ko: "이름", en: "Your name" }, 30, 0).optional(),
  }),
  reply: user,
});

export const leaveStore = endpoint({
  method: "DELETE",
  path: "/me/store",
  summary: "Leave the store at which the caller works",
  access: ["customer"],
  changes: ["account", "team"],
  reply: user,
});

export const changeTeamMember = endpoint({
  method: "PATCH",
  path: "/stores/:storeId/staff/:userId",
  summary: "Make someone an owner, or an employee again",
  access: ["owner"],
  changes: ["account", "team"],
  params: memberParams,
  body: z.object({ isOwner: z.boolean() }),
});

export const handOverStore = endpoint({
  method: "POST",
  path: "/stores/:storeId/staff/:userId/hand-over",
  summary: "Make someone an owner and the caller an employee, in one step",
  access: ["owner"],
  changes: ["account", "team"],
  params: memberParams,
});

export const removeTeamMember = endpoint({
  method: "DELETE",
  path: "/stores/:storeId/staff/:userId",
  summary: "Take someone off the team, and end the tablets that they locked",
  access: ["owner"],
  changes: ["account", "team"],
  params: memberParams,
});

import * as api from "@store-stamp/contract/team/endpoints";
import { eq, lte, sql } from "drizzle-orm";

import { readUser } from "../auth/users";
import { toPage } from "../http/paging";
import { route, routeInSteps } from "../http/route";
import type { Module } from "../module";
import { sweep } from "../work/chore";
import { acceptInvitation, countTry, invite } from "./invitations";
import { changeMember, listMembers, removeMember } from "./members";
import { invitations } from "./tables";

const routes = [
  route(api.listTeam, async (call) => {
    const { cursor, limit } = call.query;
    const members = await listMembers(call, call.caller.storeId, cursor, limit + 1);
    return toPage(members, limit, ({ id }) => id);
  }),

  route(api.inviteEmployee, (call) => invite(call, call.caller)),

  routeInSteps(api.joinStore, {
    before: (call) => countTry(call, call.caller),
    async commit(call) {
      await acceptInvitation(call, call.caller.userId, call.body);
      return readUser(call, call.caller.userId);
    },
  }),

  route(api.changeTeamMember, (call) =>
    changeMember(call, call.caller, call.params.userId, call.body),
  ),

  route(api.handOverStore, async (call) => {
    await changeMember(call, call.caller, call.params.userId, { isOwner: true });
    await changeMember(call, call.caller, call.caller.userId, { isOwner: false });
  }),

  route(api.removeTeamMember, (call) => removeMember(call, call.caller, call.params.userId)),
];

export const teamModule: Module = {
  routes,
  chores: [sweep("lapsed invitations", invitations, (now) => lte(invitations.expiresAt, now))],
  async erase({ db }, userId) {
    await db.delete(invitations).where(eq(invitations.ownerId, userId));
  },
  invariants: {
    "a store with staff has an owner": sql`
      select store_id as id from users where store_id is not null group by store_id having not bool_or(is_owner)`,
  },
};

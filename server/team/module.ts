import * as deviceApi from "@store-stamp/contract/devices/endpoints";
import { maxPageSize } from "@store-stamp/contract/http/fields";
import * as api from "@store-stamp/contract/team/endpoints";
import { eq, lte, sql } from "drizzle-orm";

import { readUser } from "../auth/users";
import { toPage } from "../http/paging";
import { route, routeInSteps } from "../http/route";
import type { Module } from "../module";
import { sweep } from "../work/chore";
import { acceptInvitation, countTry, hasOpenInvitation, invite } from "./invitations";
import {
  addByName,
  changeMember,
  leaveStore,
  listMembers,
  lockTeam,
  removeMember,
} from "./members";
import { setServing, stopServing } from "./serving";
import { invitations } from "./tables";

const routes = [
  route(api.listTeam, async (call) => {
    const { cursor, limit } = call.query;
    const members = await listMembers(call, call.caller.storeId, cursor, limit + 1);
    return toPage(members, limit, ({ id }) => id);
  }),

  route(api.inviteEmployee, (call) => invite(call, call.caller)),

  route(api.getInvitation, async (call) => ({
    isOpen: await hasOpenInvitation(call, call.caller),
  })),

  routeInSteps(api.joinStore, {
    before: (call) => countTry(call, call.caller),
    async commit(call) {
      await acceptInvitation(call, call.caller.userId, call.body);
      return readUser(call, call.caller.userId);
    },
  }),

  route(api.leaveStore, async (call) => {
    await leaveStore(call, call.caller);
    return readUser(call, call.caller.userId);
  }),

  route(api.addEmployee, (call) => addByName(call, call.caller, call.body.name)),

  route(api.changeTeamMember, async (call) => {
    await lockTeam(call, call.caller);
    await changeMember(call, call.caller.storeId, call.params.userId, call.body);
  }),

  route(api.handOverStore, async (call) => {
    const { storeId, userId } = call.caller;
    await lockTeam(call, call.caller);
    await changeMember(call, storeId, call.params.userId, { isOwner: true });
    await changeMember(call, storeId, userId, { isOwner: false });
  }),

  route(api.removeTeamMember, async (call) => {
    await lockTeam(call, call.caller);
    await removeMember(call, call.caller.storeId, call.params.userId);
  }),

  route(deviceApi.getServing, async (call) => ({
    employeeId: call.caller.servingId ?? null,
    employees: await listMembers(call, call.caller.storeId, undefined, maxPageSize),
  })),

  route(deviceApi.setServing, (call) => setServing(call, call.caller, call.body.employeeId)),
];

export const teamModule: Module = {
  routes,
  chores: [sweep("lapsed invitations", invitations, (now) => lte(invitations.expiresAt, now))],
  async erase(scope, userId) {
    await scope.db.delete(invitations).where(eq(invitations.ownerId, userId));
    await stopServing(scope, userId);
  },
  invariants: {
    "a store with staff has an owner": sql`
      select store_id as id from users where store_id is not null group by store_id having not bool_or(is_owner)`,
  },
};

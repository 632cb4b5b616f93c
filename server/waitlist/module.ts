import {
  maxActiveWaits,
  maxPartiesInLine,
  maxPostpones,
} from "@store-stamp/contract/waitlist/wait";
import { sql } from "drizzle-orm";

import type { Module } from "../module";
import { closeLines, forgetNumbers, sweepOldWaits } from "./chores";
import { followNewHours } from "./closingTime";
import { eraseWaitsOf } from "./erase";
import { regroup } from "./line";
import { waitNotices } from "./notices";
import { waitRoutes } from "./routes";

export const waitlistModule: Module = {
  routes: waitRoutes,
  chores: [closeLines, forgetNumbers, sweepOldWaits],
  notices: Object.values(waitNotices),
  erase: eraseWaitsOf,
  hoursChanged: followNewHours,
  seatingGroupsChanged: regroup,
  invariants: {
    "a line is within its limit": sql`
      select store_id as id from waits where ended_at is null
      group by store_id having count(*) > ${maxPartiesInLine}`,

    "a customer's active waits are within their limit": sql`
      select user_id as id from waits where ended_at is null and not no_phone
      group by user_id having count(*) > ${maxActiveWaits}`,

    "a wait's calls and postponements agree with its state": sql`
      select id from waits
      where postpones > ${maxPostpones} or (calls > 0) <> (called_at is not null)
         or (state = 'waiting' and calls > 0) or (state in ('called', 'noshow') and calls = 0)`,

    "an erased user has no waits": sql`
      select w.id from waits w join users u on u.id = w.user_id where u.phone is null`,
  },
};

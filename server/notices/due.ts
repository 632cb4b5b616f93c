import type { Language } from "@store-stamp/contract/language";
import type { Channel } from "@store-stamp/contract/notices/notice";
import { addDays, seoulDay } from "@store-stamp/contract/time/seoul";
import { sql } from "drizzle-orm";

import { type Scope, perServer } from "../context";
import { prepared, rows } from "../db/query";
import type { Queued } from "./changes";
import { isStillTrue } from "./render";
import { type NoticeRow, type Priority, priorities } from "./tables";
import { relayChannels } from "./template";

const given = sql.placeholder;

export interface Lane {
  channel: Channel;
  priority: Priority;
}

const selectLanes = prepared<{ now: Date }, Lane>(
  "lanes due",
  sql`select * from app.lanes_due(${given("now")})`,
);

/** Most urgent first. */
export function lanesDue({ db, now }: Scope): Promise<Lane[]> {
  return selectLanes(db, { now });
}

const selectTurns = prepared<
  Lane & { room: number; after: string | null; now: Date },
  { id: number; storeId: string; filled: boolean }
>(
  "take turns",
  sql`select * from app.take_turns(${given("channel")}, ${given("priority")}, ${given("room")}, ${given("after")}, ${given("now")})`,
);

const lastServedOf = perServer(() => new Map<string, string>());

/** Locks some of a lane's notices. The stores take turns, beginning where the last call ended. */
export async function takeTurns(scope: Scope, lane: Lane, room: number) {
  const [lastServed, key] = [lastServedOf(scope), `${lane.channel} ${lane.priority}`];
  const after = lastServed.get(key) ?? null;
  const taken = await selectTurns(scope.db, { ...lane, room, after, now: scope.now });
  const last = taken.at(-1);
  if (last) lastServed.set(key, last.storeId);
  return { ids: taken.map(({ id }) => id), hasMore: taken.some(({ filled }) => filled) };
}

/** More than one, since some may have gone out of date. */
const probeCandidates = 50;

/** Locks the notices that a probe would cost least, the least urgent first. */
export async function takeProbeCandidates(
  { db, now }: Scope,
  channel: Channel,
  lastTries: "never" | "last" | "first",
): Promise<number[]> {
  const taken = await rows<{ id: number }>(
    db,
    sql`select id from notices
        where channel = ${channel} and due_at <= ${now} and (failures = 0 or ${lastTries !== "never"})
        order by (failures > 0) <> ${lastTries === "first"}, priority desc, id
        limit ${probeCandidates} for no key update skip locked`,
  );
  return taken.map(({ id }) => id);
}

export type Due = Queued &
  Pick<NoticeRow, "userId" | "storeId" | "subjectId" | "template" | "variables" | "sending"> & {
    createdAtMs: number;
    isTrue: boolean;
    phone: string | null;
    pushToken: string | null;
    language: Language;
    /** From its own channel on. The customer may have changed theirs since it was queued. */
    openChannel: Channel | null;
    /** For a call: the open channel after its own. */
    otherChannel: Channel | null;
    isFirstCall: boolean;
    /** The business day of each other recent message from this store to this number. */
    sentDays: string[];
  };

const selectDueOf = perServer((context) =>
  prepared<{ ids: number[]; channels: Channel[]; now: Date; today: string; since: string }, Due>(
    "due notices",
    sql`select notices.id, priority, channel, failures, restarts, sending, template, variables,
               user_id as "userId", store_id as "storeId", subject_id as "subjectId",
               (extract(epoch from created_at) * 1000)::int8 as "createdAtMs", addressee.*,
               ${isStillTrue(context, sql`${given("today")}::date`)} as "isTrue",
               priority = ${priorities.call} and (
                 select count(*) = 0 from notices earlier
                 where earlier.user_id = notices.user_id and earlier.id < notices.id
                   and earlier.subject_id = notices.subject_id and earlier.priority = notices.priority
               ) as "isFirstCall",
               (select coalesce(json_agg(other.sent_day), '[]') from notices other
                where other.user_id = notices.user_id and other.store_id = notices.store_id
                  and other.id <> notices.id and other.sent_day >= ${given("since")}::date
                  and (other.sending or other.state = 'sent')) as "sentDays"
        from unnest(${given("ids")}::int8[]) with ordinality as taken (id, place),
             lateral (select * from notices where id = taken.id offset 0) notices,
             lateral (
               select phone, push_token as "pushToken", language,
                      app.open_channel(u, notices.channel, ${given("channels")}::text[], ${given("now")}) as "openChannel",
                      app.open_channel(u, case notices.channel when 'push' then 'messenger' when 'messenger' then 'sms' end,
                                       ${given("channels")}::text[], ${given("now")}) as "otherChannel"
               from users u where u.id = notices.user_id offset 0) addressee
        order by taken.place`,
  ),
);

/** All that decides what becomes of these notices, in the order given. */
export function readDue(scope: Scope, ids: number[]): Promise<Due[]> {
  const { db, now } = scope;
  const today = seoulDay(now);
  const since = addDays(today, -1);
  return selectDueOf(scope)(db, { ids, channels: relayChannels(scope), now, today, since });
}

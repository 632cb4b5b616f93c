import { expect, test } from "vitest";

import { refused } from "../testing/client";
import { holderOf, openLine } from "../testing/lines";
import { useServer } from "../testing/useServer";

const server = useServer();
const cannotUndo = refused(409, "no_postponement_to_undo");

test("from last place it is refused, and uses up nothing", async () => {
  const line = await openLine(server);
  const [, last] = await line.addMany(2);
  expect(await line.attempt("postpone", last)).toMatchObject(refused(409, "already_last"));
  await line.act("call", await line.add());
  expect(await line.attempt("postpone", last)).toMatchObject(refused(409, "already_last"));
  expect(await line.status(last)).toMatchObject({ queueNo: 2, postponesLeft: 2 });
});

test("staff undo their own at 0:59, once, and not at 1:00", async () => {
  const line = await openLine(server);
  const [wait] = await line.addMany(3);
  await line.act("postpone", wait);
  server.advance(59_000);
  expect((await line.board()).active.at(-1)).toMatchObject({
    queueNo: 4,
    postponed: { queueNo: 1 },
  });
  expect(await line.act("undo-postpone", wait)).toMatchObject({
    queueNo: 1,
    partiesAhead: 0,
    postponesLeft: 2,
  });
  expect((await server.messagesTo(wait.phone)).at(-1).template).toBe("wait_restored_next");
  expect(await line.attempt("undo-postpone", wait)).toMatchObject(cannotUndo);

  await line.act("postpone", wait);
  server.advance(60_000);
  expect((await line.board()).active.at(-1).postponed).toBeNull();
  expect(await line.attempt("undo-postpone", wait)).toMatchObject(cannotUndo);
});

test("an undo gives a called party its call back", async () => {
  const line = await openLine(server);
  const [wait] = await line.addMany(2);
  const { calledAt } = await line.act("call", wait);
  server.advance(30_000);
  await line.act("postpone", wait);
  expect(await line.act("undo-postpone", wait)).toMatchObject({
    state: "called",
    queueNo: 1,
    calledAt,
  });
});

test("a party's own postponement, or one followed by a call, stands", async () => {
  const line = await openLine(server);
  const [byItself, called] = await line.addMany(3);
  await holderOf(server, byItself.link).ok.post(`/waitlist/${byItself.id}/postpone`);
  await line.act("postpone", called);
  await line.act("call", called);
  for (const wait of [byItself, called])
    expect(await line.attempt("undo-postpone", wait)).toMatchObject(cannotUndo);
});

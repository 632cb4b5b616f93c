import { expect, test } from "vitest";

import { grantRole } from "../auth/users";
import { refused } from "../testing/client";
import { lineOf, openGrill } from "../testing/grill";
import { useServer } from "../testing/useServer";

const server = useServer();

const publish = (store, title, body = "내용") =>
  store.owner.ok.post(`/stores/${store.id}/posts`, { title, body });

test("posts come newest first, a page at a time, and can be rewritten", async () => {
  const store = await server.openStore();
  const posts = [await publish(store, "1"), await publish(store, "2"), await publish(store, "3")];
  await store.owner.ok.put(`/posts/${posts[0].id}`, { title: "하나", body: "고침" });

  const first = await server.guest.ok.get(`/stores/${store.id}/posts?limit=2`);
  expect(first.items).toEqual([posts[2], posts[1]]);
  expect(await server.guest.ok.get(`/stores/${store.id}/posts?cursor=${first.nextCursor}`)).toEqual(
    {
      items: [{ ...posts[0], title: "하나", body: "고침" }],
      nextCursor: null,
    },
  );
});

test("content is the store's posts and published editor picks, and is saved at no price", async () => {
  const [grill, other] = [await openGrill(server), await server.openStore()];
  const editor = await server.signIn();
  await grantRole(server.scope(), editor.id, { role: "editor" });
  const write = (title, store, published) =>
    editor.ok.post("/editor-picks", { title, body: "본문", storeIds: [store.id], published });
  const post = await publish(grill, "굽는 법", "가".repeat(500));
  const pick = await write("연탄 맛집", grill, true);
  const hidden = [
    await write("초안", grill, false),
    await write("딴 집", other, true),
    await publish(other, "딴 소식"),
  ];

  const path = `/stores/${grill.id}/content`;
  const both = [
    { id: pick.id, kind: "editorPick", title: "연탄 맛집" },
    { id: post.id, kind: "post", title: "굽는 법" },
  ];
  expect((await server.guest.ok.get(path)).items).toMatchObject(both);
  expect((await server.guest.ok.get(`${path}/${post.id}`)).body).toBe(post.body);

  const party = await grill.addParty();
  const items = [lineOf(grill.neck)];
  const contentIds = [pick.id, post.id];
  expect(await party.save(items, { contentIds })).toMatchObject({ content: both, total: 18_000 });
  for (const { id } of hidden) {
    expect((await server.guest.get(`${path}/${id}`)).status).toBe(404);
    expect(await party.put(items, { contentIds: [id] })).toMatchObject(
      refused(400, "unknown_content"),
    );
  }

  await editor.ok.patch(`/editor-picks/${pick.id}`, { published: false });
  expect((await party.save(items, { contentIds })).content).toEqual([both[1]]);
});

import { randomUUID } from "node:crypto";

import { expect, test } from "vitest";

import { grantRole } from "../auth/users";
import { refused } from "../testing/client";
import { uploadPhoto } from "../testing/pictures";
import { useServer } from "../testing/useServer";

const server = useServer();

const article = { title: "비 오는 날의 카페", body: "창가 자리가 좋은 곳을 골랐어요." };

async function newEditor() {
  const editor = await server.signIn();
  await grantRole(server.scope(), editor.id, { role: "editor" });
  return editor;
}

const idsIn = async (client, path) => (await client.ok.get(path)).items.map((pick) => pick.id);

test("a draft is the editors' alone until it is published, and again once unpublished", async () => {
  const [editor, customer] = [await newEditor(), await server.signIn()];
  const [first, second] = [await server.openStore(), await server.openStore({ name: "연탄마당" })];
  const fields = { ...article, cover: await uploadPhoto(editor), storeIds: [second.id, first.id] };
  const { id } = await editor.ok.post("/editor-picks", fields);
  const path = `/editor-picks/${id}`;

  const expectHidden = async () => {
    expect((await server.guest.get(path)).status).toBe(404);
    expect((await customer.get(path)).status).toBe(404);
    expect(await idsIn(editor, "/editor-picks")).not.toContain(id);
    expect(await idsIn(editor, "/editor/picks")).toContain(id);
    expect(await editor.ok.get(path)).toMatchObject({ ...fields, published: false });
  };
  await expectHidden();

  await editor.ok.patch(path, { published: true });
  const shown = await server.guest.ok.get(path);
  expect(shown).toMatchObject({ ...fields, stores: [{ name: "연탄마당" }, { id: first.id }] });
  expect(shown).not.toHaveProperty("editorId");
  expect((await server.guest.ok.get("/editor-picks")).items[0]).toMatchObject({
    id,
    excerpt: article.body,
  });

  await (await newEditor()).ok.patch(path, { published: false });
  await expectHidden();
});

test("publishing brings a pick to the top, and editing does not", async () => {
  const editor = await newEditor();
  const older = await editor.ok.post("/editor-picks", article);
  const newer = await editor.ok.post("/editor-picks", { ...article, published: true });
  await editor.ok.patch(`/editor-picks/${older.id}`, { published: true });
  await editor.ok.patch(`/editor-picks/${newer.id}`, { title: "고친 제목", published: true });

  const page = await server.guest.ok.get("/editor-picks?limit=1");
  expect(page.items[0].id).toBe(older.id);
  expect(await idsIn(server.guest, `/editor-picks?limit=1&cursor=${page.nextCursor}`)).toEqual([
    newer.id,
  ]);
});

test("only editors write, and a refused change leaves the pick as it was", async () => {
  const [editor, store] = [await newEditor(), await server.openStore()];
  const pick = await editor.ok.post("/editor-picks", { ...article, storeIds: [store.id] });
  const path = `/editor-picks/${pick.id}`;
  expect((await store.owner.post("/editor-picks", article)).status).toBe(403);
  expect((await store.owner.patch(path, { published: true })).status).toBe(403);
  expect((await store.owner.get("/editor/picks")).status).toBe(403);

  const change = (fields) => editor.patch(path, { title: "고친 제목", ...fields });
  expect(await change({ storeIds: [randomUUID()] })).toMatchObject(
    refused(400, "linked_store_unknown"),
  );
  expect(await change({ cover: await uploadPhoto(store.owner) })).toMatchObject(
    refused(400, "photo_unknown"),
  );
  expect(await change({ body: " " })).toMatchObject(refused(400, "bad_input"));
  expect(await editor.ok.get(path)).toEqual(pick);
  expect((await change({ storeIds: [] })).body.stores).toEqual([]);
});

test("a deleted pick is gone for everyone, with its links", async () => {
  const [editor, store] = [await newEditor(), await server.openStore()];
  const fields = { ...article, cover: await uploadPhoto(editor), storeIds: [store.id] };
  const { id } = await editor.ok.post("/editor-picks", { ...fields, published: true });
  await editor.ok.delete(`/editor-picks/${id}`);
  expect(await idsIn(editor, "/editor/picks")).not.toContain(id);
  expect(await idsIn(server.guest, `/stores/${store.id}/content`)).toEqual([]);
  expect(await editor.delete(`/editor-picks/${id}`)).toMatchObject(refused(404, "not_found"));
});

import { addPost } from "@store-stamp/contract/menu/menuEndpoints";
import { act, renderRouter, screen } from "expo-router/testing-library";
import { useEffect, useState } from "react";

import Banner from "@/components/ui/Banner";
import Screen from "@/components/ui/Screen";
import Sheet from "@/components/ui/Sheet";
import { startSession } from "@/store/session";
import { passTime } from "@/testing/openApp";
import { owner, storeId } from "@/testing/samples";
import { lostReply, refusal, stubServer } from "@/testing/stubServer";

import { useApiMutation } from "./useApiMutation";

let server, save, setView;

function Form({ showsError }) {
  const add = useApiMutation(addPost, { label: ({ body }) => body.title });
  useEffect(() => {
    save = (title) => act(() => add.mutate({ params: { storeId }, body: { title } }));
  });
  return showsError && <Banner tone="danger" message={add.error?.message} />;
}

function Route() {
  const [view, set] = useState({});
  useEffect(() => {
    setView = (next) => act(() => set(next));
  }, []);
  return (
    <Screen>
      {view.form && <Form showsError={view.showsError} />}
      <Sheet open={Boolean(view.sheet)} title="Sheet" onClose={() => {}} />
    </Screen>
  );
}

const alerts = () => screen.queryAllByText(/Refused/).map(({ props }) => props.children);

beforeEach(() => {
  startSession({ token: "token", user: owner });
  server = stubServer();
  server.on(addPost, () => refusal(409, "no", "Refused"));
  renderRouter({ index: Route });
});

test("a screen that shows its error has dealt with it on leaving", async () => {
  setView({ form: true, showsError: true });
  save("A");
  await passTime();
  expect(alerts()).toEqual(["Refused"]);
  setView({});
  expect(alerts()).toEqual([]);
});

test("a screen that shows no error leaves each failure to the tray, by name", async () => {
  setView({ form: true });
  save("A");
  save("B");
  await passTime();
  setView({});
  expect(alerts()).toEqual([expect.stringMatching(/^B: /), expect.stringMatching(/^A: /)]);
});

test.each([
  ["screen", {}],
  ["sheet", { form: true, showsError: true }],
])("a refusal that comes after its %s has closed shows once, in the tray", async (_, after) => {
  setView({ form: true, showsError: true, sheet: true });
  save("A");
  setView(after);
  await passTime();
  expect(alerts()).toEqual([expect.stringMatching(/^A: /)]);
});

test("a correction after a lost reply cannot make a second thing", async () => {
  server.on(addPost, lostReply);
  setView({ form: true, showsError: true });
  save("Typo");
  await passTime();
  save("Corrected");
  await passTime();
  const [first, ...others] = server.keysSentTo(addPost);
  expect(others).toEqual([first]);
});

test("a correction that could not be sent stays in the tray, and a plain retry leaves nothing", async () => {
  const corrections = () => screen.queryAllByText(/^Typo에서 고친 내용: 처리되지 않았어요/);
  server.on(addPost, lostReply);
  setView({ form: true, showsError: true });
  for (const [title, shown] of [
    ["Typo", 0],
    ["Typo", 0],
    ["Corrected", 1],
    ["Corrected", 1],
  ]) {
    save(title);
    await passTime();
    expect(corrections()).toHaveLength(shown);
  }
  setView({});
  expect(corrections()).toHaveLength(1);
});

import { acceptEdit } from "@store-stamp/contract/http/edits";
import { addPost, changePost, getArticle } from "@store-stamp/contract/menu/menuEndpoints";
import { fireEvent, screen, testRouter } from "expo-router/testing-library";

import { catchUp, clashesIn } from "@/services/forms/draft";
import { openApp, passTime } from "@/testing/openApp";
import { owner } from "@/testing/samples";
import { lostReply, refusal, reply, stubServer } from "@/testing/stubServer";

const id = "00000000-0000-4000-8000-0000000000aa";
const facts = { id, kind: "post", photo: null, createdAt: "2027-01-01T00:00:00Z" };

let server, post, replies, fate;
beforeEach(() => {
  server = stubServer();
  post = { ...facts, title: "제목", body: "내용" };
  replies = new Map();
  fate = (answer) => answer;
  const once = (work) => (request) => {
    const key = request.headers["Idempotency-Key"];
    try {
      if (!replies.has(key)) replies.set(key, reply((post = work(JSON.parse(request.data)))));
    } catch ({ status, code }) {
      return refusal(status, code);
    }
    return fate(replies.get(key));
  };
  server.on(getArticle, () => reply(post));
  server.on(
    addPost,
    once((body) => ({ ...facts, ...body })),
  );
  server.on(
    changePost,
    once((body) => ({ ...post, ...acceptEdit(post, body) })),
  );
});

const field = (label) => screen.getByLabelText(label);
const bodiesTo = (endpoint) => server.requestsTo(endpoint).map(({ data }) => JSON.parse(data));
async function press(name) {
  fireEvent.press(screen.getByRole("button", { name }));
  for (let round = 0; round < 3; round++) await passTime();
}

test("it sends only what was edited, with what was seen of it", async () => {
  await openApp(`/staff/posts/${id}`, owner);
  post = { ...post, body: "동료의 내용" };
  fireEvent.changeText(field("제목"), "새 제목");
  await press("저장");
  expect(bodiesTo(changePost)).toEqual([{ title: "새 제목", saw: { title: "제목" } }]);
  expect(screen).toHavePathname("/staff/posts");
});

test.each([
  ["내가 고친 내용으로 저장", "내 제목"],
  ["저장된 내용 그대로 두기", "동료의 제목"],
])("when a colleague changed the same field, %s leaves %s", async (choice, title) => {
  await openApp(`/staff/posts/${id}`, owner);
  post = { ...post, title: "동료의 제목" };
  fireEvent.changeText(field("제목"), "내 제목");
  fireEvent.changeText(field("내용"), "내 내용");
  await press("저장");
  expect(screen.getByText("동료의 제목")).toBeTruthy();
  expect(post.body).toBe("내용");
  await press(choice);
  expect(post).toMatchObject({ title, body: "내 내용" });
});

test("what is typed during a save stays, and is saved next", async () => {
  await openApp(`/staff/posts/${id}`, owner);
  fate = (answer) => new Promise((resolve) => setTimeout(resolve, 1_000, answer));
  fireEvent.changeText(field("제목"), "하나");
  await press("저장");
  fireEvent.changeText(field("제목"), "하나 둘");
  await passTime(1_000);
  expect([post.title, field("제목").props.value]).toEqual(["하나", "하나 둘"]);
  await press("저장");
  expect(post.title).toBe("하나 둘");
});

test.each([
  ["a new thing is added once", "new", 1],
  ["an edit does not clash with itself", id, 0],
])("after a lost reply %s, with the correction", async (_, path, added) => {
  await openApp(`/staff/posts/${path}`, owner);
  fate = lostReply;
  fireEvent.changeText(field("제목"), "오타");
  fireEvent.changeText(field("내용"), "글");
  await press("저장");
  fireEvent.changeText(field("제목"), "고친 제목");
  await press("저장");
  fate = (answer) => answer;
  for (let round = 0; round < 3; round++) await passTime(5_000);
  expect(new Set(server.keysSentTo(addPost)).size).toBe(added);
  expect(post).toMatchObject({ title: "고친 제목", body: "글" });
  expect(screen).toHavePathname("/staff/posts");
});

test("a form does not open from a copy that failed to refresh", async () => {
  await openApp(`/staff/posts/${id}`, owner);
  await press("뒤로");
  server.on(getArticle, lostReply);
  testRouter.push(`/staff/posts/${id}`);
  await passTime();
  expect(screen.queryByLabelText("제목")).toBeNull();
  server.on(getArticle, () => reply(post));
  await press("다시 시도");
  expect(field("제목").props.value).toBe("제목");
});

test("the hours clash only where both changed one day", () => {
  const draft = { seen: { hours: { mon: 1, tue: 1 } }, typed: { hours: { tue: 1, wed: 2 } } };
  expect(catchUp(draft, { hours: { mon: 1, tue: 3 } }).typed.hours).toEqual({ tue: 3, wed: 2 });
  expect(clashesIn(draft, { hours: { mon: 3, tue: 1 } })).toEqual(["hours"]);
});

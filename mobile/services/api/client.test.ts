import AsyncStorage from "@react-native-async-storage/async-storage";
import { getMe, signOut, verifyCode } from "@store-stamp/contract/auth/endpoints";
import { getCard, listCards } from "@store-stamp/contract/loyalty/cardEndpoints";
import { waitFor } from "@testing-library/react-native";

import { userStorage } from "@/services/userStorage";
import { startSession, useSession } from "@/store/session";
import { customer, pageWith, sampleId, stampCard } from "@/testing/samples";
import { lostReply, refusal, reply, stubServer } from "@/testing/stubServer";

import { callApi } from "./client";

let server;
beforeEach(() => {
  server = stubServer();
  startSession({ token: "mine", user: customer });
});
afterEach(() => jest.useRealTimers());

test("a call carries the sign-in and the language, and only a write carries a key", async () => {
  server.on(listCards, () => reply(pageWith(stampCard)));
  server.on(signOut, () => ({ status: 204 }));

  expect(await callApi(listCards, {})).toEqual(pageWith(stampCard));
  await callApi(signOut, {});

  expect(server.requestsTo(listCards)[0].headers.toJSON()).toEqual({
    Accept: expect.any(String),
    "Accept-Language": "ko",
    Authorization: "Bearer mine",
  });
  expect(server.keysSentTo(signOut)).toEqual([expect.stringMatching(/^[0-9a-f]{32}$/)]);
});

test.each([
  ["a reply that breaks the contract", () => reply({ items: [{ id: 1 }] }), "unexpected"],
  ["no reply", lostReply, "unreachable"],
  ["a proxy's error page", () => ({ status: 502, data: "<html>" }), "unreachable"],
  ["a refusal", () => refusal(409, "already_waiting"), "already_waiting"],
])("%s fails with its own code", async (_, answer, code) => {
  server.on(listCards, answer);
  await expect(callApi(listCards, {})).rejects.toMatchObject({ code });
});

test("a call is given up after 15 s and no sooner", async () => {
  jest.useFakeTimers();
  server.on(listCards, ({ signal }) => new Promise((_, fail) => (signal.onabort = fail)));
  const failed = jest.fn();
  callApi(listCards, {}).catch(failed);

  await jest.advanceTimersByTimeAsync(14_999);
  expect(failed).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(failed).toHaveBeenCalledWith(expect.objectContaining({ code: "slow" }));
});

test("a sign-in that the server has ended leaves nothing on the device", async () => {
  await userStorage.setItem("cart", "two coffees");
  server.on(getMe, () => refusal(401, "not_signed_in"));

  await expect(callApi(getMe, {})).rejects.toMatchObject({ status: 401 });

  expect(useSession.getState()).toMatchObject({ token: null, user: null });
  await waitFor(async () => expect(await AsyncStorage.getAllKeys()).toEqual([]));
});

test("a 401 for a link, a wrong code or an earlier sign-in signs nobody out", async () => {
  server.on(getCard, () => refusal(401, "not_signed_in"));
  server.on(verifyCode, () => refusal(401, "wrong_code"));
  server.on(getMe, () => {
    startSession({ token: "newer", user: customer });
    return refusal(401, "not_signed_in");
  });

  await expect(
    callApi(getCard, { params: { id: sampleId } }, { linkToken: "l.x" }),
  ).rejects.toThrow();
  await expect(callApi(verifyCode, { body: { phone: "", code: "" } })).rejects.toThrow();
  expect(useSession.getState().token).toBe("mine");
  await expect(callApi(getMe, {})).rejects.toThrow();

  expect(server.requestsTo(getCard)[0].headers.Authorization).toBe("Bearer l.x");
  expect(useSession.getState().token).toBe("newer");
});

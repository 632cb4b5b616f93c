import type { Endpoint } from "@store-stamp/contract/http/endpoint";
import { hashKey } from "@tanstack/react-query";
import { createStore } from "zustand";

import { ApiError } from "@/services/api/apiError";
import type { InputOf, OutputOf, RawInput } from "@/services/api/client";

import { enqueue, forgetWrite, handToTray, turnDownCorrection, type WriteOptions } from "./queue";
import { awaitsAnswer, findWrite, type Write } from "./write";

export interface MutationOptions<E extends Endpoint> extends Pick<
  WriteOptions,
  "timeoutMs" | "evenOffline"
> {
  /** Names the write in the tray, by its customer, party or thing. By default, by its topic. */
  label?: string | ((input: InputOf<E>) => string);
  /** Nobody asked for it, so it is retried while the app runs, and never stored or shown. */
  background?: boolean;
  /** The screen itself sends what was corrected while a `POST` had no answer, once it has one. */
  sendsCorrections?: boolean;
  /** It may come late, after an `unsettled` error. */
  onSuccess?: (reply: OutputOf<E>, input: InputOf<E>) => void;
  onError?: (error: ApiError, input: InputOf<E>) => void;
}

export interface MutateOptions<E extends Endpoint> extends Pick<WriteOptions, "isAnother"> {
  label?: string;
  /** Runs only while this is the latest write. */
  onSuccess?: (reply: OutputOf<E>) => void;
}

/** The latest write of a screen. */
export type Run<E extends Endpoint> = { key?: string; submittedAt: number } & (
  | { status: "idle"; variables?: undefined; data?: undefined }
  | { status: "pending" | "error"; variables: InputOf<E>; data?: undefined }
  | { status: "success"; variables: InputOf<E>; data: OutputOf<E> }
);

const idle = { status: "idle", submittedAt: 0 } as const;

/** While the queue keeps trying, that is the news, unless the server has given a reason. */
export function failureOf({ state, error }: Write): ApiError | undefined {
  return state === "unsettled" && !error?.status ? ApiError.failure("unsettled") : error;
}

/** Follows one screen's writes to an endpoint, and hands the tray whatever it cannot show. */
export function createWatcher<E extends Endpoint>() {
  const store = createStore<Run<E>>(() => idle);
  const latest = () => findWrite(store.getState().key ?? "");
  let screen: { endpoint: E; linkToken: string | null; options: MutationOptions<E> } | null = null;
  let showsErrors = false;
  let isGone = false;

  /** A failure that the screen has shown is dealt with. One still to come is the tray's. */
  function letGo(): void {
    const write = latest();
    if (write?.shownBy !== "screen") return;
    if (awaitsAnswer(write)) handToTray(write.key);
    else forgetWrite(write.key);
  }

  function mutate(typed: InputOf<E>, call: MutateOptions<E> = {}): void {
    if (!screen) return;
    const { endpoint, linkToken, options } = screen;
    const { label, background, timeoutMs, evenOffline = background } = options;
    const last = latest();
    const isSameThing =
      last?.shownBy === "screen" &&
      hashKey([last.input.params]) === hashKey([(typed as RawInput).params]);
    // The first try may have made the thing, and a corrected one would then make a second.
    const mustRepeat =
      isSameThing && last.state === "unsettled" && endpoint.method === "POST" && !call.isAnother;
    const variables = mustRepeat ? (last.input as InputOf<E>) : typed;
    if (mustRepeat && !options.sendsCorrections && hashKey([typed]) !== hashKey([variables]))
      turnDownCorrection(last);

    const key = enqueue(endpoint, variables, {
      ...{ linkToken, timeoutMs, evenOffline, isAnother: call.isAnother },
      label: call.label ?? (typeof label === "function" ? label(variables) : label),
      shownBy: background ? "nobody" : showsErrors && !isGone ? "screen" : "tray",
      onOutcome(write) {
        if (!screen || isGone) return;
        const isLatest = store.getState().key === key;
        const [error, data] = [failureOf(write), write.reply as OutputOf<E>];
        if (isLatest) store.setState(error ? { status: "error" } : { status: "success", data });
        if (error) return screen.options.onError?.(error, variables);
        screen.options.onSuccess?.(data, variables);
        if (isLatest) call.onSuccess?.(data);
      },
    });
    if (last && last.key !== key) {
      if (isSameThing) letGo();
      else handToTray(last.key);
    }
    store.setState({ key, variables, status: "pending", submittedAt: Date.now() }, true);
  }

  return {
    ...{ store, mutate },
    reset() {
      letGo();
      store.setState(idle, true);
    },
    noteErrorIsShown: () => void (showsErrors = true),
    attach(current: typeof screen) {
      screen = current;
      isGone = false;
    },
    /** The screen is still there, under another. */
    cover() {
      const write = latest();
      if (write && awaitsAnswer(write)) handToTray(write.key);
    },
    detach() {
      isGone = true;
      letGo();
    },
  };
}

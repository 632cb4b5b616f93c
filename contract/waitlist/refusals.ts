import { defineRefusals } from "../http/refusal";
import {
  type WaitState,
  maxActiveWaits,
  maxJoinsADay,
  maxPartiesInLine,
  maxPostpones,
  noShowAfterMinutes,
} from "./wait";

const endings = {
  seated: { ko: "이미 입장한 웨이팅이에요.", en: "This party has already been seated." },
  noshow: { ko: "이미 노쇼 처리된 웨이팅이에요.", en: "This party was already marked a no-show." },
  cancelled: { ko: "이미 취소된 웨이팅이에요.", en: "This wait was already cancelled." },
};

export const waitRefusals = defineRefusals({
  waitlist_off: {
    status: 409,
    ko: "이 매장은 웨이팅을 받지 않아요.",
    en: "This store does not use the waitlist.",
  },
  store_closed: {
    status: 409,
    ko: "지금은 영업시간이 아니에요.",
    en: "The store is closed right now.",
  },
  store_on_break: {
    status: 409,
    ko: "지금은 브레이크 타임이에요. 끝나면 다시 접수해요.",
    en: "The store is on its break. Joining resumes afterwards.",
  },
  waitlist_paused: {
    status: 409,
    ko: "매장에서 웨이팅 접수를 잠시 멈췄어요.",
    en: "The store has paused its waitlist for now.",
  },
  waitlist_full: {
    status: 409,
    ko: `대기가 가득 찼어요. ${maxPartiesInLine}팀까지 받을 수 있어요.`,
    en: `The line is full. It holds ${maxPartiesInLine} parties.`,
  },
  already_waiting: {
    status: 409,
    ko: "이 번호는 이 매장에서 이미 대기 중이에요.",
    en: "This number is already waiting at this store.",
  },
  too_many_joins: {
    status: 409,
    ko: `한 매장의 웨이팅은 하루 ${maxJoinsADay}번까지 접수할 수 있어요.`,
    en: `One number can join a store's line ${maxJoinsADay} times a day.`,
  },
  too_many_waits: {
    status: 409,
    ko: `웨이팅은 한 번에 ${maxActiveWaits}곳까지 할 수 있어요.`,
    en: `One number can wait at ${maxActiveWaits} stores at a time.`,
  },
  not_own_number: {
    status: 403,
    ko: "로그인한 번호로만 웨이팅할 수 있어요.",
    en: "You can join only with the number you signed in with.",
  },
  phone_needed: {
    status: 400,
    ko: "휴대폰 번호를 입력해 주세요.",
    en: "Give the party's mobile number.",
  },
  wait_ended: (state: WaitState) => ({
    status: 409,
    ...endings[state === "seated" || state === "noshow" ? state : "cancelled"],
  }),
  not_called: {
    status: 409,
    ko: "아직 호출하지 않은 웨이팅이에요.",
    en: "This party has not been called yet.",
  },
  too_early_for_no_show: {
    status: 409,
    ko: `노쇼 처리는 처음 호출하고 ${noShowAfterMinutes}분 뒤부터 할 수 있어요.`,
    en: `A no-show can be marked ${noShowAfterMinutes} minutes after the first call.`,
  },
  no_postpones_left: {
    status: 409,
    ko: `순서는 ${maxPostpones}번까지 미룰 수 있어요.`,
    en: `A wait can be postponed ${maxPostpones} times at most.`,
  },
  already_last: {
    status: 409,
    ko: "뒤에 기다리는 팀이 없어서 미룰 수 없어요.",
    en: "Nobody is waiting behind this party, so there is nothing to postpone.",
  },
  no_postponement_to_undo: {
    status: 409,
    ko: "매장에서 미룬 순서만, 1분 안에 되돌릴 수 있어요.",
    en: "Only a postponement by staff can be undone, within a minute.",
  },
  not_seated: {
    status: 409,
    ko: "착석한 팀에만 테이블을 정할 수 있어요.",
    en: "Only a party that is seated has a table.",
  },
  still_in_line: {
    status: 409,
    ko: "이미 대기 줄에 있는 팀이에요.",
    en: "This party is already in the line.",
  },
  too_late_to_restore: {
    status: 409,
    ko: "웨이팅은 같은 영업일이나 끝난 뒤 1시간 안에만 되돌릴 수 있어요.",
    en: "A wait can be restored only on the same business day, or within an hour.",
  },
  party_erased: {
    status: 409,
    ko: "번호가 삭제된 웨이팅은 되돌릴 수 없어요.",
    en: "This wait's number has been erased, so it cannot be restored.",
  },
});

/** Why a line in each state cannot be joined. */
export const lineRefusals = {
  off: waitRefusals.waitlist_off,
  closed: waitRefusals.store_closed,
  break: waitRefusals.store_on_break,
  paused: waitRefusals.waitlist_paused,
  full: waitRefusals.waitlist_full,
};

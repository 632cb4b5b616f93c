import { defineRefusals } from "../http/refusal";
import { groupDigits } from "../language";
import { maxLineQty, maxMenuItems, type OptionGroup } from "./item";

export const menuRefusals = defineRefusals({
  menu_full: {
    status: 409,
    ko: `메뉴는 ${groupDigits(maxMenuItems)}개까지 등록할 수 있어요.`,
    en: `A menu holds at most ${groupDigits(maxMenuItems)} items.`,
  },
  unknown_item: {
    status: 400,
    ko: "이 매장의 메뉴판에 없는 메뉴예요.",
    en: "That item is not on this store's menu.",
  },
  unknown_option: (item: string) => ({
    status: 400,
    ko: `${item}: 없는 옵션이 들어 있어요. 옵션을 다시 골라 주세요.`,
    en: `${item} has no such option. Choose its options again.`,
  }),
  choice_required: (item: string, { name, min }: OptionGroup) => ({
    status: 400,
    ko: `${item}: ‘${name}’에서 ${min}개 이상 골라 주세요.`,
    en: `${item}: choose at least ${min} under “${name}”.`,
  }),
  too_many_choices: (item: string, { name, max }: OptionGroup) => ({
    status: 400,
    ko: `${item}: ‘${name}’에서는 ${max}개까지 고를 수 있어요.`,
    en: `${item}: choose at most ${max} under “${name}”.`,
  }),
  below_min_qty: (item: string, minQty: number) => ({
    status: 400,
    ko: `${item}: ${minQty}개부터 담을 수 있어요.`,
    en: `${item}: the minimum quantity is ${minQty}.`,
  }),
  above_max_qty: (item: string) => ({
    status: 400,
    ko: `${item}: ${maxLineQty}개까지 담을 수 있어요.`,
    en: `${item}: a line holds at most ${maxLineQty}.`,
  }),
  unknown_content: {
    status: 400,
    ko: "이 매장에 없는 읽을거리예요.",
    en: "This store has no such article.",
  },
  cart_stale: {
    status: 409,
    ko: "그사이 고른 메뉴가 바뀌었어요. 새로 불러온 뒤 다시 담아 주세요.",
    en: "The picks have changed meanwhile. Load them again and repeat the change.",
  },
  picks_changed: {
    status: 409,
    ko: "그사이 손님이 메뉴나 메모를 바꿨어요. 바뀐 내용을 확인해 주세요.",
    en: "The party has changed its picks or its note meanwhile. Please check what is new.",
  },
  party_left: {
    status: 409,
    ko: "이미 웨이팅에서 빠진 팀이에요.",
    en: "This party has left the line.",
  },
  cart_closed: {
    status: 409,
    ko: "웨이팅이 끝나서 고른 메뉴를 바꿀 수 없어요.",
    en: "The wait has ended, so its picks can no longer be changed.",
  },
  cart_ordered: {
    status: 409,
    ko: "이미 주문했거나 결제 중인 메뉴예요.",
    en: "These picks have been ordered, or are being paid for.",
  },
});

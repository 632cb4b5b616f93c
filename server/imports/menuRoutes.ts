import {
  dishFields,
  exportMenu,
  importMenu,
  type DishField,
} from "@store-stamp/contract/imports/menuEndpoints";
import type { Bilingual } from "@store-stamp/contract/language";
import type { MenuItem } from "@store-stamp/contract/menu/item";
import { seoulDay } from "@store-stamp/contract/time/seoul";

import { type Call, route, routeInSteps } from "../http/route";
import { itemsInOrder } from "../menu/menus";
import { lockItems, saveItems } from "../menu/savingMany";
import { type Cell, toCsv } from "./exports";
import { planMenu } from "./menuPlan";
import { writeOptions } from "./optionText";
import { explain, refuseProblems, withoutValues } from "./problems";
import { readListFile } from "./readListFile";
import { leastPrice } from "./reading/cells";

type ImportCall = Call<typeof importMenu>;

const readMenuFile = ({ file, query }: ImportCall) => readListFile("menu", file.bytes, query);

async function preview(call: ImportCall) {
  const file = await readMenuFile(call);
  const { items, problems, ...counts } = planMenu(
    await itemsInOrder(call, call.caller.storeId),
    file,
  );
  return {
    ...counts,
    problems: explain(problems, call.language),
    layout: file.layout,
    dishes: items.map(({ row, details, before, changes }) => ({
      ...{ row, ...details },
      ...(before && { changes, priceBefore: before.price }),
    })),
  };
}

const headers: Record<DishField, Bilingual> = {
  category: { ko: "분류", en: "Category" },
  name: { ko: "메뉴명", en: "Item name" },
  price: { ko: "가격", en: "Price" },
  description: { ko: "설명", en: "Description" },
  options: { ko: "옵션", en: "Options" },
  minQty: { ko: "최소 수량", en: "Minimum quantity" },
  soldOut: { ko: "품절", en: "Sold out" },
  categoryEn: { ko: "영문 분류", en: "English category" },
  nameEn: { ko: "영문 메뉴명", en: "English name" },
};

function lineOf(item: MenuItem): Cell[] {
  const cells = {
    ...item,
    // Bare, so small a figure would be read back as a price in thousands.
    price: item.price > 0 && item.price < leastPrice ? `${item.price}원` : item.price,
    options: writeOptions(item.options),
    soldOut: item.soldOut ? "Y" : "",
  };
  return dishFields.map((field) => cells[field]);
}

export const menuImportRoutes = [
  routeInSteps(importMenu, {
    preview: (call) => (call.query.commit ? null : preview(call)),
    before: readMenuFile,
    async commit(call, file) {
      const { storeId } = call.caller;
      const { items, ...plan } = planMenu(await lockItems(call, storeId), file);
      if (!file.isClear || !call.query.skipProblems) refuseProblems(plan);
      await saveItems(call, storeId, items);
      return { ...plan, problems: explain(withoutValues(plan.problems), call.language) };
    },
  }),

  route(exportMenu, async (call) => {
    const items = await itemsInOrder(call, call.caller.storeId);
    const header = dishFields.map((field) => headers[field][call.language]);
    return {
      content: await toCsv(call, [header, ...items.map(lineOf)]),
      filename: `menu-${seoulDay(call.now)}.csv`,
    };
  }),
];

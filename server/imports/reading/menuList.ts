import type { DishField, MenuLayoutChoice } from "@store-stamp/contract/imports/menuEndpoints";
import { type NewItem, maxMenuItems, newItem } from "@store-stamp/contract/menu/item";
import { menuRefusals } from "@store-stamp/contract/menu/refusals";

import { readOptions } from "../optionText";
import { BadCell } from "../problems";
import { checked, priceIn, tidy } from "./cells";
import { type MenuColumns, findMenuColumns, menuList } from "./menuLayout";
import { readSheets } from "./sheets";
import {
  type Line,
  type Table,
  describeTable,
  findTable,
  isAboutTheList,
  readLines,
  refuseSpill,
} from "./table";

/** A field for which the file has no column is left out, and so stays as it is on the menu. */
export type ListedDish = Omit<NewItem, "category"> & { row: number; category?: string };

function readPrice(cell: string): number {
  const price = priceIn(cell);
  if (price !== null) return price;
  if (!cell) throw new BadCell("price_missing");
  throw new BadCell(
    /[시싯] ?가|변동|market|^m\.?p\.?$/i.test(cell) ? "price_varies" : "price_unreadable",
  );
}

function readSoldOut(cell: string): boolean {
  if (/^(?:y|yes|o|○|true|1|예|네|품절|sold ?out)$/i.test(cell)) return true;
  if (/^(?:|-|n|no|x|false|0|아니[요오]|판매 ?중?)$/i.test(cell)) return false;
  throw new BadCell("sold_out_unreadable");
}

function readRows(table: Table, columns: MenuColumns) {
  const { categoryColumn, nameColumn, priceColumn } = columns;
  const cellOf = (cells: string[], column: number | null) => cells[(column ?? 0) - 1] ?? "";
  /** A category is often written once, beside its first dish or on a row above it. */
  let heading: string[] = [];

  function passesOver(cells: string[]): boolean {
    const name = tidy(cellOf(cells, nameColumn));
    // `합계 세트` is a dish, but `합계 (12개)` is not.
    const labels = name ? [name.replaceAll(" ", "")] : cells;
    if (isAboutTheList(table, cells, labels)) return true;
    if (cellOf(cells, categoryColumn)) heading = cells;
    return !name && !tidy(cellOf(cells, priceColumn));
  }

  function read(line: Line): ListedDish {
    const field = <Value>(name: DishField, readCell: (column: number) => Value) => {
      const column = columns[`${name}Column`];
      return column ? readCell(column) : undefined;
    };
    refuseSpill(table, line.cells, priceColumn ?? 0);
    const category = line.name(categoryColumn, heading);
    const fields = {
      category: category || "?",
      categoryEn: field("categoryEn", line.name),
      price: readPrice(line.tidy(priceColumn)),
      minQty: field("minQty", (column) =>
        Number(line.tidy(column).replace(/ ?(?:개|인분)$/, "") || 1),
      ),
      soldOut: field("soldOut", (column) => readSoldOut(line.tidy(column))),
      options: field("options", (column) => readOptions(line.text(column))),
      description: field("description", line.text),
      nameEn: field("nameEn", line.name),
      name: line.name(nameColumn),
    };
    const dish = checked(newItem, fields);
    return { ...dish, row: line.row, category: category ? dish.category : undefined };
  }
  return readLines(table, { passesOver, read });
}

export function readDishes(bytes: Buffer, choice: MenuLayoutChoice) {
  const table = findTable(readSheets(bytes, menuList), menuList, choice.sheet);
  const columns = findMenuColumns(table.columns, table.outline.sheet ? choice : {});
  const unclear = (["name", "price"] as const)
    .filter((field) => columns[`${field}Column`] === null)
    .map((field) => `${field}_column_unclear` as const);
  const described = describeTable(table, columns, unclear);
  if (!described.isClear) return { ...described, dishes: [] };

  const { lines, problems } = readRows(table, columns);
  if (lines.length > maxMenuItems) throw menuRefusals.menu_full();
  return { ...described, dishes: lines, problems };
}

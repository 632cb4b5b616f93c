import { createWriteStream, existsSync } from "node:fs";
import { readFile, rm, stat } from "node:fs/promises";
import { basename } from "node:path";
import { pipeline } from "node:stream/promises";
import { setTimeout as pause } from "node:timers/promises";

import { commonRefusals } from "@store-stamp/contract/http/refusal";
import * as api from "@store-stamp/contract/imports/endpoints";
import { groupDigits } from "@store-stamp/contract/language";
import { cardTypes } from "@store-stamp/contract/loyalty/rule";
import { Argument, type Command, Option } from "commander";

import { OperatorError } from "../operatorError";
import { callAsOperator, fetchAsOperator } from "./operatorClient";

type Options = { store: string } & Record<string, string | boolean>;

const storeOption = () => new Option("--store <id>", "the store's id").makeOptionMandatory();
const progressEveryMs = 500;

function requestOf({ store, ...options }: Options) {
  const query = Object.entries(options).map(([name, value]) => [name, String(value)] as const);
  return { params: { storeId: store }, query: Object.fromEntries(query) };
}

function describe({ customers, total }: { customers: number; total: number }, type: string) {
  return `${groupDigits(customers)} customers, ${groupDigits(total)} ${type}s`;
}

function printResult(result: api.ImportResult): void {
  const { layout, problems, problemCount, unchanged, type } = result;
  if (layout?.sheet === null)
    layout.sheets.forEach((name, index) => console.log(`Sheet ${index + 1}: ${name}`));
  layout?.columns.forEach(({ header }, index) => {
    const role = api.columnRoles.find((one) => layout[`${one}Column`] === index + 1);
    console.log(`Column ${index + 1}: ${header} (${role ?? "not used"})`);
  });
  for (const { row, message, value } of problems)
    console.log(`Row ${row}: ${message}${value ? ` [${value}]` : ""}`);
  if (problemCount > problems.length)
    console.log(`And ${groupDigits(problemCount - problems.length)} more problems.`);
  console.log(`${describe(result, type)}.`);
  if (unchanged.customers > 0)
    console.log(`Already imported, and left as they are: ${describe(unchanged, type)}.`);
  if (result.gainingDetails > 0)
    console.log(`Of those, ${groupDigits(result.gainingDetails)} get a name, a memo or visits.`);
  if (result.defaultValidThrough)
    console.log(`The file has no dates. Its points last through ${result.defaultValidThrough}.`);
}

/** The server goes on by itself if this command is interrupted. */
async function followProgress(storeId: string, importId: string): Promise<api.PastImport> {
  const justThis = { cursor: Number(importId) + 1, limit: 1 };
  for (; ; await pause(progressEveryMs)) {
    const { items } = await callAsOperator(api.listImports, {
      params: { storeId },
      query: justThis,
    });
    const [current] = items;
    if (!current) throw new OperatorError(`The server no longer has import ${importId}.`);
    const isDone = !api.isUnderWay(current);
    const progress = `${groupDigits(current.progress)} of ${groupDigits(current.customers)}`;
    if (process.stderr.isTTY) process.stderr.write(`\r\x1b[K${isDone ? "" : progress}`);
    if (isDone) return current;
  }
}

async function importFile(file: string, options: Options): Promise<void> {
  if ((await stat(file)).size > api.maxImportBytes)
    throw new OperatorError(commonRefusals.too_large(`${api.importLimits.megabytes} MB`).message);
  const body = new FormData();
  body.append("file", new Blob([await readFile(file)]), basename(file));
  const request = { ...requestOf({ ...options, background: true }), body };
  const response = await fetchAsOperator(api.importCustomers, request);
  const result = api.importCustomers.reply.parse(await response.json());
  printResult(result);

  if (result.importId) {
    await followProgress(options.store, result.importId);
    console.log(
      `Imported. To take it back: undo-import ${result.importId} --store ${options.store}`,
    );
  } else if (options.commit) {
    console.log("Nothing to change.");
  } else {
    console.log("This was a preview. Add --commit to import.");
    if (result.problemCount > 0) process.exitCode = 1;
  }
}

async function exportFile(what: "customers" | "ledger", file: string, options: Options) {
  const endpoint = what === "customers" ? api.exportCustomers : api.exportLedger;
  const request = requestOf(options);
  const misplaced = Object.keys(request.query).find((name) => !(name in endpoint.query.shape));
  if (misplaced) throw new OperatorError(`--${misplaced} does not apply to the ${what}.`);
  if (existsSync(file)) throw new OperatorError(`${file} already exists.`);

  const { body } = await fetchAsOperator(endpoint, request);
  const saved = createWriteStream(file, { flags: "wx" });
  await pipeline(body ?? [], saved).catch(async (error: Error) => {
    if (saved.bytesWritten > 0) await rm(file);
    throw new OperatorError(`The export failed: ${error.message}`);
  });
  console.log(`Saved ${file}.`);
}

export function addImportCommands(program: Command): void {
  program
    .command("import")
    .description("preview a CSV or XLSX list of customers, or import it with --commit")
    .argument("<file>", "the list")
    .addOption(storeOption())
    .option("--commit", "import it")
    .option("--skip-problems", "leave out the rows that have a problem")
    .addOption(
      new Option("--existing <choice>", "for numbers that already have a balance").choices(
        api.existingChoices,
      ),
    )
    .option("--sheet <number>", "the sheet to read, from 1")
    .option("--phone-column <number>", "the column of mobile numbers, from 1")
    .option("--balance-column <number>", "the column of stamps or points")
    .option("--expiry-column <number>", "the column of last days, or 0 for none")
    .option("--name-column <number>", "the column of names, or 0 for none")
    .option("--memo-column <number>", "the column of memos, or 0 for none")
    .option("--visits-column <number>", "the column of visit counts, or 0 for none")
    .action(importFile);

  program
    .command("undo-import")
    .description("take back what is left of an import, and give back what it replaced")
    .argument("<number>", "the import's number")
    .addOption(storeOption())
    .option("--even-if-spent", "take back what is left where customers have spent some")
    .action(async (importId: string, options: { store: string; evenIfSpent?: boolean }) => {
      await callAsOperator(api.undoImport, {
        params: { storeId: options.store, importId },
        body: { evenIfSpent: options.evenIfSpent, background: true },
      });
      const { shortfall, type } = await followProgress(options.store, importId);
      console.log(
        shortfall > 0 ? `Undone, but for ${groupDigits(shortfall)} spent ${type}s.` : "Undone.",
      );
    });

  program
    .command("export")
    .description("save a store's customers or its ledger as CSV")
    .addArgument(new Argument("<what>").choices(["customers", "ledger"]))
    .argument("<file>", "a new file")
    .addOption(storeOption())
    .addOption(
      new Option("--type <type>", "customers: which cards (default: the rule's)").choices(
        cardTypes,
      ),
    )
    .option("--from <day>", "ledger: the first business day, as 2027-01-31")
    .option("--to <day>", "ledger: the last business day")
    .action(exportFile);
}

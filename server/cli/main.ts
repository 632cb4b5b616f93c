import { Command } from "commander";

import manifest from "../../package.json";
import { OperatorError } from "../operatorError";
import { readSettings } from "../settings";
import { addBackupCommands } from "./backupCommands";
import { addClockCommand } from "./clockCommand";
import { addImportCommands } from "./importCommands";
import { addMessageCommands } from "./messageCommands";
import { addOperatorCommands } from "./operatorCommands";

// Whatever a command writes holds customers' numbers, so it is for its owner's eyes alone.
process.umask(0o077);

const program = new Command("store-stamp")
  .description(manifest.description)
  .version(manifest.version)
  .addHelpText(
    "after",
    "\nSettings come from the environment (see docs/operating.md). Commands that talk to the running" +
      "\nserver need its HOST, PORT, and DATA_DIR or ADMIN_TOKEN.",
  );

// Loaded on demand, so that the operator's commands start at once.
program
  .command("serve")
  .description("serve the API and the app, with data in DATA_DIR or at DATABASE_URL")
  .option("--lan", "let the shop's tablets and phones in, as HOST=0.0.0.0 does")
  .action(async ({ lan }: { lan?: true }) =>
    (await import("./serve")).serve(
      readSettings({ ...process.env, ...(lan && { HOST: "0.0.0.0" }) }),
    ),
  );

program
  .command("demo")
  .description("serve sample stores from memory, with a test phone in place of real messages")
  .action(async () => {
    const { PORT, HOST, PUBLIC_URL, TRUST_PROXY, ADMIN_TOKEN } = process.env;
    await (
      await import("./demo")
    ).demo(readSettings({ PORT, HOST, PUBLIC_URL, TRUST_PROXY, ADMIN_TOKEN }));
  });

addOperatorCommands(program);
addMessageCommands(program);
addBackupCommands(program);
addImportCommands(program);
addClockCommand(program);

await program.parseAsync().catch((error: unknown) => {
  // A system error, such as a folder that cannot be written, names its own cause.
  const isForOperator =
    error instanceof OperatorError || (error instanceof Error && "syscall" in error);
  console.error(isForOperator ? error.message : error);
  process.exit(1);
});

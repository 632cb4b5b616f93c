import { issueCode, nameEditor } from "@store-stamp/contract/auth/endpoints";
import { audit } from "@store-stamp/contract/operator/endpoints";
import { createStore } from "@store-stamp/contract/stores/endpoints";
import { type Command, Option } from "commander";

import { OperatorError } from "../operatorError";
import { callAsOperator } from "./operatorClient";

interface StoreOptions {
  owner: string;
  reward: string;
  stamps: number;
  rate?: number;
  expiryDays?: number;
  minPoints?: number;
}

export function addOperatorCommands(program: Command): void {
  program
    .command("create-store")
    .description("create a store with its owner, and print its id")
    .argument("<name>", "the store's name")
    .requiredOption("--owner <phone>", "the owner's mobile number")
    .option("--reward <text>", "what a full stamp card gets", "")
    .addOption(
      new Option("--stamps <count>", "stamps for a reward")
        .argParser(Number)
        .default(10)
        .conflicts("rate"),
    )
    .option("--rate <percent>", "give points at this rate, in place of stamps", Number)
    .option(
      "--expiry-days <days>",
      "with --rate: days that points last (default: for ever)",
      Number,
    )
    .option(
      "--min-points <points>",
      "with --rate: the balance from which points can be used",
      Number,
    )
    .action(
      async (
        name: string,
        { owner, reward: rewardText, stamps, rate, expiryDays, minPoints }: StoreOptions,
      ) => {
        if (rate === undefined && (expiryDays ?? minPoints) !== undefined) {
          throw new OperatorError("--expiry-days and --min-points need --rate.");
        }
        const rule =
          rate === undefined
            ? ({ type: "stamp", rewardText, stampsForReward: stamps } as const)
            : ({
                type: "point",
                rewardText,
                pointRatePct: rate,
                pointExpiryDays: expiryDays,
                minRedeemPoints: minPoints,
              } as const);
        console.log(
          (await callAsOperator(createStore, { body: { name, ownerPhone: owner, rule } })).id,
        );
      },
    );

  program
    .command("code")
    .description("print a sign-in code for a number, without sending it")
    .argument("<phone>", "a mobile number")
    .action(async (phone: string) =>
      console.log((await callAsOperator(issueCode, { body: { phone } })).code),
    );

  program
    .command("editor")
    .description("let a number write editor picks")
    .argument("<phone>", "a mobile number")
    .action(async (phone: string) => {
      await callAsOperator(nameEditor, { body: { phone } });
      console.log("This number is now an editor.");
    });

  program
    .command("audit")
    .description("check the data's invariants; exits with 1 if any is broken")
    .action(async () => {
      const { problems } = await callAsOperator(audit, {});
      if (problems.length > 0)
        throw new OperatorError(
          problems.map(({ rule, id }) => `Broken for ${id}: ${rule}`).join("\n"),
        );
      console.log("No problems found.");
    });
}

import { languages } from "@store-stamp/contract/language";
import { sendTestMessage } from "@store-stamp/contract/notices/endpoints";
import type { Command } from "commander";

import { OperatorError } from "../operatorError";
import { callAsOperator } from "./operatorClient";

const verdicts = {
  sent: "The provider accepted the text.",
  later: "The provider asked to try again later.",
  failed: "The text was not sent.",
};

async function printTemplates(): Promise<void> {
  const { modules } = await import("../modules");
  const { everyWording, variablesIn } = await import("../notices/render");
  for (const wording of everyWording(modules)) {
    for (const language of languages) {
      const text = wording[language];
      console.log(`${wording.name} (${language}): ${variablesIn(text).join(", ")}\n${text}\n`);
    }
  }
}

export function addMessageCommands(program: Command): void {
  program
    .command("test-message")
    .description("send one text, and print what the provider answered")
    .argument("<phone>", "a mobile number")
    .action(async (phone: string) => {
      const { outcome, answer = "" } = await callAsOperator(sendTestMessage, { body: { phone } });
      const report = `${verdicts[outcome]}\n${answer}`;
      if (outcome !== "sent") throw new OperatorError(report);
      console.log(report);
    });

  program
    .command("templates")
    .description("print every notice's wording and variables, to register with a messenger")
    .action(printTemplates);
}

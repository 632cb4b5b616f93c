import { ESLint } from "eslint";
import { expect, test } from "vitest";

const ruleId = "@typescript-eslint/no-restricted-imports";
const eslint = new ESLint({
  ruleFilter: (rule) => rule.ruleId === ruleId,
  overrideConfig: { languageOptions: { parserOptions: { projectService: false } } },
});

test.each([
  ["server/stores/stores.ts", "../loyalty/rules", [ruleId]],
  ["server/db/query.ts", "../modules", [ruleId]],
  ["server/imports/reading/list.ts", "../../account/erase", [ruleId]],
  ["server/context.ts", "./auth/keyring", [ruleId]],
  ["server/loyalty/rules.ts", "../stores/stores", []],
])("%s importing %s breaks %j", async (filePath, source, broken) => {
  const [{ messages }] = await eslint.lintText(`import { a } from "${source}";`, { filePath });
  expect(messages.map((message) => message.ruleId)).toEqual(broken);
});

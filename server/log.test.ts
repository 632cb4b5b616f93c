import { expect, test } from "vitest";

import { randomToken } from "./auth/keyring";
import { createLog } from "./log";

test("an error is logged without the numbers, codes and tokens that it quotes", () => {
  const [lines, token] = [[], randomToken()];
  const cause = Object.assign(
    new Error(`invalid input "+821000005678", 010-0000-5678, 123456, ${token}`),
    { code: "22P02", detail: "+821000005678" },
  );
  createLog({ write: (line) => lines.push(line) }).error(
    { err: new Error("Failed query, params: +821000005678", { cause }) },
    "failed",
  );
  const { err } = JSON.parse(lines[0]);
  expect(err).toEqual({
    type: "Error",
    code: "22P02",
    message: 'invalid input "+…", …, …, …',
    stack: expect.any(Array),
  });
});

test.each([
  [{ name: "ErrnoError", errno: 51 }, "No space left on device"],
  [{ name: "ErrnoError", errno: 20 }, "Error 20"],
  [
    { name: "ExitStatus", message: "Program terminated with exit(1)" },
    "Program terminated with exit(1)",
  ],
  [{ reason: "010-0000-5678 is unknown" }, "{ reason: '… is unknown' }"],
  ["unwind", "'unwind'"],
])("the cause is named when %j is thrown in place of an error", (cause, message) => {
  const lines = [];
  createLog({ write: (line) => lines.push(line) }).error({
    err: new Error("Failed query", { cause }),
  });
  expect(JSON.parse(lines[0]).err.message).toBe(message);
});

import { spawn } from "node:child_process";
import { once } from "node:events";

export interface ServerProcess {
  url: string;
  pid: number;
  /** All that it has printed. */
  output(): string;
  stop(signal?: NodeJS.Signals): Promise<void>;
}

/** For tests, whose processes end before optimizing their code would pay. */
export const shortLivedFlags = ["--no-opt", "--no-wasm-dynamic-tiering", "--no-wasm-tier-up"];

/** Starts the built server on a free port, with no setting but those given. It rejects with the output. */
export function startServerProcess(
  command: "serve" | "serve --lan" | "demo",
  settings: Record<string, string>,
  { repositoryRoot = ".", nodeFlags = [] as string[] } = {},
): Promise<ServerProcess> {
  const child = spawn(
    process.execPath,
    [...nodeFlags, "dist/store-stamp.js", ...command.split(" ")],
    {
      cwd: repositoryRoot,
      env: { PATH: process.env.PATH, PORT: "0", ...settings },
    },
  );
  const ended = once(child, "close");
  let output = "";

  return new Promise((resolve, reject) => {
    for (const stream of [child.stdout, child.stderr]) {
      stream.setEncoding("utf8").on("data", (text: string) => {
        output += text;
        const url = /running at (\S+)\n/.exec(output)?.[1];
        if (!url || !child.pid) return;
        resolve({
          url,
          pid: child.pid,
          output: () => output,
          async stop(signal = "SIGTERM") {
            child.kill(signal);
            await ended;
          },
        });
      });
    }
    ended.then(() => reject(new Error(output)), reject);
  });
}

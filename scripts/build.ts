import { buildServer } from "./buildServer";
import { buildWebApp } from "./buildWebApp";

await buildServer();
if (!process.argv.includes("--server-only")) await buildWebApp();

import { buildServer } from "./buildServer";
import { buildWebApp } from "./buildWebApp";

await buildServer();
await buildWebApp();

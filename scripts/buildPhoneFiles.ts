import { buildWithPhoneFiles } from "./buildWebApp";

await buildWithPhoneFiles();

import { startNumbersAfresh } from "./people";

// Files share a process, and none may depend on which ran before it.
startNumbersAfresh();

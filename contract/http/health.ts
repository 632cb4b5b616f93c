import { endpoint } from "./endpoint";

export const checkHealth = endpoint({
  method: "GET",
  path: "/health",
  summary: "Answers while the process is up",
  access: ["guest"],
});

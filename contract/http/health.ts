import { endpoint } from "./endpoint";

export const checkHealth = endpoint({
  method: "GET",
  path: "/health",
  summary: "Answers while the process is up",
  access: ["guest"],
  reads: [],
});

export const checkReadiness = endpoint({
  method: "GET",
  path: "/ready",
  summary: "Answers 204 while the server can reach its database and write to it, and 503 otherwise",
  access: ["guest"],
  reads: [],
});

import { getMe } from "@store-stamp/contract/auth/endpoints";

import { http } from "@/services/api/client";
import { useSession } from "@/store/session";

export const refusal = (status, code, message = code) => ({ status, data: { code, message } });
export const reply = (data) => ({ status: 200, data });
export const lostReply = () => Promise.reject(new Error("Network Error"));

/** Stands in for the network under axios. An endpoint that a test does not answer is a 404. */
export function stubServer() {
  const routes = [];
  const requests = [];
  const matches = (endpoint) => (request) =>
    request.method === endpoint.method &&
    new RegExp(`^${endpoint.path.replace(/:\w+/g, "[^/]+")}$`).test(request.url);

  http.defaults.adapter = async (config) => {
    const request = { ...config, method: config.method.toUpperCase() };
    requests.push(request);
    const route = routes.findLast(({ endpoint }) => matches(endpoint)(request));
    return {
      headers: {},
      config,
      ...(await (route?.answer(request) ?? refusal(404, "not_found"))),
    };
  };

  const server = {
    on: (endpoint, answer) => void routes.push({ endpoint, answer }),
    requestsTo: (endpoint) => requests.filter(matches(endpoint)),
    keysSentTo: (endpoint) =>
      server.requestsTo(endpoint).map(({ headers }) => headers["Idempotency-Key"]),
  };
  server.on(getMe, () => reply(useSession.getState().user));
  return server;
}

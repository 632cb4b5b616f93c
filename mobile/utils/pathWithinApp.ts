/** A path taken from the address bar, or Home if it could lead to another site. */
export function pathWithinApp(path: unknown): string {
  return typeof path === "string" && /^\/[\w-][\w\-/?=&%.,+]*$/.test(path) ? path : "/";
}

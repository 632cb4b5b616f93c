/** The router drops the fragment of a `storestamp://` address, which is where a link's token is. */
export function redirectSystemPath({ path }: { path: string }): string {
  return path.replace(/^storestamp:\/\/\/?(?=.*#)/, "/");
}

/** Hands a download to the user. Null on phones: files are saved from the browser build. */
export const saveFile: ((file: Blob, name: string) => void) | null = null;

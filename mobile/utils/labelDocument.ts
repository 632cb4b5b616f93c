/** Only a browser has a page whose language and title need saying. */
export function labelDocument(_language: string, _title: string): void {}

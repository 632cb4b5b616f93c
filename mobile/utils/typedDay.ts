/** Adds the dashes as a date is typed, since a number pad has none. An edit within it is left be. */
export function spellTypedDay(text: string): string {
  return text.replace(/^(\d{4})(\d)/, "$1-$2").replace(/^(\d{4}-\d{2})(\d{1,2})$/, "$1-$2");
}

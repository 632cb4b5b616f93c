import { type SQL, sql } from "drizzle-orm";

const folded = (text: SQL) => sql`lower(replace(${text}, ' ', ''))`;
const charactersOf = (text: SQL) => sql`string_to_array(${folded(text)}, null)`;

/**
 * What the search index holds. A Korean syllable says about as much as a trigram of English, and
 * trigram indexes need an extension and cannot find one or two syllables.
 */
export const nameCharacters = charactersOf(sql`name`);

/** Code point order is 가나다 order, whatever locale the database was made with. */
export const nameInOrder = sql`name collate "C"`;
export const regionInOrder = sql`region collate "C"`;

/** The condition that a store's name holds the text, spaces and case aside. */
export function nameHolds(text: string): SQL {
  const sought = sql`${text}::text`;
  return sql`(${nameCharacters} @> ${charactersOf(sought)} and strpos(${folded(sql`name`)}, ${folded(sought)}) > 0)`;
}

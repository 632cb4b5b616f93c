import { type SQL, sql } from "drizzle-orm";

const folded = (text: SQL) => sql`lower(replace(${text}, ' ', ''))`;
const foldedName = folded(sql`name`);

/** Every two characters that stand side by side, and the last one alone. */
function pairsOf(text: SQL): SQL {
  const inTwos = (from: SQL) =>
    sql`string_to_array(regexp_replace(${from}, '(..)(?=.)', '\\1 ', 'g'), ' ')`;
  return sql`(${inTwos(text)} || ${inTwos(sql`substr(${text}, 2)`)})`;
}

/**
 * What the search index holds: a name's characters and their pairs. A trigram index would need an
 * extension, and cannot find one or two syllables.
 */
export const namePieces = sql`(string_to_array(${foldedName}, null) || ${pairsOf(foldedName)})`;

/** Code point order is 가나다 order, whatever locale the database was made with. */
export const nameInOrder = sql`name collate "C"`;
export const regionInOrder = sql`region collate "C"`;

/** The condition that a store's name holds the text, spaces and case aside. */
export function nameHolds(text: string): SQL {
  const sought = folded(sql`${text}::text`);
  return sql`(${namePieces} @> ${pairsOf(sought)} and strpos(${foldedName}, ${sought}) > 0)`;
}

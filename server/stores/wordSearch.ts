import { type SQL, sql } from "drizzle-orm";

// Text that release 0.1.0 stored may hold any kind of space, and invisible marks.
const unseen = sql.raw(
  String.raw`'[\s\u00a0\u00ad\u2000-\u200f\u202a-\u202f\u205f-\u206f\u3000\u3164\ufe00-\ufe0f\ufeff]'`,
);
const folded = (column: SQL) => sql`lower(regexp_replace(${column}, ${unseen}, '', 'g'))`;
/** The line breaks keep a word from matching across two of the three. */
const searched = sql`(${sql.join([sql`name`, sql`category`, sql`address`].map(folded), sql` || chr(10) || `)})`;

/** Every two characters that stand side by side, and the last one alone. */
function pairsOf(text: SQL): SQL {
  const inTwos = (from: SQL) =>
    sql`string_to_array(regexp_replace(${from}, '(..)(?=.)', '\\1 ', 'g'), ' ')`;
  return sql`(${inTwos(text)} || ${inTwos(sql`substr(${text}, 2)`)})`;
}

/**
 * What the search index holds: the text's characters and their pairs. A trigram index would need an
 * extension, and cannot find one or two syllables.
 */
export const searchPieces = sql`(string_to_array(${searched}, null) || ${pairsOf(searched)})`;

/** Code point order is 가나다 order, whatever locale the database was made with. */
export const nameInOrder = sql`name collate "C"`;
export const regionInOrder = sql`region collate "C"`;

/** The condition that a store's name, category or address holds the word, spaces and case aside. */
export function holdsWord(word: string): SQL {
  const sought = sql`lower(${word}::text)`;
  return sql`(${searchPieces} @> ${pairsOf(sought)} and strpos(${searched}, ${sought}) > 0)`;
}

/** The keys of a Korean file. English may add `key_one`, which is used when `count` is 1. */
export type Translation<Korean> = {
  [Key in keyof Korean]: Korean[Key] extends string ? string : Translation<Korean[Key]>;
} & { [Key in keyof Korean & string as `${Key}_one`]?: string };

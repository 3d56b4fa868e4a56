/** Requires every key of the English `Source`, except singular forms, which Japanese does not have. */
export type Translation<Source> = {
  [Key in keyof Source as Exclude<Key, `${string}_one`>]: Source[Key] extends string
    ? string
    : Translation<Source[Key]>;
};

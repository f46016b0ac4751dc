interface PluralSource {
  one: string;
  other: string;
}

/** Czech uses `few` for 2 to 4 and `many` for fractions. `zero` is optional in every language. */
interface PluralForms extends PluralSource {
  zero?: string;
  few?: string;
  many?: string;
}

/** The shape that a translation of the English topic `Source` must have. */
export type Translation<Source> = {
  [Key in keyof Source]: Source[Key] extends string
    ? string
    : Source[Key] extends PluralSource
      ? PluralForms
      : Translation<Source[Key]>;
};

/** The dotted paths to all messages in `Source`. A plural object is one message. */
export type MessagePath<Source> = {
  [Key in keyof Source & string]: Source[Key] extends string | PluralSource
    ? Key
    : `${Key}.${MessagePath<Source[Key]>}`;
}[keyof Source & string];

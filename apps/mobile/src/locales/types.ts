interface Plural {
  one: string;
  other: string;
}

/** Another language's version of an English section: the same keys, with any text. */
export type Translation<Section> = {
  [Key in keyof Section]: Section[Key] extends string ? string : Translation<Section[Key]>;
};

/** Each message of a section, with its dotted key. */
export type Entries<Section, Prefix extends string = ''> = {
  [Key in keyof Section & string]: Section[Key] extends string | Plural
    ? { key: `${Prefix}${Key}`; message: Section[Key] }
    : Entries<Section[Key], `${Prefix}${Key}.`>;
}[keyof Section & string];

type Placeholders<Message> = Message extends Plural
  ? 'count' | Placeholders<Message['other']>
  : Message extends `${string}%{${infer Name}}${infer Rest}`
    ? Name | Placeholders<Rest>
    : never;

/** What a message needs after its key: nothing, or a value for each placeholder. */
export type ValuesFor<Message> = [Placeholders<Message>] extends [never]
  ? []
  : [values: { [Name in Placeholders<Message>]: Name extends 'count' ? number : string | number }];

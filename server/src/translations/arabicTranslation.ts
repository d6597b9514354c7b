type PluralCategory = 'zero' | 'one' | 'two' | 'few' | 'many' | 'other';

type ExpandPluralKey<Key> = Key extends `${infer Stem}_other` ? `${Stem}_${PluralCategory}` : Key;

/** The keys of an English namespace, with all six Arabic forms of each plural. */
export type ArabicTranslation<English> = {
  [Key in keyof English as ExpandPluralKey<Key>]: English[Key] extends string
    ? string
    : ArabicTranslation<English[Key]>;
};

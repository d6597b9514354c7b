import { describe, expect, it } from 'vitest';

import { resources } from '../../src/translations/resources.js';

const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;
const ARABIC_PLURAL_FORMS = new Intl.PluralRules('ar').resolvedOptions().pluralCategories;

function listTexts(tree: object, prefix = ''): [key: string, text: string][] {
  return Object.entries(tree).flatMap(([key, value]: [string, string | object]) =>
    typeof value === 'string' ? [[prefix + key, value]] : listTexts(value, `${prefix}${key}.`)
  );
}

/** Omits `count`, which a form that stands for a single number may spell out. */
function getVariableNames(text = ''): string {
  return [...new Set(text.match(/(?<=\{\{)(?!count\b)\w+/g))].sort().join();
}

const englishTexts = new Map(listTexts(resources.en));
const arabicTexts = new Map(listTexts(resources.ar));

describe('translations', () => {
  it('has each English key in Arabic, a plural with all six forms', () => {
    const expectedKeys = [...englishTexts.keys()].flatMap(key =>
      ARABIC_PLURAL_FORMS.map(form => key.replace(PLURAL_SUFFIX, `_${form}`))
    );
    expect(new Set(arabicTexts.keys())).toEqual(new Set(expectedKeys));
  });

  it('interpolates the same variables in English and Arabic', () => {
    const mismatches = [...arabicTexts].filter(
      ([key, text]) =>
        getVariableNames(text) !==
        getVariableNames(englishTexts.get(key.replace(PLURAL_SUFFIX, '_other')))
    );
    expect(mismatches).toEqual([]);
  });

  it('leaves no Arabic text untranslated', () => {
    expect([...arabicTexts].filter(([, text]) => !/\p{Script=Arabic}/u.test(text))).toEqual([]);
  });
});

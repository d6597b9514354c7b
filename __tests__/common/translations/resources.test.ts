import { i18n } from '~/common/translations/i18n';
import { LANGUAGES, type Language } from '~/common/translations/languages';
import { resources } from '~/common/translations/resources';

const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;

const PLURAL_FORMS = { en: ['one', 'other'], ar: ['zero', 'one', 'two', 'few', 'many', 'other'] };

function flattenTexts(tree: object, prefix = ''): [string, string][] {
  return Object.entries(tree).flatMap(([key, value]): [string, string][] =>
    typeof value === 'string' ? [[prefix + key, value]] : flattenTexts(value, `${prefix}${key}.`)
  );
}

const texts = {
  en: new Map(flattenTexts(resources.en)),
  ar: new Map(flattenTexts(resources.ar)),
};

function getKeyStems(language: Language): Set<string> {
  return new Set([...texts[language].keys()].map(key => key.replace(PLURAL_SUFFIX, '')));
}

/** A form that stands for a single number may spell it out instead of interpolating `count`. */
function getVariables(key: string, text = ''): string {
  const names = [...text.matchAll(/\{\{(\w+)/g)].map(([, name]) => name);
  const isCountOptional = /_(zero|one|two)$/.test(key);
  return [...new Set(names)]
    .filter(name => !(isCountOptional && name === 'count'))
    .sort()
    .join();
}

describe('translations', () => {
  it('has the same keys in English and Arabic', () => {
    expect(getKeyStems('ar')).toEqual(getKeyStems('en'));
  });

  it.each(LANGUAGES)('has every plural form of each plural in %s', language => {
    const expectedKeys = [...texts.en.keys(), ...texts.ar.keys()]
      .filter(key => PLURAL_SUFFIX.test(key))
      .flatMap(key => PLURAL_FORMS[language].map(form => key.replace(PLURAL_SUFFIX, `_${form}`)));
    expect(expectedKeys.filter(key => !texts[language].has(key))).toEqual([]);
  });

  it('interpolates the same variables in English and Arabic', () => {
    const mismatches = [...texts.ar].filter(([key, text]) => {
      const englishText = texts.en.get(key) ?? texts.en.get(key.replace(PLURAL_SUFFIX, '_other'));
      return getVariables(key, text) !== getVariables(key, englishText);
    });
    expect(mismatches).toEqual([]);
  });

  it('writes no Arabic-Indic digit', () => {
    expect([...texts.ar].filter(([, text]) => /[٠-٩]/.test(text))).toEqual([]);
  });

  it.each([
    [0, 'لا حساسات'],
    [1, 'حساس واحد'],
    [2, 'حساسان'],
    [3, '3\u00A0حساسات'],
    [14, '14\u00A0حساسًا'],
    [100, '100\u00A0حساس'],
  ])('selects the Arabic plural form for %i', (count, expected) => {
    expect(i18n.t('sensorCount', { lng: 'ar', count })).toBe(expected);
  });

  it('selects Arabic plural forms on an engine with as little of Intl as Hermes', () => {
    for (const name of ['PluralRules', 'Locale', 'ListFormat']) Reflect.deleteProperty(Intl, name);
    jest.isolateModules(() => {
      const { i18n: reloaded } = jest.requireActual<{ i18n: typeof i18n }>(
        '~/common/translations/i18n'
      );
      expect(reloaded.t('sensorCount', { lng: 'ar', count: 2 })).toBe('حساسان');
    });
  });
});

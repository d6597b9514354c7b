import { createSearchMatcher, normalizeSearchText } from '~/common/format/text';

describe('createSearchMatcher', () => {
  it.each([
    ['words in any order and case', ' ROOM vaccine', 'Vaccine cold room'],
    ['Arabic without its diacritics', 'مجمد', 'مجمّد البلازما'],
    ['a bare alef for a hamza', 'الادويه', 'ثلاجة الأدوية'],
    ['Arabic-Indic digits for Western ones', '٢', 'Fridge 2'],
  ])('accepts %s', (_description, query, text) => {
    expect(createSearchMatcher(query)(normalizeSearchText(text))).toBe(true);
  });

  it('rejects a text that lacks one of the words', () => {
    expect(createSearchMatcher('cold freezer')('vaccine cold room')).toBe(false);
  });
});

import { createSearchMatcher, joinWithDots, normalizeSearchText } from '~/common/format/text';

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

describe('joinWithDots', () => {
  it('leaves out empty parts', () => {
    expect(joinWithDots(['Warehouse', null, '', 'Freezer'])).toBe('Warehouse · Freezer');
  });

  it('isolates each part when their scripts differ', () => {
    expect(joinWithDots(['المستودع', '1 sensor'])).toBe(
      '\u2068المستودع\u2069 · \u20681 sensor\u2069'
    );
  });
});

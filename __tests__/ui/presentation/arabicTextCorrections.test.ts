import { PixelRatio, Platform } from 'react-native';

import { joinWithDots } from '~/common/format/text';
import { getArabicBaselineStyle, getDirectionMark } from '~/ui/presentation/arabicTextCorrections';

describe('getArabicBaselineStyle', () => {
  it.each([
    [1, 5.62],
    [3, 11.24],
  ])('moves 20-point text down on iOS at font scale %d, up to maxScale', (fontScale, offset) => {
    jest.replaceProperty(Platform, 'OS', 'ios');
    jest.spyOn(PixelRatio, 'getFontScale').mockReturnValue(fontScale);
    expect(getArabicBaselineStyle(20, 2)).toEqual({
      paddingTop: expect.closeTo(offset),
      marginBottom: expect.closeTo(-offset),
    });
  });

  it('returns no style on Android', () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    expect(getArabicBaselineStyle(20, 2)).toBeUndefined();
  });
});

describe('getDirectionMark', () => {
  it.each([
    ['an Arabic sentence that starts with a Latin name', 'Van 2 غير متصل', 'rtl', '\u200F'],
    ['isolated parts in the Arabic UI', joinWithDots(['غرفة', 'Van 2']), 'rtl', '\u200F'],
    ['an English sentence that starts with an Arabic name', 'ثلاجة is too warm', 'ltr', '\u200E'],
    ['an Arabic sentence', 'الحساس Van 2', 'rtl', undefined],
    ['an Arabic name in the English UI', 'ثلاجة 2', 'ltr', undefined],
  ] as const)('returns the prefix of %s on Android', (_title, text, direction, expected) => {
    jest.replaceProperty(Platform, 'OS', 'android');
    expect(getDirectionMark(text, direction)).toBe(expected);
  });

  it('returns no prefix on iOS', () => {
    jest.replaceProperty(Platform, 'OS', 'ios');
    expect(getDirectionMark('Van 2 غير متصل', 'rtl')).toBeUndefined();
  });
});

import { I18nManager } from 'react-native';

import { locale } from '~/common/services/native/locale';

jest.mock('react-native-localize', () => ({
  getLocales: () => [
    { languageTag: 'ar-EG', languageCode: 'ar' },
    { languageTag: 'en-GB', languageCode: 'en' },
  ],
}));

describe('locale', () => {
  it('returns the language codes in order of preference', () => {
    expect(locale.getDeviceLanguages()).toEqual(['ar', 'en']);
  });

  it.each([
    ['rtl', true],
    ['ltr', false],
  ] as const)('pins the direction to %s whatever the device language', (direction, isRtl) => {
    const allowRtl = jest.spyOn(I18nManager, 'allowRTL');
    const forceRtl = jest.spyOn(I18nManager, 'forceRTL');
    locale.setLayoutDirection(direction);
    expect(allowRtl).toHaveBeenLastCalledWith(isRtl);
    expect(forceRtl).toHaveBeenLastCalledWith(isRtl);
  });
});

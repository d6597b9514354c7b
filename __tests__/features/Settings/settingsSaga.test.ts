import { i18n } from '~/common/translations/i18n';
import { languageChanged, selectLanguage } from '~/features/Settings/settingsSlice';
import { createTestServices, type TestServices } from '~tests/support/createTestServices';
import { flushPromises } from '~tests/support/flushPromises';
import { startStore, type TestApp } from '~tests/support/startStore';

function startWithDeviceLanguages(
  languages: string[],
  services: TestServices = createTestServices()
): Promise<TestApp> {
  services.locale.getDeviceLanguages.mockReturnValue(languages);
  return startStore({ role: null, services });
}

describe('language', () => {
  it('starts in the first supported device language', async () => {
    await startWithDeviceLanguages(['fr', 'ar', 'en']);
    expect(i18n.language).toBe('ar');
  });

  it('starts in English when no device language is supported', async () => {
    await startWithDeviceLanguages(['fr']);
    expect(i18n.language).toBe('en');
  });

  it('prefers the chosen language to the device language after a restart', async () => {
    const { store, services } = await startWithDeviceLanguages(['en']);
    store.dispatch(languageChanged('ar'));
    await flushPromises();
    const restarted = await startWithDeviceLanguages(['en'], services);
    expect(selectLanguage(restarted.store.getState())).toBe('ar');
  });

  it("sets the platform's layout direction for the chosen language", async () => {
    const { store, services } = await startWithDeviceLanguages(['en']);
    store.dispatch(languageChanged('ar'));
    expect(services.locale.setLayoutDirection).toHaveBeenLastCalledWith('rtl');
  });
});

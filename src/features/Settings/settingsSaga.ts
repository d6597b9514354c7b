import { call, put, takeLatest, type SagaGenerator } from 'typed-redux-saga';

import { getServices } from '~/common/saga/context';
import { i18n } from '~/common/translations/i18n';
import {
  getDirection,
  LANGUAGES,
  resolveLanguage,
  type Language,
} from '~/common/translations/languages';

import { languageChanged } from './settingsSlice';

// The language belongs to the device, since Sign-in needs it before there is a user.
const LANGUAGE_KEY = 'settings:language';

function* applyLanguage(language: Language): SagaGenerator<void> {
  const { locale } = yield* getServices();
  locale.setLayoutDirection(getDirection(language));
  yield* call(() => i18n.changeLanguage(language));
}

function* changeLanguage({ payload }: ReturnType<typeof languageChanged>): SagaGenerator<void> {
  const { keyValueStorage } = yield* getServices();
  yield* applyLanguage(payload);
  try {
    yield* call(() => keyValueStorage.setItems([[LANGUAGE_KEY, payload]]));
  } catch (error) {
    console.warn(`Writing ${LANGUAGE_KEY} failed`, error);
  }
}

function* getInitialLanguage(): SagaGenerator<Language> {
  const { keyValueStorage, locale } = yield* getServices();
  const storedLanguage = yield* call(() => keyValueStorage.getItem(LANGUAGE_KEY).catch(() => null));
  const deviceLanguage = locale
    .getDeviceLanguages()
    .find(code => LANGUAGES.some(language => language === code));
  return resolveLanguage(storedLanguage ?? deviceLanguage);
}

export function* restoreSettings(): SagaGenerator<void> {
  const language = yield* getInitialLanguage();
  yield* applyLanguage(language);
  yield* put(languageChanged(language));
}

export function* watchSettings(): SagaGenerator<void> {
  yield* takeLatest(languageChanged, changeLanguage);
}

import { arAuth } from './ar/auth';
import { arCommon } from './ar/common';
import { arErrors } from './ar/errors';
import { arNavigation } from './ar/navigation';
import { arSettings } from './ar/settings';
import { enAuth } from './en/auth';
import { enCommon } from './en/common';
import { enErrors } from './en/errors';
import { enNavigation } from './en/navigation';
import { enSettings } from './en/settings';

export const resources = {
  en: {
    auth: enAuth,
    common: enCommon,
    errors: enErrors,
    navigation: enNavigation,
    settings: enSettings,
  },
  ar: {
    auth: arAuth,
    common: arCommon,
    errors: arErrors,
    navigation: arNavigation,
    settings: arSettings,
  },
};

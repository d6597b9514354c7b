import { arCommon } from './ar/common';
import { arErrors } from './ar/errors';
import { enCommon } from './en/common';
import { enErrors } from './en/errors';

export const resources = {
  en: {
    common: enCommon,
    errors: enErrors,
  },
  ar: {
    common: arCommon,
    errors: arErrors,
  },
};

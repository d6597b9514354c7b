import { arMail } from './ar/mail.js';
import { enMail } from './en/mail.js';

export const resources = {
  en: {
    mail: enMail,
  },
  ar: {
    mail: arMail,
  },
};

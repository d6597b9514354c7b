import { arMail } from './ar/mail.js';
import { arPassword } from './ar/password.js';
import { enMail } from './en/mail.js';
import { enPassword } from './en/password.js';

export const resources = {
  en: {
    mail: enMail,
    password: enPassword,
  },
  ar: {
    mail: arMail,
    password: arPassword,
  },
};

import { arDelivery } from './ar/delivery.js';
import { arMail } from './ar/mail.js';
import { arPassword } from './ar/password.js';
import { enDelivery } from './en/delivery.js';
import { enMail } from './en/mail.js';
import { enPassword } from './en/password.js';

export const resources = {
  en: {
    delivery: enDelivery,
    mail: enMail,
    password: enPassword,
  },
  ar: {
    delivery: arDelivery,
    mail: arMail,
    password: arPassword,
  },
};

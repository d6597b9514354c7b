import type { ArabicTranslation } from '../ArabicTranslation';
import type { enSettings } from '../en/settings';

export const arSettings: ArabicTranslation<typeof enSettings> = {
  title: 'الإعدادات',
  language: 'اللغة',
  role: { operator: 'مشغّل', manager: 'مدير', owner: 'مالك' },
  signOut: {
    action: 'تسجيل الخروج',
    title: 'هل تريد تسجيل الخروج؟',
    message: 'لن تصل الإنذارات إلى هذا الهاتف.',
    unsentActions_zero: 'لا توجد إجراءات غير مرسلة.',
    unsentActions_one: 'لم يُرسل إجراء واحد بعد. يبقى على هذا الهاتف ويُرسل عند تسجيل دخولك من جديد.',
    unsentActions_two:
      'لم يُرسل إجراءان بعد. يبقيان على هذا الهاتف ويُرسلان عند تسجيل دخولك من جديد.',
    unsentActions_few:
      'لم تُرسل {{count}} إجراءات بعد. تبقى على هذا الهاتف وتُرسل عند تسجيل دخولك من جديد.',
    unsentActions_many:
      'لم يُرسل {{count}} إجراءً بعد. تبقى على هذا الهاتف وتُرسل عند تسجيل دخولك من جديد.',
    unsentActions_other:
      'لم يُرسل {{count}} إجراء بعد. تبقى على هذا الهاتف وتُرسل عند تسجيل دخولك من جديد.',
  },
};

import type { ArabicTranslation } from '../ArabicTranslation';
import type { enSettings } from '../en/settings';

export const arSettings: ArabicTranslation<typeof enSettings> = {
  title: 'الإعدادات',
  language: 'اللغة',
  role: { operator: 'مشغّل', manager: 'مدير', owner: 'مالك' },
  signOut: {
    action: 'تسجيل الخروج',
    title: 'هل تريد تسجيل الخروج؟',
    message:
      'لن تصل الإنذارات إلى هذا الهاتف. تبقى الإجراءات غير المرسلة محفوظة عليه، وتُرسل عند تسجيل دخولك من جديد.',
  },
};

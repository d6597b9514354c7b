import type { ArabicTranslation } from '../arabicTranslation.js';
import type { enMail } from '../en/mail.js';

export const arMail: ArabicTranslation<typeof enMail> = {
  linkFallback: 'إذا لم يعمل الزر، فانسخ هذا العنوان إلى متصفحك:',
  footer: 'أُرسلت هذه الرسالة تلقائيًا من Frostline.',
};

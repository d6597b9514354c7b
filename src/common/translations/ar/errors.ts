import type { ArabicTranslation } from '../ArabicTranslation';
import type { enErrors } from '../en/errors';

export const arErrors: ArabicTranslation<typeof enErrors> = {
  network_error: 'لا يوجد اتصال',
  timeout: 'تأخر الخادم في الاستجابة.',
  unexpected_error: 'حدث خطأ ما. حاول مرة أخرى.',
  invalid_request: 'لم يقبل الخادم هذه البيانات. تحقق منها وحاول مرة أخرى.',
  invalid_credentials: 'البريد الإلكتروني أو كلمة المرور غير صحيحة.',
  invalid_token: 'انتهت جلستك. سجّل الدخول من جديد.',
  account_disabled: 'هذا الحساب معطّل. تواصل مع مسؤول النظام.',
  forbidden: 'لا يملك حسابك صلاحية هذا الإجراء.',
  not_found: 'غير متاح',
  duplicate_id: 'سبق حفظ هذا الإجراء.',
  sensor_not_normal: 'لم يعد الحساس إلى وضعه الطبيعي بعد.',
  payload_too_large: 'حجم البيانات أكبر من الحد المسموح به.',
  too_many_readings: 'قراءات هذه الفترة كثيرة جدًا. اختر فترة أقصر.',
  rate_limited: 'محاولات كثيرة. انتظر بضع دقائق ثم حاول مرة أخرى.',
  internal_error: 'حدثت مشكلة في الخادم. حاول مرة أخرى.',
  service_unavailable: 'الخادم غير متاح حاليًا. حاول بعد قليل.',
};

import type { ArabicTranslation } from '../arabicTranslation.js';
import type { enPassword } from '../en/password.js';

export const arPassword: ArabicTranslation<typeof enPassword> = {
  greeting: 'مرحبًا {{name}}،',
  reset: {
    subject: 'إعادة تعيين كلمة المرور في Frostline',
    title: 'اختر كلمة مرور جديدة',
    body: 'تلقينا طلبًا لإعادة تعيين كلمة المرور للحساب {{email}}.',
    action: 'إعادة تعيين كلمة المرور',
    note: 'الرابط صالح لمرة واحدة ولمدة ساعة. إذا لم تطلبه فتجاهل هذه الرسالة، وستبقى كلمة مرورك كما هي.',
    instruction: 'سيلزمك بعد ذلك تسجيل الدخول من جديد على جميع هواتفك.',
  },
  invitation: {
    subject: 'حسابك في Frostline جاهز',
    title: 'مرحبًا بك في Frostline',
    body: 'أنشأت مؤسستك حسابًا لك في Frostline لمتابعة درجات الحرارة وتلقي الإنذارات. اختر كلمة مرور، ثم سجّل الدخول إلى التطبيق بالبريد الإلكتروني {{email}}.',
    action: 'اختيار كلمة مرور',
    note: 'الرابط صالح لمرة واحدة ولمدة 7 أيام.',
    instruction: 'اختر كلمة مرور لإكمال إعداد حسابك.',
  },
  form: {
    email: 'البريد الإلكتروني',
    password: 'كلمة المرور الجديدة',
    showPassword: 'إظهار كلمة المرور',
    hint: '{{minLength}} أحرف على الأقل.',
    tooShort: 'استخدم {{minLength}} أحرف على الأقل.',
    tooLong: 'استخدم {{maxLength}} حرف على الأكثر.',
    submit: 'حفظ كلمة المرور',
  },
  saved: {
    title: 'تم حفظ كلمة المرور',
    message: 'افتح تطبيق Frostline وسجّل الدخول بكلمة المرور الجديدة.',
  },
  invalidLink: {
    title: 'لم يعد هذا الرابط صالحًا',
    message:
      'انتهت صلاحيته أو سبق استخدامه. للحصول على رابط جديد، افتح تطبيق Frostline واضغط على «نسيت كلمة المرور».',
  },
  failure: {
    title: 'حدث خطأ ما',
    message: 'انتظر قليلًا، ثم افتح الرابط من بريدك الإلكتروني مرة أخرى.',
  },
};

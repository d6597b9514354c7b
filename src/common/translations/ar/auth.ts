import type { ArabicTranslation } from '../ArabicTranslation';
import type { enAuth } from '../en/auth';

export const arAuth: ArabicTranslation<typeof enAuth> = {
  tagline: 'سجّل الدخول بحساب مؤسستك',
  email: 'البريد الإلكتروني',
  password: 'كلمة المرور',
  signIn: 'تسجيل الدخول',
  forgotPassword: 'نسيت كلمة المرور',
  validation: {
    emailRequired: 'أدخل بريدك الإلكتروني.',
    emailInvalid: 'أدخل عنوان بريد إلكتروني صحيحًا.',
    passwordRequired: 'أدخل كلمة المرور.',
  },
  signOutPending: {
    title: 'قد تصلك إنذارات أخرى',
    message: 'يكتمل تسجيل الخروج عند عودة اتصال التطبيق.',
  },
  reset: {
    intro: 'أدخل البريد الإلكتروني لحسابك، وسنرسل إليك رابطًا لتعيين كلمة مرور جديدة.',
    submit: 'إرسال الرابط',
    sentTitle: 'تحقق من بريدك الإلكتروني',
    sentMessage:
      'إذا كان للعنوان {{email}} حساب فسيصلك رابط صالح لمرة واحدة ولمدة ساعة. تحقق أيضًا من مجلد الرسائل غير المرغوب فيها.',
    backToSignIn: 'العودة لتسجيل الدخول',
  },
};

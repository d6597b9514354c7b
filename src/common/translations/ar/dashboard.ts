import type { ArabicTranslation } from '../ArabicTranslation';
import type { enDashboard } from '../en/dashboard';

export const arDashboard: ArabicTranslation<typeof enDashboard> = {
  title: 'لوحة المتابعة',
  updated: 'آخر تحديث {{time}}',
  muteSettings: 'إعدادات الكتم',
  searchSensors: 'البحث عن حساس',
  closeSearch: 'إغلاق البحث',
  searchPlaceholder: 'حساس أو غرفة أو موقع أو رقم IMEI',
  overview: 'نظرة عامة',
  site: 'الموقع',
  allSites: 'كل المواقع',
  customer: 'العميل',
  allCustomers: 'كل العملاء',
  clearRoomFilter: 'إلغاء التصفية حسب الغرفة: {{room}}',
  clearFilters: 'إلغاء التصفية',
  noSensors: 'لا توجد حساسات مسندة إليك.',
  noSensorsHint: 'اطلب من مسؤول النظام صلاحية الوصول إلى موقع أو غرفة.',
  checkAgain: 'التحقق مرة أخرى',
  noMatches: 'لا توجد حساسات مطابقة',
  noMatchesHint: 'جرّب بحثًا آخر، أو ألغِ التصفية.',
  loadFailed: 'تعذّر تحميل الحساسات',
};

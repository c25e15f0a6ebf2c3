import type { BoardStrings } from '../BoardStrings';

export const MIDDLE_EASTERN_STRINGS = {
  ar: {
    soldOut: 'نفدت الكمية',
    closed: 'مغلق',
    openAgain: 'نفتح مجددًا',
    menu: 'القائمة',
    fromTime: 'من الساعة {time}',
    dayAtTime: '{day} الساعة {time}',
    today: 'اليوم',
    tomorrow: 'غدًا',
    weekdays: ['الاثنين', 'الثلاثاء', 'الأربعاء', 'الخميس', 'الجمعة', 'السبت', 'الأحد'],
    tags: {
      vegetarian: 'نباتي',
      vegan: 'نباتي صرف',
      glutenFree: 'خالٍ من الغلوتين',
      dairyFree: 'خالٍ من الألبان',
      nuts: 'يحتوي على مكسرات',
      spicy: 'حار',
    },
  },
  he: {
    soldOut: 'אזל',
    closed: 'סגור',
    openAgain: 'נפתח שוב',
    menu: 'תפריט',
    fromTime: 'משעה {time}',
    dayAtTime: '{day} בשעה {time}',
    today: 'היום',
    tomorrow: 'מחר',
    weekdays: ['ביום שני', 'ביום שלישי', 'ביום רביעי', 'ביום חמישי', 'ביום שישי', 'בשבת', 'ביום ראשון'],
    tags: {
      vegetarian: 'צמחוני',
      vegan: 'טבעוני',
      glutenFree: 'ללא גלוטן',
      dairyFree: 'ללא חלב',
      nuts: 'מכיל אגוזים',
      spicy: 'חריף',
    },
  },
} satisfies Record<string, BoardStrings>;

import type { LibrarySeeder } from '../../dev/preview/driver/LibrarySeeder';

/** A pub's week: closed on Monday, and open past midnight on Friday and Saturday. */
export function seedWeekHours({ library }: LibrarySeeder, screenId: string): void {
  library.setSchedule(screenId, {
    timezone: 'Europe/London',
    days: [
      { weekday: 1, open: null, close: null },
      { weekday: 2, open: '09:00', close: '22:00' },
      { weekday: 3, open: '09:00', close: '22:00' },
      { weekday: 4, open: '09:00', close: '23:00' },
      { weekday: 5, open: '09:00', close: '02:00' },
      { weekday: 6, open: '10:00', close: '02:00' },
      { weekday: 7, open: '11:30', close: '15:00' },
    ],
  });
}

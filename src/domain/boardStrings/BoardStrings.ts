import type { DietaryTag } from '../menuItem';

/** The strings that a board shows besides the owner's text, in one language. */
export interface BoardStrings {
  soldOut: string;
  closed: string;
  openAgain: string;
  /** The title of an upcoming page that has none. */
  menu: string;
  /** A template with `{time}`, shown under the title of an upcoming page. */
  fromTime: string;
  /** A template with `{day}` and `{time}`. `{day}` is `today`, `tomorrow` or one of `weekdays`. */
  dayAtTime: string;
  today: string;
  tomorrow: string;
  /** Monday first, inflected for `dayAtTime`. */
  weekdays: [string, string, string, string, string, string, string];
  tags: Record<DietaryTag, string>;
}

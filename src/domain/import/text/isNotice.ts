import { listWordKeys, toWordKey } from '../vocabulary/wordKey';

const CONTACT =
  /https?:|www\.|\w@\w+\.\w|\b(?:tel|telefon|telephone|phone|fax|call|whatsapp)\b\D{0,12}\d[\d ()/.-]{6}|\+\d[\d ()-]{9}|\(\d{3}\) ?\d{3}|\b0\d{2,4}[ /-]\d{3}/i;
const SMALL_PRINT =
  /\b(?:service charge|surcharge|gratuity|all prices|prices (?:include|are)|allergies|alle preise|prix nets|iva incluido|minimum order|delivery fee|add to (?:cart|basket|bag|order))\b/i;
const LEGEND = /^\(?(?:V|VG|VE|GF|DF)\)? ?[=:–-]? ?(?:veg|gluten|dairy)[a-z -]*(?:$|[,;|\t(]| [A-Z]{1,2}\b)/i;
/** "1 = Farbstoff", a legend of allergens or additives. */
const NUMBERED_LEGEND = /^\d\d? ?= ?\p{L}{2}/u;
const PAGE_NUMBER = /\b(?:page|seite|página|pagina) \d\d?(?: ?(?:of|von|de|di|sur|\/) ?\d\d?)?$/i;
const NOTICE_PATTERNS = [CONTACT, SMALL_PRINT, LEGEND, NUMBERED_LEGEND, PAGE_NUMBER];
const TIME_RANGE =
  /\d{1,2}(?:[:.h]\d\d)? ?(?:am|pm|h)? ?(?:[-–—]|to|till|until|bis|à|a|tot) ?\d{1,2}(?![.,]?\d{3})/i;

const OPENING_HOURS_KEYS = new Set(
  listWordKeys(
    'open, opening, hours, daily, served, geöffnet, öffnungszeiten, täglich, ouvert, abierto, horario, aperto',
    'mon, tue, wed, thu, fri, sat, sun, monday, tuesday, wednesday, thursday, friday, saturday, sunday',
    'mo, sa, montag, dienstag, mittwoch, donnerstag, freitag, samstag, sonntag',
    'lundi, mardi, mercredi, jeudi, vendredi, samedi, dimanche, lunes, martes, jueves, viernes, sábado, domingo',
    'lunedì, venerdì, sabato, domenica, maandag, vrijdag, zaterdag, zondag',
    'mandag, måndag, tirsdag, onsdag, torsdag, fredag, lørdag, lördag, søndag, söndag',
  ),
);

function isOpeningHours(text: string): boolean {
  return (
    TIME_RANGE.test(text) &&
    toWordKey(text)
      .split(' ')
      .some(word => OPENING_HOURS_KEYS.has(word))
  );
}

/** Returns whether a line gives opening hours, contact details, a legend, a page number or small print. */
export function isNotice(text: string): boolean {
  return NOTICE_PATTERNS.some(pattern => pattern.test(text)) || isOpeningHours(text);
}

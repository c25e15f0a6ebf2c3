/**
 * What a cafe charges in each currency for something that costs 1 GBP in a British cafe. The values are rough
 * estimates of local price levels, not exchange rates, and only seed the starter menus. IRR is in tomans, as on menus.
 */
// prettier-ignore
export const PRICE_LEVELS: Record<string, number | undefined> = {
  AED: 5.5, AFN: 35, ALL: 60, AMD: 380, ANG: 2.2, AOA: 800, ARS: 1400, AUD: 1.6, AWG: 2.4, AZN: 1.5,
  BAM: 1.1, BBD: 2.8, BDT: 70, BGN: 1.3, BHD: 0.5, BIF: 1800, BMD: 1.8, BND: 1.3, BOB: 6, BRL: 3.5,
  BSD: 1.6, BTN: 45, BWP: 10, BYN: 2, BZD: 2, CAD: 1.5, CDF: 2800, CHF: 1.6, CLP: 950, CNY: 7,
  COP: 2400, CRC: 550, CUC: 0.7, CUP: 120, CVE: 60, CZK: 22, DJF: 180, DKK: 11, DOP: 50, DZD: 70,
  EGP: 28, ERN: 10, ETB: 50, EUR: 1, FJD: 2, FKP: 1, GBP: 1, GEL: 2.5, GHS: 13, GIP: 1,
  GMD: 50, GNF: 7000, GTQ: 7, GYD: 220, HKD: 11, HNL: 20, HTG: 120, HUF: 320, IDR: 10000, ILS: 4.5,
  INR: 55, IQD: 1200, IRR: 40000, ISK: 210, JMD: 170, JOD: 0.8, JPY: 150, KES: 100, KGS: 55, KHR: 2800,
  KMF: 350, KPW: 2000, KRW: 1400, KWD: 0.45, KYD: 1.4, KZT: 350, LAK: 12000, LBP: 100000, LKR: 250, LRD: 170,
  LSL: 11, LYD: 2.5, MAD: 7, MDL: 12, MGA: 2200, MKD: 35, MMK: 1600, MNT: 2800, MOP: 10, MRU: 30,
  MUR: 42, MVR: 15, MWK: 1400, MXN: 19, MYR: 3.5, MZN: 45, NAD: 11, NGN: 1100, NIO: 25, NOK: 14,
  NPR: 70, NZD: 1.7, OMR: 0.5, PAB: 1, PEN: 3, PGK: 4.5, PHP: 45, PKR: 190, PLN: 4.5, PYG: 5000,
  QAR: 5.5, RON: 4, RSD: 80, RUB: 70, RWF: 900, SAR: 4.8, SBD: 10, SCR: 20, SDG: 1000, SEK: 13,
  SGD: 1.7, SHP: 1, SLE: 18, SOS: 400, SRD: 30, SSP: 3500, STN: 16, SVC: 8, SYP: 6000, SZL: 11,
  THB: 24, TJS: 6, TMT: 9, TND: 1.5, TOP: 2.2, TRY: 45, TTD: 8, TWD: 32, TZS: 1800, UAH: 20,
  UGX: 3000, USD: 1.3, UYU: 55, UZS: 8000, VED: 200, VES: 200, VND: 14000, VUV: 150, WST: 3, XAF: 500,
  XCD: 3.2, XCG: 2.2, XOF: 500, XPF: 150, YER: 300, ZAR: 11, ZMW: 17, ZWG: 28,
};

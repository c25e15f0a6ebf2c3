import type { FontSpec } from '../../layout/TextMeasurer';
import { BASE_FONT_ASSET } from '../../text/createFontLibrary';

export const SANS_FONT: FontSpec = { asset: BASE_FONT_ASSET, lineHeight: 1.18, capHeight: 0.66 };

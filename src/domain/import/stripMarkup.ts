import { decodeHTMLStrict } from 'entities';

const BLOCK_TAG = /<\/?(?:br|p|div|li|ul|ol|tr|td|th|h[1-6])(?:[\s/][^<>]*)?>/gi;
const INLINE_TAG =
  /<\/?(?:a|b|i|u|em|strong|span|font|center|small|sup|sub|img|meta|table|tbody)(?:[\s/][^<>]*)?>/gi;
const EMPHASIS = /(?<![\w*])(\*\*|__|\*|_)(?![\s*_])([^*_]+)(?<!\s)\1(?![\w*])/g;

/** Removes HTML tags and decodes character references. A block tag becomes `blockSeparator`. */
export function stripHtml(text: string, blockSeparator: string): string {
  return decodeHTMLStrict(text.replace(BLOCK_TAG, blockSeparator).replace(INLINE_TAG, ''));
}

/** Removes the asterisks and underscores of Markdown's bold and italics. */
export function stripEmphasis(text: string): string {
  return text.replace(EMPHASIS, '$2');
}

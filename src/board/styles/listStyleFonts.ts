import type { FontAssetName } from '../assets/bundledAssets';
import type { BoardStyle } from './BoardStyle';

export function listStyleFonts({ fonts, titleFonts }: BoardStyle): FontAssetName[] {
  const { name, description, price, label, legend } = fonts;
  return [...new Set([...[name, description, price, label, legend].map(font => font.asset), ...titleFonts])];
}

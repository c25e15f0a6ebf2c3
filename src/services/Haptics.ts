export type HapticEvent = 'selection' | 'lightImpact' | 'mediumImpact' | 'success' | 'error';

export interface Haptics {
  triggerFeedback(event: HapticEvent): void;
}

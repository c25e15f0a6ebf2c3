/** Returns the share of `values` that satisfy `predicate`, from 0 to 1. An empty list gives 0. */
export function getShare<T>(values: T[], predicate: (value: T, index: number) => boolean): number {
  return values.length === 0 ? 0 : values.filter(predicate).length / values.length;
}

export function isMajority<T>(values: T[], predicate: (value: T, index: number) => boolean): boolean {
  return getShare(values, predicate) > 0.5;
}

/** Returns the lower median. An empty list gives 0. */
export function getMedian(values: number[]): number {
  return [...values].sort((first, second) => first - second)[Math.floor((values.length - 1) / 2)] ?? 0;
}

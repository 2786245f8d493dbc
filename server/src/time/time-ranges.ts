/** A half-open range of epoch milliseconds. */
export type TimeRange = [startMs: number, endMs: number];

/** A row's `start` and `end`: dates from columns, or epoch milliseconds from JSON. */
export type InstantBounds = Record<'start' | 'end', Date | number>;

export function toTimeRange({ start, end }: InstantBounds): TimeRange {
  return [start.valueOf(), end.valueOf()];
}

/** Sorts the ranges, drops empty ones, and merges those that overlap or touch. */
export function mergeRanges(ranges: TimeRange[]): TimeRange[] {
  const mergedRanges: TimeRange[] = [];
  for (const [startMs, endMs] of ranges.toSorted((first, second) => first[0] - second[0])) {
    const previous = mergedRanges.at(-1);
    if (previous && startMs <= previous[1]) previous[1] = Math.max(previous[1], endMs);
    else if (startMs < endMs) mergedRanges.push([startMs, endMs]);
  }
  return mergedRanges;
}

/** Both lists must be sorted and disjoint, as `mergeRanges` returns them. */
export function intersectRanges(firstRanges: TimeRange[], secondRanges: TimeRange[]): TimeRange[] {
  const intersection: TimeRange[] = [];
  let firstIndex = 0;
  let secondIndex = 0;
  for (;;) {
    const first = firstRanges[firstIndex];
    const second = secondRanges[secondIndex];
    if (!first || !second) return intersection;
    const startMs = Math.max(first[0], second[0]);
    const endMs = Math.min(first[1], second[1]);
    if (startMs < endMs) intersection.push([startMs, endMs]);
    if (first[1] < second[1]) firstIndex += 1;
    else secondIndex += 1;
  }
}

/** `ranges` must be sorted and disjoint. `removedRanges` can be in any order and can overlap. */
export function subtractRanges(ranges: TimeRange[], removedRanges: TimeRange[]): TimeRange[] {
  const gaps: TimeRange[] = [];
  let gapStartMs = -Infinity;
  for (const [startMs, endMs] of mergeRanges(removedRanges)) {
    gaps.push([gapStartMs, startMs]);
    gapStartMs = endMs;
  }
  gaps.push([gapStartMs, Infinity]);
  return intersectRanges(ranges, gaps);
}

export function overlapsRange(ranges: TimeRange[], [startMs, endMs]: TimeRange): boolean {
  return ranges.some((range) => range[0] < endMs && startMs < range[1]);
}

/** `ranges` must be merged: `[startMs, endMs]` has to fit inside one of them. */
export function containsRange(ranges: TimeRange[], [startMs, endMs]: TimeRange): boolean {
  return ranges.some((range) => range[0] <= startMs && endMs <= range[1]);
}

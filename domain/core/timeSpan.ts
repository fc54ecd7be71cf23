/** An interval of timestamps: `startsAt` inclusive, `endsAt` exclusive. */
export interface TimeSpan {
  startsAt: number;
  endsAt: number;
}

export function hasOverlap(first: TimeSpan, second: TimeSpan): boolean {
  return first.startsAt < second.endsAt && second.startsAt < first.endsAt;
}

/** Returns the shortest span that contains all of `spans`, which must not be empty. */
export function getEnclosingSpan(spans: TimeSpan[]): TimeSpan {
  return {
    startsAt: Math.min(...spans.map((span) => span.startsAt)),
    endsAt: Math.max(...spans.map((span) => span.endsAt)),
  };
}

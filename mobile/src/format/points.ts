const indianGrouping = new Intl.NumberFormat("en-IN");

/** `1,24,999`. */
export const formatPoints = (points: number) => indianGrouping.format(points);

export const formatChange = (points: number) =>
  `${points > 0 ? "+" : points < 0 ? "−" : ""}${formatPoints(Math.abs(points))}`;

/** For a sentence with plural forms, which shows the number as `{{number}}`. */
export const counted = (count: number) => ({ count, number: formatPoints(count) });

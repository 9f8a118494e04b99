export const ADULT_AGE = 18;

/** Whole years between two `YYYY-MM-DD` dates. The birthday itself counts. */
export function ageOn(today: string, dob: string): number {
  const years = Number(today.slice(0, 4)) - Number(dob.slice(0, 4));
  return today.slice(5) < dob.slice(5) ? years - 1 : years;
}

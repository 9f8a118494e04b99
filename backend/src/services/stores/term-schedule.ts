import type { Term } from "@hub/contract/stores";

export interface ScheduledTerm {
  planName: string;
  maxProducts: number;
  startsAt: Date;
  endsAt: Date;
}

/**
 * Lays what is left of each term back to back from `now`, highest product limit first.
 * Terms with equal limits keep their order.
 */
export function scheduleTerms<T extends ScheduledTerm>(now: Date, terms: T[]): T[] {
  let startsAt = now;
  return [...terms]
    .sort((a, b) => b.maxProducts - a.maxProducts)
    .map((term) => {
      const left = term.endsAt.getTime() - Math.max(term.startsAt.getTime(), now.getTime());
      const moved = { ...term, startsAt, endsAt: new Date(startsAt.getTime() + left) };
      startsAt = moved.endsAt;
      return moved;
    });
}

export const presentTerm = ({ planName, maxProducts, startsAt, endsAt }: ScheduledTerm): Term => ({
  planName,
  maxProducts,
  startsAt: startsAt.toISOString(),
  endsAt: endsAt.toISOString(),
});

import { canonicalCity, cityIn } from "@hub/contract/cities";
import type { Sthanak } from "@hub/contract/sthanaks";
import Fuse from "fuse.js";

const wordsOf = ({ name, city }: Sthanak) => `${name} ${city} ${cityIn("hi", city)} ${cityIn("gu", city)}`;

/** Finds the Sthanaks whose name or city roughly holds every typed word, best match first. */
export function sthanakFinder(sthanaks: Sthanak[]): (typed: string) => Sthanak[] {
  const index = new Fuse(sthanaks, { keys: [{ name: "words", getFn: wordsOf }], threshold: 0.3, ignoreLocation: true });
  return (typed) => {
    const everyWord = typed.match(/\S+/g)?.map((word) => ({ $or: [{ words: word }, { words: canonicalCity(word) }] }));
    return everyWord ? index.search({ $and: everyWord }).map(({ item }) => item) : sthanaks;
  };
}

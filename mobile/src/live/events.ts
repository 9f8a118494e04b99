import type { EventData, LiveEvent } from "@hub/contract/notifications";
import { useEffect, useEffectEvent } from "react";
import type { Navigate } from "../navigation/types";

/** What the app does with one type of server event. */
export interface EventRule {
  /** Paths whose queries the event outdates. */
  refreshes?: string[];
  /** The sentence for the inbox and the banner. */
  describe?(data: EventData): string;
  /** Where a tap on it leads. */
  open?(navigate: Navigate, data: EventData): void;
  /** Set when the area announces the event itself, in place of the usual banner. */
  quiet?: boolean;
}

export type EventRules = Record<string, EventRule>;

type Listener = (event: LiveEvent) => void;
const listeners = new Set<Listener>();

export function onLiveEvent(listener: Listener): () => void {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}

export const emitLiveEvent = (event: LiveEvent) => listeners.forEach((listener) => listener(event));

export function useLiveEvent(type: string, onEvent: (data: EventData) => void): void {
  const handle = useEffectEvent(onEvent);
  useEffect(() => onLiveEvent((event) => event.type === type && handle(event.data)), [type]);
}

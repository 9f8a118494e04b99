import AsyncStorage from "@react-native-async-storage/async-storage";
import { create } from "zustand";

const KEY = "reading";

export const FONT_SIZE = { min: 14, max: 34, step: 2 };

interface Reading {
  fontSize: number;
  /** Null until the member chooses one for the Dharma lists. */
  language: string | null;
}

export const useReading = create<Reading>(() => ({ fontSize: 20, language: null }));

void AsyncStorage.getItem(KEY).then((saved) => saved && useReading.setState(JSON.parse(saved) as Reading));

export function chooseReading(choice: Partial<Reading>): void {
  useReading.setState(choice);
  void AsyncStorage.setItem(KEY, JSON.stringify(useReading.getState()));
}

import { useEffect, useRef, useState } from "react";

const DOUBLE_TAP_MS = 500;

/** For a control that flips something: the second tap of a double tap would flip it back. */
export function useSingleTap<Args extends unknown[]>(act: (...args: Args) => void): (...args: Args) => void {
  const lastTap = useRef(-Infinity);
  return (...args) => {
    if (performance.now() - lastTap.current < DOUBLE_TAP_MS) return;
    lastTap.current = performance.now();
    act(...args);
  };
}

/** False while the tap that brought up `step` could still be followed by its second half. */
export function useSecondTapPassed(step: string): boolean {
  const [settledStep, setSettledStep] = useState<string>();
  useEffect(() => {
    const pause = setTimeout(() => setSettledStep(step), DOUBLE_TAP_MS);
    return () => clearTimeout(pause);
  }, [step]);
  return settledStep === step;
}

import { useEffect, useEffectEvent, useState } from 'react';
import type { ObservableValue } from './ObservableValue';

const HOLD_MS = 700;

/** True as soon as `predicate` holds, and until it has been false for HOLD_MS, so that typing does not render at every key. */
export function useHeldCondition<Value>(
  observable: ObservableValue<Value>,
  predicate: (value: Value) => boolean,
): boolean {
  const [isHeld, setIsHeld] = useState(false);
  const isTrue = predicate(observable.getValue());
  const checkCondition = useEffectEvent(() => predicate(observable.getValue()));
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    function updateHold() {
      clearTimeout(timer);
      if (checkCondition()) {
        setIsHeld(true);
      } else {
        timer = setTimeout(() => setIsHeld(false), HOLD_MS);
      }
    }
    updateHold();
    const unsubscribe = observable.subscribe(updateHold);
    return () => {
      unsubscribe();
      clearTimeout(timer);
    };
  }, [observable, isTrue]);
  return isTrue || isHeld;
}

import { useEffect, useState } from "react";
import { Animated } from "react-native";

import { useReducedMotion } from "./theme";
import { STATE_CHANGE_MS } from "./tokens";

/** Follows a number over one state change; drives a transform or an opacity. */
export function useEased(toValue: number): Animated.Value {
  const [value] = useState(() => new Animated.Value(toValue));
  const duration = useReducedMotion() ? 0 : STATE_CHANGE_MS;
  useEffect(() => {
    const motion = Animated.timing(value, {
      toValue,
      duration,
      useNativeDriver: true,
    });
    motion.start();
    return () => motion.stop();
  }, [value, toValue, duration]);
  return value;
}

import { useEffect, useState } from "react";
import { Animated } from "react-native";

import { useReducedMotion } from "./theme";
import { MOTION_MS } from "./tokens";

/** Follows a number over one state change; drives a transform or an opacity. */
export function useEased(toValue: number): Animated.Value {
  const [value] = useState(() => new Animated.Value(toValue));
  const duration = useReducedMotion() ? 0 : MOTION_MS.change;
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

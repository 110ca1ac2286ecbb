import {
  type ComponentPropsWithRef,
  type ReactNode,
  useLayoutEffect,
  useRef,
} from "react";
import { View } from "react-native";

/**
 * A layout event can arrive after its row has gone, as when typing shortens a
 * list, and FlashList then throws. This sends it to the cell's present row.
 */
export function ListCell({
  onLayout,
  ...view
}: ComponentPropsWithRef<typeof View>): ReactNode {
  const present = useRef(onLayout);
  useLayoutEffect(() => {
    present.current = onLayout;
    return () => {
      present.current = undefined;
    };
  }, [onLayout]);
  return <View {...view} onLayout={(event) => present.current?.(event)} />;
}

import { describe, expect, it } from "@jest/globals";
import { fireEvent, render, screen } from "@testing-library/react-native";

import { TextField } from "../../src/ui/TextField";
import { ThemeProvider } from "../../src/ui/ThemeProvider";
import { IS_ANDROID } from "./fakes/state";

describe("a secret field", () => {
  const PRIVATE = IS_ANDROID ? "visible-password" : "ascii-capable";

  it.each([
    ["default", "default", PRIVATE],
    ["url", "default", PRIVATE],
    ["phone-pad", "default", PRIVATE],
    ["number-pad", "number-pad", "number-pad"],
  ] as const)(
    "that asks for the %s keyboard gets one that Android can mask",
    async (asked, masked, shown) => {
      render(
        <TextField
          label="Code"
          value="A1"
          secret
          capitals
          keyboardType={asked}
          onChangeText={() => undefined}
        />,
        { wrapper: ThemeProvider },
      );
      expect((await screen.findByLabelText("Code")).props).toMatchObject({
        secureTextEntry: true,
        autoCapitalize: "none",
        keyboardType: masked,
      });

      fireEvent.press(screen.getByRole("button", { name: "Show Code" }));
      const { props } = screen.getByLabelText("Code");
      expect(props.keyboardType).toBe(shown);
      expect(props.secureTextEntry).toBeUndefined();
    },
  );
});

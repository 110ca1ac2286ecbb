import { Component, type ReactNode } from "react";

import { useSession } from "../session/context";
import { AT_HOME } from "../session/trail";
import { Button } from "../ui/Button";
import { Intro } from "../ui/Intro";
import { Screen } from "../ui/Screen";

interface State {
  hasCrashed: boolean;
}

/** Turns a screen that throws into a way back. The error is never shown. */
export class CrashGuard extends Component<{ children: ReactNode }, State> {
  override state: State = { hasCrashed: false };

  static getDerivedStateFromError(): State {
    return { hasCrashed: true };
  }

  override render(): ReactNode {
    if (!this.state.hasCrashed) return this.props.children;
    return (
      <Screen
        title="Papertin"
        footer={
          <StartAgain onPress={() => this.setState({ hasCrashed: false })} />
        }
      >
        <Intro
          title="That screen stopped working"
          text="Your saved records have not been changed."
        />
      </Screen>
    );
  }
}

/** Starts from Home, since the last screen may only throw again. */
function StartAgain({ onPress }: { onPress: () => void }): ReactNode {
  const { trail } = useSession();
  return (
    <Button
      label="Start again"
      variant="filled"
      onPress={() => {
        trail.set(AT_HOME);
        onPress();
      }}
    />
  );
}

import type { ReactNode } from "react";

import type { Link } from "../../rules/model";
import { useNewId } from "../../session/context";
import { Field } from "../../ui/Field";
import { Row } from "../../ui/Row";
import { TextField } from "../../ui/TextField";
import { useEdited, useEditor, useProblem } from "./editor-context";
import { completedUrl } from "./editor-result";
import { RemovableCard } from "./RemovableCard";
import { useTyping } from "./useTyping";

export function Links(): ReactNode {
  const links = useEdited(({ record }) => record.links);
  return links.map((link, index) => (
    <LinkCard key={link.id} link={link} name={`Link ${index + 1}`} />
  ));
}

function LinkCard({ link, name }: { link: Link; name: string }): ReactNode {
  const { id } = link;
  const { dispatch } = useEditor();
  const { isTyping, onType, onBlur } = useTyping();
  const problem = useProblem(`link:${id}`);
  const change = (part: Partial<Link>): void =>
    dispatch({ kind: "change-link", id, change: part });

  return (
    <RemovableCard
      name={name}
      place={`link:${id}`}
      onRemove={() => dispatch({ kind: "remove", from: "links", id })}
    >
      <Field label="Web address">
        <TextField
          hideLabel
          label={`${name} address`}
          keyboardType="url"
          placeholder="example.com"
          autoFocus={link.url === ""}
          value={link.url}
          error={isTyping ? null : problem}
          onChangeText={(url) => {
            onType();
            change({ url });
          }}
          onBlur={() => {
            onBlur();
            const url = completedUrl(link.url);
            if (url !== link.url) change({ url });
          }}
        />
      </Field>
      <Field label="Label">
        <TextField
          hideLabel
          label={`${name} label`}
          placeholder="Optional"
          value={link.label}
          onChangeText={(label) => change({ label })}
        />
      </Field>
    </RemovableCard>
  );
}

export function AddLinkRow(): ReactNode {
  const { dispatch } = useEditor();
  const newId = useNewId();
  return (
    <Row
      icon="link"
      title="Add link"
      onPress={() => dispatch({ kind: "add-link", id: newId() })}
    />
  );
}

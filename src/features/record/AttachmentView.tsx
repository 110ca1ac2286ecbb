import { type ReactNode, useState } from "react";
import { Image } from "react-native";

import { formatSize } from "../../rules/attachment";
import { countOf } from "../../rules/plural";
import { editFailureText } from "../../session/failure-text";
import { Intro } from "../../ui/Intro";
import { PageViewer } from "../../ui/PageViewer";
import { Stack } from "../../ui/Stack";
import { Text } from "../../ui/Text";
import type { OpenedAttachment } from "./useOpenedAttachment";

const PROBLEMS = {
  damaged: {
    title: "File damaged or unreadable",
    text: "Remove it, then attach the original again.",
  },
  "password-protected": {
    title: "This PDF is password-protected",
    text: "Share it to an app that can ask for its password.",
  },
  "no-space": {
    title: "No room to open this file",
    text: editFailureText("no-space"),
  },
};

export function AttachmentView({
  opened,
}: {
  opened: OpenedAttachment;
}): ReactNode {
  const [isUndrawable, setIsUndrawable] = useState(false);
  if (isUndrawable) return <Problem kind="damaged" />;

  switch (opened.kind) {
    case "opening":
      return (
        <Stack grow justify="center" align="center">
          <Text tone="second">Opening…</Text>
        </Stack>
      );
    case "image":
      return (
        <PageViewer
          caption={formatSize(opened.file.bytes.length)}
          renderPage={({ width, height }) => (
            <Image
              accessible
              aria-label={opened.file.name}
              source={{ uri: opened.uri }}
              style={{ width, height }}
              resizeMode="contain"
              resizeMethod="resize"
              onError={() => setIsUndrawable(true)}
            />
          )}
        />
      );
    case "pdf": {
      const { pageRatios, Page } = opened.document;
      return (
        <PageViewer
          caption={countOf(pageRatios.length, "page")}
          ratios={pageRatios}
          renderPage={(page) => (
            <Stack accessible role="img" aria-label={`Page ${page.index + 1}`}>
              <Page {...page} />
            </Stack>
          )}
        />
      );
    }
    default:
      return <Problem kind={opened.kind} />;
  }
}

function Problem({ kind }: { kind: keyof typeof PROBLEMS }): ReactNode {
  return (
    <Stack gutter padY="xl" role="alert">
      <Intro {...PROBLEMS[kind]} />
    </Stack>
  );
}

import { CryptoDigestAlgorithm, digest, getRandomValues } from "expo-crypto";

import type { NativeBytes } from "../ports/system";

export function createBytes(
  encodings: Pick<NativeBytes, "toBase64" | "fromBase64" | "toText">,
): NativeBytes {
  return {
    ...encodings,
    random: (length) => getRandomValues(new Uint8Array(length)),
    sha256: async (bytes) =>
      new Uint8Array(
        await digest(CryptoDigestAlgorithm.SHA256, new Uint8Array(bytes)),
      ),
  };
}

import {
  type DocumentPickerAsset,
  getDocumentAsync,
} from "expo-document-picker";
import {
  type ImagePickerOptions,
  type ImagePickerResult,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  UIImagePickerPreferredAssetRepresentationMode as Representation,
} from "expo-image-picker";
import { Platform } from "react-native";

import type { PickedFile, Pickers, PickResult } from "../ports/documents";
import { fail, type Result, succeed } from "../ports/result";
import { runErrand } from "./lifecycle";

/** What either picker hands back. */
export interface PickedAsset extends Pick<
  DocumentPickerAsset,
  "uri" | "name" | "size" | "file"
> {
  /** A JPEG copy of a photo whose own file is in another format. */
  readonly jpegBase64?: string | null;
}

type Choice = Result<PickedAsset, "cancelled" | "permission-refused">;

/** At full quality Android hands over HEIC bytes under a JPEG name. */
const PHOTO: ImagePickerOptions = { mediaTypes: "images", quality: 0.9 };

const JPEG_OR_PNG = /\.(jpe?g|png)$/i;

function photoOf({ assets }: ImagePickerResult): Choice {
  const photo = assets?.[0];
  if (!photo) return fail("cancelled");
  const name = photo.fileName ?? "Photo";
  return succeed({
    uri: photo.uri,
    // A photo that was converted keeps the name of its source.
    name: JPEG_OR_PNG.test(name) ? name : name.replace(/(\.\w+)?$/, ".jpg"),
    size: photo.fileSize,
    file: photo.file,
    jpegBase64: JPEG_OR_PNG.test(photo.uri) ? null : photo.base64,
  });
}

async function takePhoto(): Promise<Choice> {
  const { granted } = await requestCameraPermissionsAsync();
  if (!granted) return fail("permission-refused");
  return photoOf(await launchCameraAsync(PHOTO));
}

async function pickPhoto(): Promise<Choice> {
  const result = await launchImageLibraryAsync({
    ...PHOTO,
    preferredAssetRepresentationMode: Representation.Compatible,
    // iOS may hand over HEIC even so, but its base64 is always a JPEG.
    base64: Platform.OS === "ios",
  });
  return photoOf(result);
}

async function pickDocument(type: string): Promise<Choice> {
  const { assets } = await getDocumentAsync({
    type,
    // Asking for a copy would hide the one that iOS has already made.
    copyToCacheDirectory: false,
    base64: false,
  });
  return assets?.[0] ? succeed(assets[0]) : fail("cancelled");
}

export function createPickers(
  fileOf: (asset: PickedAsset) => PickedFile,
): Pickers {
  let isOpen = false;

  async function pick(choose: () => Promise<Choice>): Promise<PickResult> {
    if (isOpen) return fail("cancelled");
    isOpen = true;
    try {
      const choice = await runErrand(choose);
      return choice.ok ? succeed(fileOf(choice.value)) : choice;
    } catch {
      return fail("unreadable");
    } finally {
      isOpen = false;
    }
  }

  return {
    takePhoto: () => pick(takePhoto),
    pickPhoto: () => pick(pickPhoto),
    pickPdf: () => pick(() => pickDocument("application/pdf")),
    pickAnyFile: () => pick(() => pickDocument("*/*")),
  };
}

import type { CameraView, PictureRef } from "expo-camera";

import {
  nativeSystem,
  type TextPiece,
} from "../../modules/papertin-system/native-system";

const SHOT_TIMEOUT_MS = 4000;

/** On Android, a shot that the camera was not ready for never settles. */
function shoot(view: CameraView): Promise<PictureRef> {
  return new Promise((resolve, reject) => {
    // Any shot but a `pictureRef` is written to the cache.
    const shot = view.takePictureAsync({
      pictureRef: true,
      shutterSound: false,
    });
    const timer = setTimeout(() => {
      reject(new Error("The camera gave no picture"));
      shot.then((late) => late.release()).catch(reject);
    }, SHOT_TIMEOUT_MS);
    shot.finally(() => clearTimeout(timer)).then(resolve, reject);
  });
}

/** Whether `next` is level with `last` and lies to its right. */
function continues(last: TextPiece, next: TextPiece): boolean {
  const drop = next.top + next.height / 2 - (last.top + last.height / 2);
  return (
    Math.abs(drop) < Math.min(last.height, next.height) / 2 &&
    next.left > last.left + last.width / 2
  );
}

/**
 * A reader may return the groups of one number apart and in any order. Each
 * is compared only with its neighbour, which follows a card held at a slant.
 */
function linesOf(pieces: readonly TextPiece[]): string[] {
  const rows: { text: string; top: number; last: TextPiece }[] = [];
  for (const piece of [...pieces].sort((a, b) => a.left - b.left)) {
    const row = rows.find(({ last }) => continues(last, piece));
    if (row) {
      row.text += ` ${piece.text}`;
      row.last = piece;
    } else {
      rows.push({ text: piece.text, top: piece.top, last: piece });
    }
  }
  return rows.sort((a, b) => a.top - b.top).map(({ text }) => text);
}

export async function readFrame(view: CameraView): Promise<string[]> {
  const picture = await shoot(view);
  try {
    return linesOf(await nativeSystem.readText(picture));
  } finally {
    picture.release();
  }
}

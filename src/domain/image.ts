import * as v from 'valibot';
import { countSchema } from './primitives';

export const IMAGE_DIRECTORY = 'images';

export const sha256Schema = v.pipe(v.string(), v.regex(/^[0-9a-f]{64}$/));

/** Returns the image's path relative to the documents directory, whose own path changes on an iOS update. */
export function getImageLocalPath(imageId: string): string {
  return `${IMAGE_DIRECTORY}/${imageId}.jpg`;
}

export const imageSchema = v.pipe(
  v.object({
    id: sha256Schema,
    localPath: v.string(),
    width: countSchema,
    height: countSchema,
    bytes: countSchema,
    sha256: sha256Schema,
  }),
  v.check(image => image.id === image.sha256, 'id must equal sha256'),
  v.check(image => image.localPath === getImageLocalPath(image.id), 'localPath must be derived from id'),
);

export type StoredImage = v.InferOutput<typeof imageSchema>;

export function hasJpegSignature(bytes: Uint8Array): boolean {
  return bytes[0] === 0xff && bytes[1] === 0xd8 && bytes[2] === 0xff;
}

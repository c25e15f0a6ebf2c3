import * as v from 'valibot';
import { listImageIds } from '../../domain/menuDocument';
import { basicPayloadSchema } from '../../protocol/basicPayload';
import { convertToBasicPayload } from '../../protocol/convertToBasicPayload';
import { menuPayloadSchema, type MenuPayload } from '../../protocol/menuPayload';
import { getPayloadForm } from '../../protocol/playerInfo';
import type { PayloadForm } from '../../protocol/publishedSnapshot';
import type { PlayerClient, WriteResult } from '../client/createPlayerClient';
import type { PlayerRoute } from '../client/sendPlayerRequest';
import type { Prober } from '../presence/createProber';
import type { ImageVerifier } from './createImageVerifier';
import { createFailure, type FailedOutcome, type PublishFailure, type PublishProgress } from './publishRun';

/** The share of the progress bar that is full when each step starts. */
const STEP_START_FRACTIONS = { image: 0.1, menu: 0.95 };

export const CONNECTING_PROGRESS: PublishProgress = { step: 'connecting', fraction: 0.05 };

interface MenuTransfer {
  client: PlayerClient;
  prober: Prober;
  verifyImage: ImageVerifier;
  screenId: string;
  payload: MenuPayload;
  signal: AbortSignal;
  onProgress(progress: PublishProgress): void;
}

type TransferResult = { status: 'done'; form: PayloadForm } | FailedOutcome;

function getFailureReason(result: Exclude<WriteResult, 'done'>): PublishFailure {
  return result === 'aborted' ? 'stopped' : result;
}

/** Uploads the images in order. Returns the first failure, or null. */
async function uploadImages(
  { client, verifyImage, signal, onProgress }: MenuTransfer,
  route: PlayerRoute,
  imageIds: string[],
): Promise<FailedOutcome | null> {
  const imageCount = imageIds.length;
  const fractionPerImage = (STEP_START_FRACTIONS.menu - STEP_START_FRACTIONS.image) / imageCount;
  // Later files are hashed while earlier ones upload.
  imageIds.forEach(imageId => void verifyImage(imageId));

  for (const [imageIndex, imageId] of imageIds.entries()) {
    const reportProgress = (sentFraction: number): void => {
      const fraction = STEP_START_FRACTIONS.image + (imageIndex + sentFraction) * fractionPerImage;
      onProgress({ step: 'image', fraction, imageIndex, imageCount });
    };
    reportProgress(0);
    const image = await verifyImage(imageId);
    if (!image) return { ...createFailure('imageMissing'), imageId };
    const result = await client.putImage(route, imageId, image.path, {
      signal,
      onUploadProgress: sentByteCount => reportProgress(Math.min(1, sentByteCount / image.byteCount)),
    });
    if (result !== 'done') return createFailure(getFailureReason(result));
  }
  return null;
}

/** Confirms the TV's identity, uploads the images that it lacks, then sends the menu in the form it accepts. */
export async function sendMenu(transfer: MenuTransfer): Promise<TransferResult> {
  const { client, prober, screenId, payload, signal, onProgress } = transfer;

  const reply = await prober.connectToPlayer(screenId, signal);
  if (reply.kind === 'incompatible') return createFailure('protocolMismatch');
  if (reply.kind === 'failed') {
    const hasNoAnswer = reply.reason === 'timeout' || reply.reason === 'connectionFailed';
    return createFailure(hasNoAnswer ? 'unreachable' : getFailureReason(reply.reason));
  }

  const form = getPayloadForm(reply.info);
  const body = form === 'extended' ? payload : convertToBasicPayload(payload);
  if (body.menu.pages.length === 0) return createFailure('nothingToShow');
  const isValid = v.is(menuPayloadSchema, payload) && (form === 'extended' || v.is(basicPayloadSchema, body));
  if (!isValid) return createFailure('invalidPayload');

  const storedImageIds = new Set(reply.info.images);
  const missingImageIds = listImageIds(body.menu).filter(imageId => !storedImageIds.has(imageId));
  const uploadFailure = await uploadImages(transfer, reply.route, missingImageIds);
  if (uploadFailure) return uploadFailure;

  onProgress({ step: 'menu', fraction: STEP_START_FRACTIONS.menu });
  if (signal.aborted) return createFailure('stopped');
  const result = await client.putMenu(reply.route, body, { signal });
  return result === 'done'
    ? { status: 'done', form }
    : createFailure(getFailureReason(result), result !== 'rejected');
}

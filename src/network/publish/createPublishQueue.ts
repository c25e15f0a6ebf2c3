import isEqual from 'fast-deep-equal';
import { listImageIds } from '../../domain/menuDocument';
import type { PriceFormat } from '../../domain/priceFormat';
import type { PublishContent } from '../../domain/publishJob';
import type { MenuPayload } from '../../protocol/menuPayload';
import type { FileSystem } from '../../services/FileSystem';
import type { PlayerClient } from '../client/createPlayerClient';
import { createObservable, type Observable } from '../../services/createObservable';
import type { Prober } from '../presence/createProber';
import type { Repository } from '../Repository';
import { createImageVerifier, type ImageVerifier } from './createImageVerifier';
import type { PublishOutcome, PublishRun, PublishState } from './publishRun';
import { CONNECTING_PROGRESS, sendMenu } from './sendMenu';

interface PublishRequest {
  screenId: string;
  payload: MenuPayload;
  priceFormat: PriceFormat;
  /** Only a successful `menu` job assigns the menu to the screen. */
  content: PublishContent;
}

type AbortReason = 'stopped' | 'networkLost';

/** Runs the jobs of different screens in parallel, and those of one screen in order. */
interface PublishQueue {
  /** The most recent job of each screen, by screen id. */
  runs: Observable<ReadonlyMap<string, PublishRun>>;
  /** Resolves to the outcomes, in order. A request equal to its screen's last unfinished one joins that job. */
  enqueueRequests(requests: PublishRequest[]): Promise<PublishOutcome[]>;
  /** Aborts the unfinished jobs of `screenIds`, or of every screen. */
  abortJobs(reason: AbortReason, screenIds?: string[]): void;
}

interface PublishQueueDependencies {
  client: PlayerClient;
  fileSystem: FileSystem;
  prober: Prober;
  repository: Repository;
  createId(): string;
  onJobEnd(screenId: string, outcome: PublishOutcome): void;
}

interface Job extends PublishRequest {
  id: string;
  controller: AbortController;
  abortReason: AbortReason | null;
}

export function createPublishQueue(dependencies: PublishQueueDependencies): PublishQueue {
  const { client, fileSystem, prober, repository, createId, onJobEnd } = dependencies;
  const runs = createObservable<ReadonlyMap<string, PublishRun>>(new Map());
  const unfinishedJobs = new Map<Job, Promise<PublishOutcome>>();

  function setRunState({ id, screenId, payload }: Job, state: PublishState): void {
    const isMostRecent = state.status === 'queued' || runs.getValue().get(screenId)?.jobId === id;
    if (!isMostRecent) return;
    runs.setValue(new Map(runs.getValue()).set(screenId, { jobId: id, menuId: payload.menu.id, state }));
  }

  /** Stores a change of status. Progress within `sending` is not stored. */
  function setJobState(job: Job, state: PublishState): void {
    const { id: menuId, version: menuVersion } = job.payload.menu;
    const error = state.status === 'failed' ? state.reason : null;
    repository.setPublishJob({
      id: job.id,
      screenId: job.screenId,
      menuId,
      menuVersion,
      content: job.content,
      state: state.status,
      error,
    });
    setRunState(job, state);
  }

  function abortJob(job: Job, reason: AbortReason): void {
    job.abortReason ??= reason;
    job.controller.abort();
  }

  async function runJob(job: Job, verifyImage: ImageVerifier): Promise<PublishOutcome> {
    const { screenId, payload, priceFormat } = job;
    setJobState(job, { status: 'sending', progress: CONNECTING_PROGRESS });
    await repository.flushChanges();
    const result = await sendMenu({
      client,
      prober,
      verifyImage,
      screenId,
      payload,
      signal: job.controller.signal,
      onProgress(progress) {
        const isScreenForgotten = repository.getScreen(screenId) === undefined;
        if (isScreenForgotten) abortJob(job, 'stopped');
        else if (unfinishedJobs.has(job)) setRunState(job, { status: 'sending', progress });
      },
    });
    if (result.status === 'failed') return { ...result, reason: job.abortReason ?? result.reason };

    prober.invalidateReport(screenId);
    const assignedMenuId = repository.getScreen(screenId)?.assignedMenuId ?? null;
    repository.recordPublish(screenId, { payload, form: result.form, priceFormat });
    if (job.content === 'displaySettings') repository.updateScreen(screenId, { assignedMenuId });
    return { status: 'done' };
  }

  function enqueueRequest(request: PublishRequest, verifyImage: ImageVerifier): Promise<PublishOutcome> {
    const [lastJob, lastOutcome] =
      [...unfinishedJobs].findLast(([job]) => job.screenId === request.screenId) ?? [];
    const isRepeated =
      lastJob?.abortReason === null &&
      lastJob.content === request.content &&
      isEqual(lastJob.payload, request.payload);
    if (isRepeated && lastOutcome) return lastOutcome;

    const job: Job = { ...request, id: createId(), controller: new AbortController(), abortReason: null };
    const releaseImages = repository.retainImages(listImageIds(job.payload.menu));
    const pendingOutcome = Promise.resolve(lastOutcome).then(async () => {
      const outcome = await runJob(job, verifyImage);
      unfinishedJobs.delete(job);
      releaseImages();
      setJobState(job, outcome);
      onJobEnd(job.screenId, outcome);
      return outcome;
    });
    unfinishedJobs.set(job, pendingOutcome);
    setJobState(job, { status: 'queued' });
    return pendingOutcome;
  }

  return {
    runs,
    enqueueRequests(requests) {
      const verifyImage = createImageVerifier(fileSystem);
      return Promise.all(requests.map(request => enqueueRequest(request, verifyImage)));
    },
    abortJobs(reason, screenIds) {
      for (const job of unfinishedJobs.keys()) {
        if (screenIds?.includes(job.screenId) ?? true) abortJob(job, reason);
      }
    },
  };
}

import { union } from 'd3-array';

import type { BackgroundDeadline } from '@/scheduling/backgroundDeadline';
import { SYNC_TRIGGERS } from '@/stores/statusStore';

import type { SyncRequest } from './syncRun';

interface ScheduledRun {
  request: SyncRequest;
  /** Resolve the promises of the requests that merged into this run. */
  resolvers: (() => void)[];
}

/** Serializes sync runs and exclusive tasks. */
export interface RunScheduler {
  /** Requests made during a run merge into one more run. Resolves when that run has ended. */
  requestRun: (request: SyncRequest) => Promise<void>;
  /** Runs `task` next. An active run is aborted, and starts again afterwards. */
  runExclusive: <Result>(task: (signal: AbortSignal) => Promise<Result>) => Promise<Result>;
  /** Resolves when no run or task is active or waiting. */
  waitUntilIdle: () => Promise<void>;
  /** Aborts the active work. Later runs do nothing, and later tasks get an aborted signal. */
  stopScheduler: () => Promise<void>;
}

interface SchedulerOptions {
  deadline: BackgroundDeadline;
  /** Never rejects. `isSuperseded` is true for a run that was aborted by the scheduler itself. */
  executeRun: (
    request: SyncRequest,
    signal: AbortSignal,
    isSuperseded: () => boolean,
  ) => Promise<void>;
  onActivityChange: (isActive: boolean) => void;
}

function mergeRequests(first: SyncRequest, second: SyncRequest): SyncRequest {
  const isFirstPreferred =
    SYNC_TRIGGERS.indexOf(first.trigger) < SYNC_TRIGGERS.indexOf(second.trigger);
  return {
    trigger: isFirstPreferred ? first.trigger : second.trigger,
    metricKeys: first.metricKeys &&
      second.metricKeys && [...union(first.metricKeys, second.metricKeys)],
  };
}

function mergeRuns(first: ScheduledRun | null, second: ScheduledRun): ScheduledRun {
  if (!first) return second;
  return {
    request: mergeRequests(first.request, second.request),
    resolvers: [...first.resolvers, ...second.resolvers],
  };
}

export function createRunScheduler({
  deadline,
  executeRun,
  onActivityChange,
}: SchedulerOptions): RunScheduler {
  const waitingTasks: ((signal: AbortSignal) => Promise<void>)[] = [];
  let waitingRun: ScheduledRun | null = null;
  let activeRun: ScheduledRun | null = null;
  let activeController: AbortController | undefined;
  let activeWork: Promise<void> | null = null;
  let isStopped = false;

  async function executeWaitingRun(run: ScheduledRun, signal: AbortSignal): Promise<void> {
    waitingRun = null;
    activeRun = run;
    if (!isStopped) await executeRun(run.request, signal, () => isStopped || activeRun !== run);
    if (activeRun === run) run.resolvers.forEach((resolve) => resolve());
    activeRun = null;
  }

  async function processQueue(): Promise<void> {
    while (waitingTasks.length > 0 || waitingRun) {
      activeController = deadline.createAbortController();
      if (isStopped) activeController.abort();
      const task = waitingTasks.shift();
      if (task) await task(activeController.signal);
      else if (waitingRun) await executeWaitingRun(waitingRun, activeController.signal);
    }
    activeWork = null;
    onActivityChange(false);
  }

  /** Starts in a microtask, so that the requests of one event merge. */
  function startWork(): void {
    if (activeWork) return;
    activeWork = Promise.resolve().then(() => deadline.runWork(processQueue));
    onActivityChange(true);
  }

  function preemptActiveRun(): void {
    if (!activeRun) return;
    waitingRun = mergeRuns(waitingRun, activeRun);
    activeRun = null;
    activeController?.abort();
  }

  async function waitUntilIdle(): Promise<void> {
    while (activeWork) await activeWork;
  }

  return {
    waitUntilIdle,

    requestRun: (request) =>
      new Promise((resolve) => {
        // When the background task has launched the app, the launch's run is the one it asks for.
        if (request.trigger === 'backgroundTask' && activeRun?.request.trigger === 'launch') {
          activeRun.resolvers.push(resolve);
          return;
        }
        if (request.trigger === 'command' && activeRun?.request.trigger !== 'command') {
          preemptActiveRun();
        }
        waitingRun = mergeRuns(waitingRun, { request, resolvers: [resolve] });
        startWork();
      }),

    runExclusive: (task) =>
      new Promise((resolve, reject) => {
        preemptActiveRun();
        waitingTasks.push((signal) => task(signal).then(resolve, reject));
        startWork();
      }),

    stopScheduler() {
      isStopped = true;
      activeController?.abort();
      return waitUntilIdle();
    },
  };
}

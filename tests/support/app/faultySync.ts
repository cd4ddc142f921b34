import { serverUrl } from './appServer';
import { createApiClient } from '../../../src/services/api/client';
import { deleteSubmittedDrafts } from '../../../src/services/sync/drafts';
import { createQueueRunner } from '../../../src/services/sync/queueRunner';
import { createCollectionStore } from '../../../src/store/collectionStore';
import { AppError } from '../../../src/utils/errors';

export const REQUEST_FAULTS = {
  none: (api, request) => api.sendRequest(request),
  async responseLost(api, request) {
    await api.sendRequest(request);
    throw new AppError('network', 'Response lost after commit');
  },
  uploadCut(api, request) {
    const controller = new AbortController();
    return api.sendRequest({
      ...request,
      signal: controller.signal,
      onUploadProgress: () => controller.abort(),
    });
  },
  serverError: () => Promise.reject(new AppError('internal_error', 'Injected 500', 500)),
  unauthorized: (_, request) =>
    createApiClient({ apiUrl: serverUrl, token: 'expired' }).sendRequest(request),
};

/**
 * Runs one app process: the real sync services, with `requestFaults` consumed one per request.
 * The process dies at its `crashStep`th request or storage write; a 401 ends it too.
 * Resolves when it has died or its queue is empty.
 */
export async function runSyncProcess(
  { device, account, requestFaults, crashStep },
  runUserActions
) {
  const realApi = createApiClient({ apiUrl: serverUrl, token: account.token });
  let stepCount = 0;
  let endProcess;
  const processEnd = new Promise(resolve => (endProcess = resolve));

  function guardStep(operation) {
    return (...args) => {
      stepCount += 1;
      if (!(stepCount >= crashStep)) return operation(...args);
      endProcess();
      return new Promise(() => {});
    };
  }

  function sendRequest(request) {
    const fault = requestFaults.shift() ?? 'none';
    return REQUEST_FAULTS[fault](realApi, request).finally(
      () => fault === 'unauthorized' && setImmediate(endProcess)
    );
  }

  const storage = {
    ...device.storage,
    setItem: guardStep(device.storage.setItem),
    removeItem: guardStep(device.storage.removeItem),
  };
  const sync = {
    api: { sendRequest: guardStep(sendRequest) },
    files: device.files,
    drafts: await createCollectionStore(storage, 'draft/'),
    queue: await createCollectionStore(storage, 'queue/'),
  };
  const runner = createQueueRunner(sync, {
    isOnline: () => true,
    onAcknowledged: async () => {},
    onRejected: endProcess,
    retryDelaysMs: [0],
  });

  async function runApp() {
    await deleteSubmittedDrafts(sync);
    await runUserActions(sync, runner);
    const endIfEmpty = () => sync.queue.listItems().length === 0 && setImmediate(endProcess);
    sync.queue.store.subscribe(endIfEmpty);
    endIfEmpty();
    await runner.flushSyncQueue();
    await processEnd;
  }

  await Promise.race([runApp(), processEnd]);
  runner.stop();
}

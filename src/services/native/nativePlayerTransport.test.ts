import { createFakeBlobUtilModule } from '../../../test/native/createFakeBlobUtilModule';
import { loadWithNativeModules, PLATFORMS } from '../../../test/native/loadWithNativeModules';

const MAX_RESPONSE_BYTES = 100;

const createRequest = overrides => ({
  method: 'GET',
  url: 'http://127.0.0.1:7420/info',
  shouldBindToWifi: false,
  maxResponseBytes: MAX_RESPONSE_BYTES,
  signal: new AbortController().signal,
  ...overrides,
});

describe.each(PLATFORMS)('on %s', platform => {
  function startRequest(overrides) {
    const nativeModule = createFakeBlobUtilModule(platform);
    const { nativePlayerTransport, emitEvent, listEventNames } = loadWithNativeModules(
      platform,
      () => ({ ReactNativeBlobUtil: nativeModule }),
      () => require('./nativePlayerTransport'),
    );
    const response = nativePlayerTransport.sendRequest(createRequest(overrides));
    const [options, taskId, , , headers, body, callback] = nativeModule.fetchBlob.mock.calls[0] ?? [];
    return {
      response,
      nativeModule,
      nativePlayerTransport,
      listEventNames,
      sent: { options, headers, body },
      callback,
      respond: (status, text) => callback(null, 'base64', Buffer.from(text).toString('base64'), { status }),
      // iOS sends an event's payload as JSON text.
      emitProgress(name, written, total) {
        const payload = { taskId, written, total };
        emitEvent(name, platform === 'ios' ? JSON.stringify(payload) : payload);
      },
    };
  }

  test('a response resolves with its status and its UTF-8 text', async () => {
    const { response, respond } = startRequest();

    respond(400, '{"error":"Café"}');

    expect(await response).toEqual({ kind: 'complete', status: 400, bodyText: '{"error":"Café"}' });
  });

  test('a response that the library has already decoded keeps its text', async () => {
    const { response, callback } = startRequest();

    callback(null, 'utf8', 'Café', { status: 200 });

    expect(await response).toEqual({ kind: 'complete', status: 200, bodyText: 'Café' });
  });

  test('a transport error rejects', async () => {
    const { response, callback } = startRequest();

    callback('Connection refused');

    await expect(response).rejects.toThrow('Connection refused');
  });

  test('a request follows no redirect', () => {
    expect(startRequest().sent.options.followRedirect).toBe(false);
  });

  test('a request bypasses the cache', () => {
    expect(startRequest().sent.headers['Cache-Control']).toContain('no-store');
  });

  test.each([true, false])('shouldBindToWifi %s sets wifiOnly', shouldBindToWifi => {
    expect(startRequest({ shouldBindToWifi }).sent.options.wifiOnly).toBe(shouldBindToWifi);
  });

  test.each([
    [{ kind: 'json', text: '{}' }, 'application/json', '{}'],
    [
      { kind: 'jpegFile', path: '/documents/a.jpg' },
      'image/jpeg',
      'ReactNativeBlobUtil-file:///documents/a.jpg',
    ],
  ])('the body %j is sent as %s', (body, contentType, content) => {
    const { sent } = startRequest({ method: 'PUT', body });

    expect(sent).toMatchObject({ headers: { 'Content-Type': contentType }, body: content });
  });

  test('upload progress reports the bytes sent', () => {
    const onUploadProgress = jest.fn();
    const { emitProgress } = startRequest({ method: 'PUT', onUploadProgress });

    emitProgress('ReactNativeBlobUtilProgress-upload', 40, 90);

    expect(onUploadProgress.mock.calls).toEqual([[40]]);
  });

  test('aborting cancels the native request', async () => {
    const controller = new AbortController();
    const { response, nativeModule } = startRequest({ signal: controller.signal });

    controller.abort();

    await expect(response).rejects.toThrow('canceled');
    expect(nativeModule.cancelRequest).toHaveBeenCalledTimes(1);
  });

  test('a request whose signal is already aborted is not sent', async () => {
    const { response, nativeModule } = startRequest({ signal: AbortSignal.abort() });

    await expect(response).rejects.toThrow('aborted');
    expect(nativeModule.fetchBlob).not.toHaveBeenCalled();
  });

  test.each([
    ['declares', 1, MAX_RESPONSE_BYTES + 1],
    ['streams', MAX_RESPONSE_BYTES + 1, -1],
  ])('a response that %s too many bytes is abandoned', async (_verb, received, total) => {
    const { response, nativeModule, emitProgress } = startRequest();

    emitProgress('ReactNativeBlobUtilProgress', received, total);

    expect(await response).toEqual({ kind: 'tooLarge' });
    expect(nativeModule.cancelRequest).toHaveBeenCalledTimes(1);
  });

  test('a finished request leaves only the library’s diagnostic listener', async () => {
    const { response, respond, listEventNames } = startRequest();

    respond(200, '{}');
    await response;

    expect(listEventNames()).toEqual(['ReactNativeBlobUtilMessage']);
  });

  test('a request keeps its size limit after a concurrent one has finished', async () => {
    const { response, nativeModule, nativePlayerTransport, emitProgress } = startRequest();
    const concurrentResponse = nativePlayerTransport.sendRequest(createRequest());
    const finishConcurrentRequest = nativeModule.fetchBlob.mock.lastCall.at(-1);
    finishConcurrentRequest(null, 'utf8', '{}', { status: 200 });
    await concurrentResponse;

    emitProgress('ReactNativeBlobUtilProgress', MAX_RESPONSE_BYTES + 1, -1);

    expect(await response).toEqual({ kind: 'tooLarge' });
  });

  test('a long response that reports no progress is too large', async () => {
    const { response, respond } = startRequest();

    respond(200, 'x'.repeat(MAX_RESPONSE_BYTES + 1));

    expect(await response).toEqual({ kind: 'tooLarge' });
  });
});

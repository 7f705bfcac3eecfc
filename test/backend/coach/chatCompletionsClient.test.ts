import { once } from 'node:events';

import { createChatCompletionsClient } from '../../../backend/src/coach/chatCompletionsClient';
import { LOOPBACK_HOST } from '../../../dev/environment';
import { createDevCoachClient } from '../../../dev/functions/createDevCoachClient';
import { startLoopbackServer } from '../../support/loopbackServer';

const MESSAGES = [
  { role: 'system', content: 'You are a coach.' },
  { role: 'user', content: 'A private note' },
];
const DONE_EVENT = 'data: [DONE]\n\n';

function formatEvent(data) {
  return `data: ${JSON.stringify(data)}\n\n`;
}

function formatDelta(delta, finishReason = null) {
  return formatEvent({ choices: [{ index: 0, delta, finish_reason: finishReason }] });
}

const FIRST_EVENT = formatDelta({ content: 'Go' });
const COMPLETE_STREAM = FIRST_EVENT + formatDelta({ content: ' high' }, 'stop') + DONE_EVENT;

async function startCoachServer(sendResponse) {
  const requests = [];
  const port = await startLoopbackServer((request, response) => {
    requests.push(request);
    sendResponse(response.setHeader('content-type', 'text/event-stream'));
  });
  return {
    requests,
    settings: { baseUrl: `http://${LOOPBACK_HOST}:${port}/v1`, model: 'test-model', apiKey: 'test-key' },
  };
}

async function collectChunks(client) {
  const chunks = [];
  for await (const chunk of client.streamReply({ messages: MESSAGES })) chunks.push(chunk);
  return chunks;
}

async function streamFrom(sendResponse, settingOverrides = {}) {
  const { settings } = await startCoachServer(sendResponse);
  return collectChunks(createChatCompletionsClient({ ...settings, ...settingOverrides }));
}

afterEach(() => jest.restoreAllMocks());

it('posts the model and messages with the key', async () => {
  const { requests, settings } = await startCoachServer((response) => response.end(COMPLETE_STREAM));

  await collectChunks(createChatCompletionsClient(settings));

  expect(requests).toMatchObject([
    {
      url: '/v1/chat/completions',
      headers: { authorization: 'Bearer test-key' },
      body: { model: 'test-model', stream: true, messages: MESSAGES },
    },
  ]);
});

it('yields the text of every event, including the finishing one', async () => {
  expect(await streamFrom((response) => response.end(COMPLETE_STREAM))).toEqual(['Go', ' high']);
});

it('ignores reasoning and usage events', async () => {
  const events = [
    formatDelta({ role: 'assistant', reasoning_content: 'Thinking' }),
    formatDelta({ content: 'Go' }, 'stop'),
    formatEvent({ choices: [], usage: { prompt_tokens: 9, completion_tokens: 1 } }),
    DONE_EVENT,
  ];

  expect(await streamFrom((response) => response.end(events.join('')))).toEqual(['Go']);
});

it('throws when the server refuses the request', async () => {
  await expect(streamFrom((response) => response.writeHead(429).end())).rejects.toMatchObject({
    statusCode: 429,
  });
});

it.each([
  ['an error event', formatEvent({ error: { message: 'overloaded' } }), /overloaded/],
  ['no finish reason', '', /without a finish reason/],
  ['the token limit', formatDelta({}, 'length') + DONE_EVENT, /finishReason length/],
  ['a content filter', formatDelta({}, 'content_filter') + DONE_EVENT, /finishReason content-filter/],
])('throws when the stream ends with %s', async (_, lastEvents, expectedMessage) => {
  await expect(streamFrom((response) => response.end(FIRST_EVENT + lastEvents))).rejects.toMatchObject({
    message: expect.stringMatching(expectedMessage),
  });
});

it.each([
  ['before the response', (response) => response.destroy()],
  ['mid-reply', (response) => response.write(FIRST_EVENT, () => response.destroy())],
])('throws when the connection drops %s', async (_, sendResponse) => {
  await expect(streamFrom(sendResponse)).rejects.toThrow();
});

it.each([
  ['before the response', () => {}],
  ['mid-reply', (response) => response.write(FIRST_EVENT)],
])('times out when the server stalls %s', async (_, sendResponse) => {
  await expect(streamFrom(sendResponse, { idleTimeoutMs: 300 })).rejects.toMatchObject({ code: 'timeout' });
});

it('closes the connection when the caller stops reading', async () => {
  let closeEvent;
  const { settings } = await startCoachServer((response) => {
    closeEvent = once(response, 'close');
    response.write(FIRST_EVENT);
  });
  const chunks = createChatCompletionsClient(settings).streamReply({ messages: MESSAGES });

  await chunks.next();
  await chunks.return();

  await expect(closeEvent).resolves.toEqual([]);
});

it('logs nothing when a request fails', async () => {
  const consoleSpies = ['error', 'warn', 'info', 'log'].map((method) => jest.spyOn(console, method));

  await Promise.allSettled([streamFrom((response) => response.writeHead(500).end('A private note'))]);

  expect(consoleSpies.flatMap((spy) => spy.mock.calls)).toEqual([]);
});

it('is used in development when COACH_BASE_URL is set', async () => {
  const { settings } = await startCoachServer((response) => response.end(COMPLETE_STREAM));

  const client = createDevCoachClient({ COACH_BASE_URL: settings.baseUrl, COACH_MODEL: settings.model });

  expect(await collectChunks(client)).toEqual(['Go', ' high']);
});

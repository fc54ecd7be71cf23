import { once } from 'node:events';
import express from 'express';
import { LOOPBACK } from '@/dev/stack/config';
import { createChatCompletionsModel } from '@/functions/coach/model';

/**
 * Starts a chat-completions server that records `requests` and answers with `output`. A test
 * replaces `sendResponse` to make it fail.
 */
export function setUpModelServer() {
  let server;
  const modelServer = {
    createClient(options = {}) {
      const baseUrl = `http://${LOOPBACK}:${server.address().port}/v1/`;
      return createChatCompletionsModel({
        baseUrl,
        apiKey: 'test-key',
        modelName: 'test-model',
        ...options,
      });
    },
  };

  beforeAll(async () => {
    server = express()
      .post('/v1/chat/completions', express.json(), ({ headers, body }, response) => {
        modelServer.requests.push({ headers, body });
        modelServer.sendResponse(response);
      })
      .listen(0, LOOPBACK);
    await once(server, 'listening');
  });

  beforeEach(() => {
    modelServer.requests = [];
    modelServer.output = 'Keep going.';
    modelServer.sendResponse = (response) =>
      response.json({ choices: [{ message: { role: 'assistant', content: modelServer.output } }] });
  });

  afterAll(() => {
    server.closeAllConnections();
    server.close();
  });

  return modelServer;
}

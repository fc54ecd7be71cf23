import { z } from 'zod';
import { SECOND_MS } from '@/domain/core/time';

/** Shorter than the app's call timeout, so that the app learns the outcome. */
const DEFAULT_TIMEOUT_MS = 45 * SECOND_MS;

export interface ChatMessage {
  role: 'system' | 'user';
  content: string;
}

export interface CoachModel {
  completeChat(messages: ChatMessage[]): Promise<string>;
}

interface ModelSettings {
  /** The part of the URL before `/chat/completions`. */
  baseUrl: string;
  apiKey: string;
  modelName: string;
  timeoutMs?: number;
}

const choiceSchema = z.object({ message: z.object({ content: z.string() }) });
const completionSchema = z.object({ choices: z.tuple([choiceSchema], z.unknown()) });

/** A client for any server that speaks the chat-completions protocol. */
export function createChatCompletionsModel({
  baseUrl,
  apiKey,
  modelName,
  timeoutMs = DEFAULT_TIMEOUT_MS,
}: ModelSettings): CoachModel {
  const endpoint = new URL(`${baseUrl.replace(/\/$/, '')}/chat/completions`);
  return {
    async completeChat(messages) {
      const response = await fetch(endpoint, {
        method: 'POST',
        headers: { 'content-type': 'application/json', authorization: `Bearer ${apiKey}` },
        body: JSON.stringify({ model: modelName, messages }),
        // The request holds health data, which must reach only the configured server.
        redirect: 'error',
        signal: AbortSignal.timeout(timeoutMs),
      });
      if (!response.ok) throw new Error(`The model server returned status ${response.status}`);
      return completionSchema.parse(await response.json()).choices[0].message.content;
    },
  };
}

import type { JsonSchema } from './types'
import { unsupported, type Wire } from './wire'

type Content = { parts: { text: string }[] }
interface Body {
  systemInstruction?: Content
  contents: Content[]
  generationConfig?: { maxOutputTokens?: number; responseJsonSchema?: JsonSchema }
}

const REASONS = { complete: 'STOP', cutShort: 'MAX_TOKENS', declined: 'RECITATION' }

const textOf = (content: Content) => content.parts.map(({ text }) => text).join('')
const reply = (modelVersion: string, text: string, finishReason?: string) => ({
  candidates: [{ content: { role: 'model', parts: [{ text }] }, finishReason, index: 0 }],
  modelVersion,
})
const event = (payload: object) => `data: ${JSON.stringify(payload)}\r\n\r\n`

export const geminiWire: Wire<Body> = {
  read: (body, headers, url) => ({
    key: String(headers['x-goog-api-key'] ?? ''),
    model: decodeURIComponent(/\/models\/([^:]+)/.exec(url.pathname)![1]!),
    system: body.systemInstruction ? textOf(body.systemInstruction) : '',
    user: textOf(body.contents[0]!),
    schema: body.generationConfig?.responseJsonSchema,
    maxOutputTokens: body.generationConfig?.maxOutputTokens,
    streams: url.searchParams.get('alt') === 'sse',
  }),
  objection: ({ body }) => unsupported(Object(body.generationConfig), ['temperature', 'topP', 'topK']),
  opening: () => '',
  piece: (model, text) => event(reply(model, text)),
  closing: (model, ending) => event(reply(model, '', REASONS[ending])),
  // Gemini writes an error into the stream as plain JSON.
  errorEvent: (body) => `${JSON.stringify(body, null, 2)}\n`,
  whole: (model, text, ending) => reply(model, text, REASONS[ending]),
}

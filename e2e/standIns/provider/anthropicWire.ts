import type { JsonSchema } from './types'
import { bearerOf, dataEvent, schemaObjection, unsupported, type Wire } from './wire'

interface Body {
  model: string
  system?: string
  messages: { content: string }[]
  max_tokens?: number
  stream?: boolean
  output_config?: { format?: { schema: JsonSchema } }
}

const REASONS = { complete: 'end_turn', cutShort: 'max_tokens', declined: 'refusal' }

const event = (type: string, fields: object = {}) => `event: ${type}\n${dataEvent({ type, ...fields })}`
const message = (model: string, content: object[], stopReason: string | null) => ({
  id: 'msg_stand_in',
  type: 'message',
  role: 'assistant',
  model,
  content,
  stop_reason: stopReason,
  stop_sequence: null,
  usage: { input_tokens: 1, output_tokens: 1 },
})

export const anthropicWire: Wire<Body> = {
  read: (body, headers) => ({
    key: bearerOf(headers) ?? String(headers['x-api-key'] ?? ''),
    model: body.model,
    system: body.system ?? '',
    user: body.messages[0]!.content,
    schema: body.output_config?.format?.schema,
    maxOutputTokens: body.max_tokens,
    streams: body.stream === true,
  }),
  objection({ body, headers, schema, maxOutputTokens }) {
    if (!headers['anthropic-version']) return 'anthropic-version: header is required'
    if (headers.origin && !headers['anthropic-dangerous-direct-browser-access'])
      return "CORS requests must set 'anthropic-dangerous-direct-browser-access' header"
    if (!maxOutputTokens) return 'max_tokens: Field required'
    return unsupported(body, ['temperature', 'top_p', 'top_k']) ?? schemaObjection(schema)
  },
  opening: (model) =>
    event('message_start', { message: message(model, [], null) }) +
    event('content_block_start', { index: 0, content_block: { type: 'text', text: '' } }) +
    event('ping'),
  piece: (_model, text) => event('content_block_delta', { index: 0, delta: { type: 'text_delta', text } }),
  closing: (_model, ending) =>
    event('content_block_stop', { index: 0 }) +
    event('message_delta', {
      delta: { stop_reason: REASONS[ending], stop_sequence: null },
      usage: { output_tokens: 1 },
    }) +
    event('message_stop'),
  errorEvent: (body) => event('error', body),
  whole: (model, text, ending) => message(model, [{ type: 'text', text }], REASONS[ending]),
}

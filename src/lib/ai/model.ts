import type { Call } from './adapter'
import { ADAPTERS } from './adapters'
import { ProviderError } from './errors'
import { exchange, type Transport } from './exchange'
import { explain } from './explain'
import type { AiModel, CompleteOptions, Connection, Prompt } from './types'

const TEST_PROMPT: Prompt = { system: 'This is a connection test.', user: 'Reply OK', maxOutputTokens: 256 }
const NAMES_THE_SCHEMA = /schema|response_?(format|mime)|output_config\.format|structured output|JSON mode/i

/** The optional parts of a request that a model accepts. */
interface Accepted {
  thinkingLimit: boolean
  schema: boolean
}

const withSchemaInWords = (prompt: Prompt, schema: object): Prompt => ({
  ...prompt,
  system: `${prompt.system}\n\nReply with nothing but JSON that fits this JSON Schema:\n${JSON.stringify(schema)}`,
})

/** Returns a maker of models, which remembers for as long as the app runs what each of them accepts. */
export function createModels(transport: Transport) {
  const learned = new Map<string, Accepted>()

  return function model(connection: Connection, readKey: () => Promise<string>): AiModel {
    const identity = JSON.stringify(connection)
    const adapter = ADAPTERS[connection.provider]

    async function ask(prompt: Prompt, options: CompleteOptions, accepted: Accepted): Promise<string> {
      const key = await readKey()
      if (options.signal.aborted) throw options.signal.reason
      if (!transport.isOnline()) throw explain('offline', connection)
      const { schema } = options
      const call: Call = {
        connection,
        limitsThinking: accepted.thinkingLimit,
        ...(schema && !accepted.schema ? { prompt: withSchemaInWords(prompt, schema) } : { prompt, schema }),
      }
      try {
        const text = await exchange(transport, call, key, options)
        learned.set(identity, accepted)
        return text
      } catch (error) {
        if (!(error instanceof ProviderError) || error.kind !== 'badRequest') throw error
        if (call.schema && NAMES_THE_SCHEMA.test(error.detail ?? ''))
          return ask(prompt, options, { ...accepted, schema: false })
        const plainer = adapter.body({ ...call, limitsThinking: false })
        if (JSON.stringify(plainer) === JSON.stringify(adapter.body(call))) throw error
        return ask(prompt, options, { ...accepted, thinkingLimit: false })
      }
    }

    const complete: AiModel['complete'] = (prompt, options) =>
      ask(prompt, options, learned.get(identity) ?? { thinkingLimit: true, schema: true })

    return {
      provider: connection.provider,
      name: connection.model,
      complete,
      async test({ signal }) {
        await complete(TEST_PROMPT, { signal }).catch((error: unknown) => {
          // A model that spends the small limit on thinking has still accepted the key.
          if (!(error instanceof ProviderError && ['cutShort', 'empty'].includes(error.kind))) throw error
        })
      },
    }
  }
}

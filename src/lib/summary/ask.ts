import { ProviderError } from '../ai/errors'
import type { AiModel } from '../ai/types'
import { NOTES_JSON_SCHEMA, parseNotes, type Notes } from './notes'
import { AFTER_INVALID_REPLY, type Request } from './prompts'

// Thinking spends this limit too. Azure counts all of it against a quota, so the larger comes second.
const OUTPUT_TOKENS = { usual: 8_000, roomy: 16_000 }

function notesIn(reply: string, request: Request) {
  let notes: Notes
  try {
    notes = parseNotes(reply, request.paragraphs)
  } catch {
    throw new ProviderError('invalidJson', { detail: 'Another model may do better.' })
  }
  if (request.isFinal && (!notes.overview || notes.keyPoints.length === 0)) throw new ProviderError('empty')
  return notes
}

/**
 * Returns the function that gets valid notes for a request. An unusable reply gets one more try, and one that
 * was cut short gets one with more room. Calling it again, as after a rate limit, grants no further tries.
 */
export function createAsker(model: AiModel, request: Request, signal: AbortSignal) {
  let wasUnusable = false
  let wasCutShort = false

  return async function ask(): Promise<Notes> {
    const prompt = {
      system: wasUnusable ? `${request.system}\n\n${AFTER_INVALID_REPLY}` : request.system,
      user: request.user,
      maxOutputTokens: wasCutShort ? OUTPUT_TOKENS.roomy : OUTPUT_TOKENS.usual,
    }
    try {
      return notesIn(await model.complete(prompt, { signal, schema: NOTES_JSON_SCHEMA }), request)
    } catch (error) {
      signal.throwIfAborted()
      const kind = error instanceof ProviderError && error.kind
      if (kind === 'cutShort' && !wasCutShort) wasCutShort = true
      else if ((kind === 'invalidJson' || kind === 'empty') && !wasUnusable) wasUnusable = true
      else throw error
      return ask()
    }
  }
}

import type { AiModel, CompleteOptions, Prompt } from '../ai/types'

interface Call extends CompleteOptions {
  prompt: Prompt
  answer(text: string): void
  fail(error: unknown): void
}

/** Answers only when the test says so, and carries on after an abort, as a late reply would. */
export function scriptedModel(name = 'first-model') {
  const calls: Call[] = []
  const model: AiModel = {
    provider: 'vendorA',
    name,
    test: async () => {},
    complete: (prompt, options) =>
      new Promise((answer, fail) => calls.push({ prompt, ...options, answer, fail })),
  }
  return { model, calls }
}

const SUBJECTS = [
  'the layout model',
  'each column',
  'a simple baseline',
  'the second pass',
  'our estimate of the line pitch',
  'the smaller corpus',
  'every candidate block',
  'the reading order',
]
const VERBS = [
  'constrains',
  'explains',
  'depends on',
  'agrees with',
  'improves',
  'is compared with',
  'reflects',
]
const OBJECTS = [
  'the spacing between neighbouring lines',
  'the position of the first indented word',
  'most of the remaining errors',
  'the width of the white lane',
  'the boundaries that the author intended',
  'the choice of a threshold',
  'the share of short final lines',
]
const ENDINGS = [
  'on pages with wide figures',
  'when the type is set tightly',
  'in all but a few cases',
  'once the margins are known',
  'across the whole document',
  'without any further tuning',
]

/** The same filler for the same seed. Each paragraph names its own trial, so no two are alike. */
export function createProse(seed: number) {
  let state = seed + 1
  let trial = 0
  const below = (bound: number) => (state = (state * 48_271) % 2_147_483_647) % bound
  const pick = (words: string[]) => words[below(words.length)]!
  const clause = () => [SUBJECTS, VERBS, OBJECTS, ENDINGS].map(pick).join(' ')
  const sentence = () => `${clause().replace(/^./, (letter) => letter.toUpperCase())}.`

  return function paragraph(exactLength?: number) {
    let text = `In trial ${++trial}, ${clause()}.`
    if (exactLength === undefined) return [text, ...Array.from({ length: 3 + below(4) }, sentence)].join(' ')
    while (text.length < exactLength) text += ` ${sentence()}`
    return `${text.slice(0, exactLength - 1).replace(/[ .]$/, 's')}.`
  }
}

export const ABSTRACT =
  'A PDF file records where each letter is drawn, and nothing about the paragraphs that the author wrote. Software that copies, speaks or translates a paper must therefore rebuild them from the page. This sample paper describes the cues that typography offers for the task, and serves as test material for a reader that relies on them.'

export const OPENING = [
  'Readers find the edges of a paragraph without noticing that they do so. An indented first line, a short last line and an even rhythm in between are enough for the eye, even when the text leaves one column and resumes at the top of the next. A program sees none of this: it receives a list of short strings, each with a position and a font, in whatever order the typesetter chose to draw them.',
  'Mistakes here are costly because they are hard to see. When a running head or a caption slips into the middle of a sentence, a translation model does not complain. It returns fluent prose in the target language, and a reader who cannot check the original has no way of knowing that nobody ever wrote it.',
  'The remedy is to measure the document before judging it. The size of the body type and the distance between its lines vary widely from one publisher to the next, but hardly at all within one paper. Thresholds that are stated in those units carry over to layouts that were never examined, whereas thresholds in points do not.',
]

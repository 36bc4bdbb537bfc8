const WRAPPING = /^[\s"'`<“”‘’„«»]+|[\s"'`>“”‘’„«»,;]+$/g
/** `export OPENAI_API_KEY=`, as in a shell profile or an .env file. */
const ASSIGNMENT = /^(export\s+)?[A-Z_]*(KEY|ENDPOINT|URL|BASE|MODEL|DEPLOYMENT|NAME|VERSION)\s*=\s*/
/** Longer than any key or address, and short enough for the patterns that read it. */
const MOST_CHARACTERS = 2000

/** What is wrong with one field's text, in words for the reader. It never quotes the text. */
export class FieldError extends Error {}

/** The value inside what people paste: without line ends, invisible marks, spaces, quotes or a variable's name. */
export function unwrapPasted(typed: string) {
  if (typed.length > MOST_CHARACTERS) throw new FieldError('This is too long. Check what you pasted.')
  return typed
    .replace(/[\r\n\p{Cf}]/gu, '')
    .replace(WRAPPING, '')
    .replace(ASSIGNMENT, '')
    .replace(WRAPPING, '')
}

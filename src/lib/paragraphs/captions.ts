import { type Block, horizontalOverlap, type Line, sameSize, widthOf } from './model'
import { blockOf } from './block'
import { splitWhere } from './statistics'
import { captionLabel, endsSentence } from './wording'

/** "Figure 2 shows" starts a sentence; a caption sets its label off by punctuation, font or a capital. */
export function startsCaption(first: Line, lineCount: number): boolean {
  const label = captionLabel(first.text)
  if (!label || !/^\P{Ll}/u.test(label)) return false
  const rest = first.text.slice(label.length)
  if (rest === '.') return lineCount > 1 || label === label.toUpperCase()
  if (/^\s\p{Ll}/u.test(rest)) return /^\s[a-h]\s\p{Lu}/u.test(rest)
  return /^(?:$|\s?[.:|—–∣]|\s-\s|\s(?:\(\w\)\s)?[\p{Lu}\p{Lo}](?!\s\p{Ll}+s\s))/u.test(rest)
}

/** A caption's label or title often has a line of its own, with the legend close under or beside it. */
export function gatherCaptions(ordered: Block[]): Block[] {
  return splitWhere(ordered, (block, group) => !(group[0]!.role === 'caption' && isLegend(block, group))).map(
    (group) =>
      group.length === 1
        ? group[0]!
        : blockOf(
            group.flatMap((block) => block.lines),
            group[group.length - 1]!.margins,
            'caption',
          ),
  )
}

function isLegend(block: Block, group: Block[]): boolean {
  const above = group[group.length - 1]!
  const gap = (block.top - above.bottom) / above.size
  if (block.role === 'caption' || !block.first.wordy || gap < -0.5) return false
  if (horizontalOverlap(above, block) <= 0) return false
  const bareLabel =
    group.length === 1 &&
    above.lines.length === 1 &&
    above.first.text.length <= (captionLabel(above.first.text)?.length ?? 0) + 1
  if (bareLabel) return gap < 1.2 && block.size < 1.1 * above.size && block.first.widestGap < 2.5
  const within = above.lines.length === 1 || widthOf(block) < widthOf(above) + 2 * above.size
  return (
    within &&
    gap < 0.5 &&
    block.role !== 'label' &&
    sameSize(block.size, above.size) &&
    (!endsSentence(above.last.text) || group.length < 4)
  )
}

/** The page that typed text names, or null if the document has no such page. */
export function typedPage(text: string, pageCount: number) {
  // East Asian keyboards type full-width digits, and Arabic and Persian number pads their own.
  const digits = text
    .normalize('NFKC')
    .trim()
    .replace(/[٠-٩۰-۹]/g, (digit) => String(digit.charCodeAt(0) % 16))
  const page = /^\d+$/.test(digits) ? Number(digits) : 0
  return page >= 1 && page <= pageCount ? page : null
}

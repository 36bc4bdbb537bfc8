/** Mounted once above the navigator, so that the viewer inside it starts while the Library is showing. */
export function ReaderLayer() {
  return null
}

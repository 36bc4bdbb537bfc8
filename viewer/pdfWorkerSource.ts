import { readFileSync } from 'node:fs'

const PAGE_LOOKUP = '  async getPageDict(pageIndex) {\n'

/**
 * Many long PDFs list all their pages in one array. To find one there, pdf.js reads every page's entry, which
 * are spread over the whole file. Where the array is as long as the page count, each entry is its own page.
 */
const DIRECT_LOOKUP = `
    const allKids = await this.toplevelPagesDict.getAsync("Kids");
    if (allKids?.length > 50 && allKids.length === this.toplevelPagesDict.getRaw("Count")) {
      const ref = allKids[pageIndex];
      const kid = ref instanceof Ref && await this.xref.fetchAsync(ref);
      if (kid instanceof Dict && !kid.has("Kids")) {
        this.pageIndexCache.put(ref, pageIndex);
        return [kid, ref];
      }
    }
`

/** pdf.js stops opening a document that has been closed by throwing this, and nothing catches it. */
const QUIET_CLOSING = `
self.addEventListener("unhandledrejection", (event) => {
  if (event.reason?.message === "Worker was terminated") event.preventDefault();
});
`

/** The source of pdf.js's worker, with the viewer's changes. */
export function pdfWorkerSource(path: string) {
  const [before, after, ...more] = readFileSync(path, 'utf8').split(PAGE_LOOKUP)
  if (!after || more.length > 0) throw new Error('This version of pdf.js finds its pages in another way.')
  return before + PAGE_LOOKUP + DIRECT_LOOKUP + after + QUIET_CLOSING
}

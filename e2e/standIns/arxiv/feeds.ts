export interface ListedPaper {
  archiveId: string
  /** The latest version. Every earlier one exists too. */
  version: number
  title: string
  authors: string[]
  abstract: string
  categories: string[]
  published: string
}

export const listedPaper = (archiveId: string, details: Partial<ListedPaper> = {}): ListedPaper => ({
  archiveId,
  version: 1,
  title: `Sample Paper ${archiveId}`,
  authors: ['First Author', 'Second Author'],
  abstract: 'We describe a sample paper, written for tests.',
  categories: ['cs.CL'],
  published: '2021-01-01T23:30:00Z',
  ...details,
})

/** Newest first, from `month.00001` upwards. */
export const listedPapers = (count: number, month: string, details?: Partial<ListedPaper>) =>
  Array.from({ length: count }, (_, index) =>
    listedPaper(`${month}.${String(index + 1).padStart(5, '0')}`, details),
  )

const escape = (text: string) => text.replace(/&/g, '&amp;').replace(/</g, '&lt;').replace(/>/g, '&gt;')

const atom = (total: number, entries: string[]) => `<?xml version='1.0' encoding='UTF-8'?>
<feed xmlns="http://www.w3.org/2005/Atom" xmlns:opensearch="http://a9.com/-/spec/opensearch/1.1/">
  <title>A stand-in's reply</title>
  <opensearch:totalResults>${total}</opensearch:totalResults>${entries.join('')}
</feed>`

const entry = (paper: ListedPaper) => `
  <entry>
    <id>http://arxiv.org/abs/${paper.archiveId}v${paper.version}</id>
    <title>${escape(paper.title)}</title>
    <link title="pdf" href="https://arxiv.org/pdf/${paper.archiveId}v${paper.version}"/>
    <summary>${escape(paper.abstract)}</summary>
    ${paper.categories.map((term) => `<category term="${term}"/>`).join('')}
    <published>${paper.published}</published>
    ${paper.authors.map((name) => `<author><name>${escape(name)}</name></author>`).join('')}
  </entry>`

export const feedOf = (papers: ListedPaper[], total = papers.length) => atom(total, papers.map(entry))

/** A refusal, which arXiv shapes like one paper. */
export const errorFeed = (reason: string) =>
  atom(1, [
    `<entry>
      <id>https://arxiv.org/api/errors#refused</id>
      <title>Error</title>
      <summary>${escape(reason)}</summary>
      <author><name>The stand-in</name></author>
    </entry>`,
  ])

const STORAGE_FULL =
  /quota.?exceeded|disk is full|no space left|enough space|out of space|ENOSPC|SQLITE_FULL/i

/** Words for the reader. Each platform reports full storage in its own way. */
export function describeError(error: unknown) {
  if (!(error instanceof Error)) return 'Something went wrong'
  if (STORAGE_FULL.test(`${error.name} ${error.message}`))
    return 'Storage is full. Free some space and try again.'
  return error.message || 'Something went wrong'
}

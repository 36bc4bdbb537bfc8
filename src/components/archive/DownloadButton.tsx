import { Button } from '../ui/Button'
import type { PaperDownload } from './useDownload'

interface Props extends PaperDownload {
  look?: 'primary' | 'secondary'
}

export function DownloadButton({ document, download, downloadOrOpen, look }: Props) {
  if (download?.state === 'failed') {
    return (
      <Button
        label="Retry"
        icon="refresh"
        look={look}
        onPress={() => downloadOrOpen(download.tried.version)}
      />
    )
  }
  return (
    <Button
      label={document ? 'Open' : 'Download'}
      icon={document ? 'book-outline' : 'download-outline'}
      look={look}
      disabled={download !== undefined}
      onPress={() => downloadOrOpen()}
    />
  )
}

import { useEffect, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { useStore } from 'zustand'
import { useIsWide } from '@/hooks/useIsWide'
import type { LibraryDocument } from '@/lib/library/document'
import type { PageRect } from '@/lib/pdf/geometry'
import { viewOf } from '@/lib/summary/view'
import { reader } from '@/services/reader'
import { summaries } from '@/services/summaries'
import { pointing } from '@/services/translation'
import { space } from '@/theme/metrics'
import { Panel } from '../ui/Panel'
import { Spinner } from '../ui/Spinner'
import { SummaryContent } from './SummaryContent'

const WIDEST = 440

interface Props {
  document: LibraryDocument
  visible: boolean
  onClose(): void
}

export function SummarySheet({ document, visible, onClose }: Props) {
  const wide = useIsWide()
  const view = viewOf(useStore(summaries.state, (entries) => entries[document.id]))
  const [scrollOffsets] = useState(() => new Map<string, number>())

  useEffect(() => {
    if (visible) void summaries.load(document.id)
  }, [visible, document.id])

  function showSource(rects: PageRect[]) {
    // On a narrow screen the sheet covers the page.
    if (!wide) onClose()
    pointing.dismiss()
    reader.showSource(rects)
  }

  return (
    <Panel title="Summary" side="right" widest={WIDEST} visible={visible} onClose={onClose}>
      {view ? (
        <SummaryContent
          {...view}
          document={document}
          scrollOffsets={scrollOffsets}
          onShowSource={showSource}
        />
      ) : (
        <View style={styles.loading}>
          <Spinner label="Loading the summary" />
        </View>
      )}
    </Panel>
  )
}

const styles = StyleSheet.create({ loading: { padding: space.xxl } })

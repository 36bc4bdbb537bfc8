import { useState } from 'react'
import { useIsWide } from '@/hooks/useIsWide'
import { useDocuments } from '@/hooks/useDocuments'
import type { LibraryDocument } from '@/lib/library/document'
import { pickAndImport } from '@/services/imports'
import { openArchive, openSettings } from '@/services/navigation'
import { Button } from '../ui/Button'
import { ButtonRow } from '../ui/ButtonRow'
import { EmptyState } from '../ui/EmptyState'
import { IconButton } from '../ui/IconButton'
import { Screen } from '../ui/Screen'
import { DamageNotice } from './DamageNotice'
import { DocumentMenu } from './DocumentMenu'
import { Shelf } from './Shelf'

function HeaderActions({ offersImport }: { offersImport: boolean }) {
  const wide = useIsWide()
  return (
    <ButtonRow>
      {wide ? (
        <>
          <Button label="Settings" icon="settings-outline" look="quiet" onPress={openSettings} />
          <Button label="Archive" icon="globe-outline" look="quiet" onPress={openArchive} />
        </>
      ) : (
        <>
          <IconButton label="Settings" icon="settings-outline" onPress={openSettings} />
          <IconButton label="Archive" icon="globe-outline" onPress={openArchive} />
        </>
      )}
      {offersImport && <Button label="Import" icon="add" look="primary" onPress={pickAndImport} />}
    </ButtonRow>
  )
}

export function LibraryScreen() {
  const documents = useDocuments()
  const [inMenu, setInMenu] = useState<LibraryDocument | null>(null)
  const isEmpty = documents.size === 0
  return (
    <Screen title="Library" isHome actions={<HeaderActions offersImport={!isEmpty} />}>
      <DamageNotice />
      {isEmpty ? (
        <EmptyState
          icon="library-outline"
          title="No documents yet"
          message="Add a paper, then tap any paragraph to read it in your language."
        >
          <Button label="Import" icon="add" look="primary" onPress={pickAndImport} />
          <Button label="Browse archive" onPress={openArchive} />
        </EmptyState>
      ) : (
        <Shelf documents={documents} onMenu={setInMenu} />
      )}
      {inMenu && <DocumentMenu document={inMenu} onClose={() => setInMenu(null)} />}
    </Screen>
  )
}

import { useStore } from 'zustand'
import { preferences } from '@/services/preferences'
import { showError } from '@/services/toasts'
import { LanguagePicker } from '../translation/LanguagePicker'
import { Chips } from '../ui/Chips'
import { Captioned, Section } from './Section'

const SUMMARY_LANGUAGES = [
  { value: 'target', label: 'Same as target' },
  { value: 'english', label: 'English' },
] as const

export function LanguageSection() {
  const summaryLanguage = useStore(preferences.state, (state) => state.summaryLanguage)
  return (
    <Section title="Languages">
      <Captioned caption="Target language">
        <LanguagePicker />
      </Captioned>
      <Captioned caption="Summary language">
        <Chips
          kind="radio"
          label="Summary language"
          options={SUMMARY_LANGUAGES}
          value={summaryLanguage}
          onChange={(chosen) => preferences.change({ summaryLanguage: chosen }).catch(showError)}
        />
      </Captioned>
    </Section>
  )
}

import Constants from 'expo-constants'
import { StyleSheet, View } from 'react-native'
import { space } from '@/theme/metrics'
import { Text } from '../ui/Text'
import { Section } from './Section'

const NOTES = {
  'What stays here':
    "Your papers, bookmarks, translations and summaries are stored on this device. Keys are protected by the system's key store, and each goes only to its own provider. The app has no account, no server and no tracking.",
  'What is sent, and to whom':
    "Translating sends the text that you chose to the active provider. Generating a summary sends it the paper's text, never the file. Testing a key sends a few fixed words. Archive searches and downloads go to arXiv.",
  'What providers may keep':
    "The app asks OpenAI and Google not to store its requests. Anthropic has no such switch, and Azure follows your resource's settings. Each may still keep requests to look into abuse, Google for 55 days. On Gemini's free tier, Google may train on your text and have people read it, so keep unpublished work off it. Google requires a paid key in the EEA, the UK and Switzerland, and users of 18 or over.",
  // arXiv's terms of use require these exact words.
  arXiv:
    'Thank you to arXiv for use of its open access interoperability. This product was not reviewed or approved by, nor does it necessarily express or reflect the policies or opinions of, arXiv.',
}

export function AboutSection() {
  return (
    <Section title="About and privacy">
      {Object.entries(NOTES).map(([title, words]) => (
        <View key={title} style={styles.note}>
          <Text variant="button" role="heading" aria-level={3}>
            {title}
          </Text>
          <Text color="muted">{words}</Text>
        </View>
      ))}
      <Text variant="caption" color="muted" selectable>
        Academic Pdf Reader {Constants.expoConfig?.version}
      </Text>
    </Section>
  )
}

const styles = StyleSheet.create({ note: { gap: space.xs } })

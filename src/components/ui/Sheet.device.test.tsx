import { render, screen, userEvent, waitFor } from '@testing-library/react-native'
import { Picker } from './Picker'
import { Sheet } from './Sheet'
import { Text } from './Text'

const twoSheets = (secondIsOpen: boolean) => (
  <>
    <Sheet title="First" visible onClose={() => {}}>
      <Text>first content</Text>
    </Sheet>
    <Sheet title="Second" visible={secondIsOpen} onClose={() => {}}>
      <Text>second content</Text>
    </Sheet>
  </>
)

test('a second sheet waits for the first to leave, and the first returns after it', async () => {
  await render(twoSheets(false))
  expect(await screen.findByText('first content')).toBeTruthy()

  await screen.rerender(twoSheets(true))
  await screen.findByText('second content', {}, { timeout: 30_000 })
  expect(screen.queryByText('first content')).toBeNull()

  await screen.rerender(twoSheets(false))
  await waitFor(() => expect(screen.getByText('first content')).toBeTruthy(), { timeout: 30_000 })
  expect(screen.queryByText('second content')).toBeNull()
})

test('the picker treats typed text as text and ignores accents', async () => {
  const options = [
    { value: 'pt-BR', label: 'Português (Brasil)' },
    { value: 'de', label: 'Deutsch' },
  ]
  const onChange = jest.fn()
  await render(<Picker label="Language" options={options} value={null} onChange={onChange} />)
  await userEvent.press(screen.getByRole('combobox', { name: 'Language' }))
  await userEvent.type(screen.getByLabelText('Search Language'), 'portugues (')

  expect(screen.queryByText('Deutsch')).toBeNull()
  await userEvent.press(screen.getByText('Português (Brasil)'))
  expect(onChange.mock.calls).toEqual([['pt-BR']])
})

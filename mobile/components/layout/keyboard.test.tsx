import { QueryClient, QueryClientProvider } from '@tanstack/react-query'
import {
  act,
  fireEvent,
  renderRouter,
  screen,
  within,
} from 'expo-router/testing-library'
import {
  DeviceEventEmitter,
  KeyboardAvoidingView,
  PixelRatio,
  ScrollView,
  StyleSheet,
  TextInput,
} from 'react-native'
import { SafeAreaInsetsContext } from 'react-native-safe-area-context'
import { Sheet, Text, TextField } from '../ui'
import { StackScreen, TabScreen } from '.'

const insets = { top: 47, right: 0, bottom: 34, left: 0 }
const queries = new QueryClient()
const WINDOW = 844
const KEYBOARD = 336
const field = <TextField label="Note" value="" onChange={() => {}} />

function show(content) {
  renderRouter({
    index: () => (
      <QueryClientProvider client={queries}>
        <SafeAreaInsetsContext value={insets}>{content}</SafeAreaInsetsContext>
      </QueryClientProvider>
    ),
  })
}

const layOut = (view, height) =>
  act(async () =>
    fireEvent(view, 'layout', {
      persist() {},
      nativeEvent: { layout: { x: 0, y: 0, width: 390, height } },
    }),
  )

/** Gives the padding with which the real `KeyboardAvoidingView`, laid out this high, answers the keyboard. */
async function paddingUnderKeyboard(height) {
  const avoiding = () =>
    screen.UNSAFE_getByType(KeyboardAvoidingView).findByType('View')
  await layOut(avoiding(), height)
  await act(async () =>
    DeviceEventEmitter.emit('keyboardWillShow', {
      endCoordinates: { screenY: WINDOW - KEYBOARD, height: KEYBOARD },
    }),
  )
  return StyleSheet.flatten(avoiding().props.style).paddingBottom
}

afterEach(() => jest.restoreAllMocks())

test('the tab bar goes under the keyboard, and the content ends at its edge', async () => {
  show(<TabScreen title="Clients">{field}</TabScreen>)
  const avoiding = within(screen.UNSAFE_getByType(KeyboardAvoidingView))
  expect(screen.getByLabelText('Main menu')).toBeTruthy()
  expect(avoiding.queryByLabelText('Main menu')).toBeNull()
  const overTheBar = WINDOW - 90
  expect(overTheBar - (await paddingUnderKeyboard(overTheBar))).toBe(
    WINDOW - KEYBOARD,
  )
})

test('a sheet keeps no room for the home bar above the keyboard', async () => {
  show(
    <Sheet title="Note" onClose={() => {}}>
      {field}
    </Sheet>,
  )
  expect(await paddingUnderKeyboard(WINDOW)).toBe(KEYBOARD - insets.bottom)
})

test('a field that the keyboard would cover is scrolled into view, and no other', async () => {
  show(<StackScreen title="Client">{field}</StackScreen>)
  const scroller = screen.UNSAFE_getByType(ScrollView)
  const { scrollTo } = scroller.instance
  const focusAt = (top) =>
    jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue({
      measureLayout: (_, measured) => measured(16, top, 358, 48),
    })
  focusAt(100)
  await layOut(scroller, 300)
  expect(scrollTo).not.toHaveBeenCalled()
  focusAt(600)
  await layOut(scroller, 300)
  const [{ y }] = scrollTo.mock.lastCall
  expect(y).toBeLessThanOrEqual(600)
  expect(y + 300).toBeGreaterThanOrEqual(648)
})

test('text at twice its size gets twice the lines', () => {
  jest.spyOn(PixelRatio, 'getFontScale').mockReturnValue(2)
  show(<Text numberOfLines={2}>Kaya Gıda</Text>)
  expect(screen.getByText('Kaya Gıda').props.numberOfLines).toBe(4)
})

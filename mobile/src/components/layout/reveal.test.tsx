import { fireEvent, render, renderHook, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { AccessibilityInfo, TextInput } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { Choice } from '../ui/Choice';
import { SheetPanel } from '../ui/SheetPanel';
import { TextField } from '../ui/TextField';
import { useKeepPlace } from './reveal';

const box = (top, height) => () => ({ top, height, bottom: top + height });

/** Focuses a field inside a scroll view that spans 100 to 400 and is scrolled by 500. */
function focusField(top, height) {
  const scroller = { scrollTop: 500, scrollTo: jest.fn(), getBoundingClientRect: box(100, 300) };
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue({
    parentElement: { parentElement: scroller },
    getBoundingClientRect: box(top, height),
  });
  return () => scroller.scrollTo.mock.calls.map(([{ y }]) => y);
}

test.each([
  ['under the keyboard', 600, 50, [830]],
  ['above the top', 20, 50, [340]],
  ['taller than the room', 200, 400, [700]],
  ['in sight', 220, 50, []],
])('a focused field that is %s ends up in sight', (_, top, height, offsets) => {
  const scrolledTo = focusField(top, height);
  render(<TextField label="Name" />);
  fireEvent(screen.getByLabelText('Name'), 'focus');
  expect(scrolledTo()).toEqual(offsets);
});

test('a page scrolls to its field when the keyboard opens, and stays put when it closes', () => {
  const scrolledTo = focusField(600, 50);
  const { result } = renderHook(useKeepPlace);
  for (const height of [640, 300, 640]) result.current({ nativeEvent: { layout: { height } } });
  expect(scrolledTo()).toEqual([830]);
});

test('a sheet scrolls to its field when the keyboard opens', () => {
  const scrolledTo = focusField(600, 50);
  render(
    <SafeAreaInsetsContext value={{ top: 20, bottom: 0 }}>
      <SheetPanel>
        <TextField label="Name" />
      </SheetPanel>
    </SafeAreaInsetsContext>,
  );
  for (const height of [640, 300])
    fireEvent(screen.getByLabelText('Name'), 'layout', { nativeEvent: { layout: { height } } });
  expect(scrolledTo()).toEqual([830]);
});

test('a form can move the screen reader to a choice', () => {
  const choice = createRef();
  render(<Choice ref={choice} label="Size" options={[{ value: 's', label: 'Small' }]} />);
  choice.current.focus();
  const [{ props }, event] = AccessibilityInfo.sendAccessibilityEvent.mock.lastCall;
  expect([props.role, event]).toEqual(['radio', 'focus']);
});

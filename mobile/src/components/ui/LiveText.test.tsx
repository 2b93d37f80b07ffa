import { NavigationContext } from '@react-navigation/native';
import { render, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';
import { LiveText } from './LiveText';

const page = (status) => (
  <>
    <LiveText role="alert">Name is required</LiveText>
    <LiveText>{status}</LiveText>
  </>
);

test('an error is announced when it appears, and a status when it changes', () => {
  render(page('Pending'));
  screen.rerender(page('Sent'));
  const said = AccessibilityInfo.announceForAccessibilityWithOptions.mock.calls.map(([it]) => it);
  expect(said).toEqual(Platform.OS === 'ios' ? ['Name is required', 'Sent'] : []);
  expect(screen.getByText('Sent')).toHaveProp('accessibilityLiveRegion', 'polite');
});

test('a screen behind the open one says nothing', () => {
  AccessibilityInfo.announceForAccessibilityWithOptions.mockClear();
  render(<NavigationContext value={{ isFocused: () => false }}>{page('Sent')}</NavigationContext>);
  expect(AccessibilityInfo.announceForAccessibilityWithOptions).not.toHaveBeenCalled();
});

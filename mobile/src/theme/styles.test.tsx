import { screen } from '@testing-library/react-native';
import { openApp, press, server } from '@/testing';
import { colorsFor } from './colors';

test('on a phone, classes give the fonts, sizes and the agency’s colour, in both schemes', async () => {
  const agency = await server.agency({ primaryColor: '#FFFF00' });
  await openApp({ agency, path: '/profile' });
  const button = await screen.findByRole('button', { name: 'Sign in' });
  expect(button).toHaveStyle({ minHeight: 44, minWidth: 44, flexDirection: 'row' });

  for (const [choice, scheme] of [
    ['Dark', 'dark'],
    ['Light', 'light'],
  ]) {
    await press(choice, 'radio');
    const colors = colorsFor(scheme, '#FFFF00');
    expect(button).toHaveStyle({ backgroundColor: colors.brand });
    expect(screen.getByText('Sign in')).toHaveStyle({
      color: colors['on-brand'],
      fontFamily: 'PublicSans-Bold',
      fontSize: 16,
      lineHeight: 23,
    });
  }
});

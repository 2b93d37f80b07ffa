import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { printAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { speak, stop } from 'expo-speech';
import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { openApp, press, server } from '@/testing';
import { addStudy, glucose } from '../../../../server/health/testing/studies';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const startOf = (uri) => readFileSync(uri.replace('file://', ''), 'latin1').slice(0, 5);

test('the phone reads a long report to its end, and prints and shares the server’s PDF', async () => {
  const agency = await server.agency();
  const citizen = await server.citizen(agency);
  const values = Array.from({ length: 30 }, (_, index) => glucose(120, { name: `Meter ${index}` }));
  const { id } = await addStudy(citizen, { values });
  await openApp({ agency, citizen, path: `/study/${id}/report` });

  await press('Listen');
  await waitFor(() => expect(speak).toHaveBeenCalled());
  for (const [, { onDone }] of speak.mock.calls) onDone();
  const pieces = speak.mock.calls.map(([piece]) => piece);
  expect(pieces.join('').length).toBeGreaterThan(4000);
  expect(pieces.filter((piece) => piece.length >= 4000)).toEqual([]);
  expect(pieces.at(-1)).toMatch(/repeated, and when\?$/);

  await press('Listen');
  await press('Stop');
  await waitFor(() => expect(stop).toHaveBeenCalledTimes(1));
  speak.mockImplementationOnce((_, { onError }) => onError(new Error('No voice')));
  await press('Listen');
  expect(await screen.findByText(/could not be read aloud/)).toBeOnTheScreen();

  await press('Print');
  await waitFor(() => expect(printAsync).toHaveBeenCalled());
  expect(startOf(printAsync.mock.calls[0][0].uri)).toBe('%PDF-');
  await press('Export PDF');
  await waitFor(() => expect(shareAsync).toHaveBeenCalled());
  expect(startOf(shareAsync.mock.calls[0][0])).toBe('%PDF-');
});

test('a visit proposes what is out of range or drifts slowly, and is heard with the questions', async () => {
  const agency = await server.agency();
  const citizen = await server.citizen(agency);
  await addStudy(citizen, {
    values: [glucose(100, { refLow: null, refText: '<100', refHighStrict: true })],
  });
  // The newest twelve are level, so the dashboard's copy shows no move.
  const studies = Array.from({ length: 36 }, (_, index) => ({
    date: `${1980 + index}-03-01`,
    values: [{ name: 'eGFR', value: Math.max(92 - index, 69), unit: 'mL/min/1.73m2' }],
  }));
  await citizen.post('/imports', { id: randomUUID(), studies });
  await openApp({ agency, citizen, path: '/visit' });
  await screen.findByText(/^69 .*Fell steadily .* from 92 to 69$/);

  fireEvent.changeText(await screen.findByLabelText('What do you want to ask?'), 'Should I fast?');
  speak.mockClear();
  await press('Listen');
  await waitFor(() => expect(speak).toHaveBeenCalled());
  for (const [, { onDone }] of speak.mock.calls) onDone();
  expect(speak.mock.calls.map(([piece]) => piece).join('')).toMatch(
    /Glucose.*above .* less than 100 milligrams.*Should I fast\?$/,
  );
});

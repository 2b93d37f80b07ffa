import { screen, waitFor } from '@testing-library/react-native';
import { Linking, Share } from 'react-native';
import { openApp, press, server, type } from '@/testing';

test('on a phone, a search leads to a procedure that can be shared and its office called', async () => {
  const offices = [{ name: 'Depot', phone: '(202) 555-0101 ext. 4' }];
  const rules = {
    description: '## Before\n- Read **all** of [the rules](https://example.org/r)',
    fields: [{ key: 'item', label: 'Item', type: 'choice', options: ['Sofa', 'Fridge'] }],
    fees: [{ when: { field: 'item', is: 'Fridge' }, fee: { amount: 20, currency: 'USD' } }],
  };
  const agency = await server.agency({
    procedures: [
      { id: 'trees', name: 'Tree removal', mode: 'online' },
      { id: 'bulky', name: 'Bulky waste collection', mode: 'online', offices, ...rules },
      { id: 'bins', name: 'Waste collection from shops', mode: 'in_person' },
    ],
  });
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  const open = jest.spyOn(Linking, 'openURL').mockRejectedValue(new Error('No dialler'));
  await openApp({ agency, path: '/catalog' });

  // The test phone has its text at 200%, where the filters are behind one button.
  await press('Filters');
  await press('In person', 'radio');
  await press('Show 1 procedure');
  await type('Search procedures', 'bulky trash pickup');
  await screen.findByText('Your filters hide the best match: Bulky waste collection');
  await press('Clear filters');
  await press(/^Bulky waste collection/);

  await press('Share');
  const message = `${server.url}/procedure/bulky?agency=${agency.id}`;
  await waitFor(() => expect(share).toHaveBeenCalledWith({ message }));
  await press('Call (202) 555-0101', 'link');
  expect(open).toHaveBeenCalledWith('tel:2025550101');
  await screen.findByText('Nothing on this phone can open tel:2025550101');
  await press('the rules', 'link');
  expect(open).toHaveBeenCalledWith('https://example.org/r');

  await press(/^Check what applies to me/);
  await press('Fridge', 'radio');
  await press('See what applies');
  await press('Share my list');
  await waitFor(() =>
    expect(share).toHaveBeenLastCalledWith({ message: expect.stringContaining('Your fee: $20') }),
  );
});

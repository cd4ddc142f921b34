import {
  clearSharedPayloads,
  getResolvedSharedPayloadsAsync,
  getSharedPayloads,
} from 'expo-sharing';

import { expoShares } from '../../../src/services/device/shares';

jest.mock('expo-sharing', () => ({
  getSharedPayloads: jest.fn(),
  getResolvedSharedPayloadsAsync: jest.fn(),
  clearSharedPayloads: jest.fn(),
}));

const LINK_PAYLOAD = { shareType: 'url', value: 'https://example.se/', mimeType: 'text/html' };

async function readShare() {
  const handler = jest.fn();
  await expoShares.consumeShare(handler);
  return handler.mock.lastCall[0];
}

test('reads a link and a file from iOS without fetching the link', async () => {
  const uri = 'file:///group/V%C3%A5r%20plan.pdf';
  getSharedPayloads.mockReturnValue([
    LINK_PAYLOAD,
    { shareType: 'file', value: uri, mimeType: 'application/pdf' },
  ]);

  expect(await readShare()).toEqual({
    texts: ['https://example.se/'],
    files: [{ uri, fileName: 'Vår plan.pdf', mime: 'application/pdf' }],
  });
  expect(getResolvedSharedPayloadsAsync).not.toHaveBeenCalled();
});

test('reads a CSV from Android as a file, although its share type is text', async () => {
  const payload = { shareType: 'text', value: 'content://files/17', mimeType: 'text/csv' };
  getSharedPayloads.mockReturnValue([payload]);
  getResolvedSharedPayloadsAsync.mockResolvedValue([
    { ...payload, contentUri: 'file:/cache/lista.csv', originalName: 'lista.csv', contentSize: 12 },
  ]);

  expect(await readShare()).toEqual({
    texts: [],
    files: [{ uri: 'file:///cache/lista.csv', fileName: 'lista.csv', mime: 'text/csv', bytes: 12 }],
  });
});

test('clears a share only after its files are imported', async () => {
  getSharedPayloads.mockReturnValue([LINK_PAYLOAD]);

  await expoShares.consumeShare(async () => expect(clearSharedPayloads).not.toHaveBeenCalled());

  expect(clearSharedPayloads).toHaveBeenCalledTimes(1);
});

test('leaves a share that arrives during the import', async () => {
  getSharedPayloads.mockReturnValue([LINK_PAYLOAD]);

  await expoShares.consumeShare(async () => {
    getSharedPayloads.mockReturnValue([{ shareType: 'text', value: 'Vecka 3' }]);
  });

  expect(clearSharedPayloads).not.toHaveBeenCalled();
});

import { act, screen, waitFor } from '@testing-library/react-native';
import supertest from 'supertest';

import { createFixture, runServerCommand } from '../../support/app/appServer';
import { expectText, pressControl, renderSignedInApp } from '../../support/app/renderApp';
import { buildPeriod } from '../../support/dates';
import { deliverAppServerPushes, registerDevice } from '../../support/factories/notifications';

async function startPendingDownload() {
  const { documents } = await renderSignedInApp((await createFixture()).guardian);
  documents.shareRemoteFile = jest.fn(
    ({ signal }) => new Promise((_resolve, reject) => signal.addEventListener('abort', reject))
  );
  await pressControl('About Elsa');
  await pressControl('Download the learning log');
  await screen.findByText('Cancel the download');
  return documents.shareRemoteFile.mock.calls[0][0];
}

test("downloads the log from Home's reminder", async () => {
  const { guardian } = await createFixture({ child: { endDate: buildPeriod(20).endDate } });
  const { documents } = await renderSignedInApp(guardian);
  documents.shareRemoteFile = jest.fn(async ({ url, headers }) =>
    supertest(url).get('').set(headers)
  );

  await pressControl(/Elsa leaves on/);
  await pressControl('Download the learning log');

  await waitFor(() => expect(documents.shareRemoteFile).toHaveBeenCalled());
  const { status, type } = await documents.shareRemoteFile.mock.results[0].value;
  expect([status, type]).toEqual([200, 'application/zip']);
});

test('shows no reminder for a distant leaving date', async () => {
  const { guardian } = await createFixture({ child: { endDate: buildPeriod(400).endDate } });

  await renderSignedInApp(guardian);

  await screen.findByText(/photos of Elsa/);
  expect(screen.queryByText(/Elsa leaves on/)).toBeNull();
});

test('cancels a download', async () => {
  const { signal } = await startPendingDownload();

  await pressControl('Cancel the download');

  expect(signal.aborted).toBe(true);
  await waitFor(() => expect(screen.queryByText('Cancel the download')).toBeNull());
});

test('cancels a download when its screen is closed', async () => {
  const { signal } = await startPendingDownload();

  await pressControl('Back');

  await waitFor(() => expect(signal.aborted).toBe(true));
});

test('opens the download from the leaving push', async () => {
  const { guardian } = await createFixture({ child: { endDate: buildPeriod(20).endDate } });
  await registerDevice(guardian);
  await runServerCommand('runJobs', 'sendLeavingReminders');
  const [{ data }] = await deliverAppServerPushes(runServerCommand, guardian);
  const { push } = await renderSignedInApp(guardian);

  await act(async () => push.tapPush(data));

  await expectText('Download the learning log');
});

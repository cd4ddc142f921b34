import { screen, waitFor } from '@testing-library/react-native';

import { getBody } from '../../support/actors';
import { createFixture } from '../../support/app/appServer';
import { waitForLogEntries } from '../../support/app/logActions';
import {
  expectText,
  fillField,
  openTab,
  pressControl,
  renderSignedInApp,
} from '../../support/app/renderApp';
import { SHARED_PDF, shareItems, sharePdf } from '../../support/app/shareActions';
import { insertAssignment, insertDraftSubmission } from '../../support/factories/assignments';
import { insertMessage, insertThread, listMessages } from '../../support/factories/messages';

test.each([
  ['teacher', ['Blog post', 'Message']],
  ['guardian', ['Message']],
  ['student', ['Submission', 'Message']],
  ['admin', []],
])('offers the %s only the targets of that role', async (actorKey, expectedTargets) => {
  const device = await renderSignedInApp((await createFixture())[actorKey]);

  await sharePdf(device);

  await screen.findByText('Schema.pdf');
  const targets = screen.queryAllByText(/^(Submission|Blog post|Message)$/);
  expect(targets.map(target => target.props.children)).toEqual(expectedTargets);
});

test('puts photos and a link in a new post', async () => {
  const { teacher } = await createFixture();
  const device = await renderSignedInApp(teacher);
  const href = 'https://example.se/igelkott';

  await shareItems(device, {
    files: [{ fileName: 'a.jpg' }, { fileName: 'b.jpg' }],
    texts: [href],
  });
  await pressControl(/Blog post/);
  await screen.findByDisplayValue(href);
  await pressControl('Publish');

  await waitFor(async () =>
    expect((await getBody(teacher.get('/blog-posts'))).items).toMatchObject([
      {
        media: [{ fileName: 'a.jpg' }, { fileName: 'b.jpg' }],
        body: { content: [{ content: [{ marks: [{ attrs: { href } }] }] }] },
      },
    ])
  );
});

test('writes to the log of the sibling whom a guardian chooses', async () => {
  const { guardian, otherChild } = await createFixture({
    guardian: { guardianOf: ['child', 'otherChild'] },
  });
  const device = await renderSignedInApp(guardian);

  await sharePdf(device);
  await pressControl(/Choose whose log/);
  await pressControl(/Nora Ek/);
  await pressControl('Publish');

  expect(await waitForLogEntries(guardian, otherChild, 1)).toMatchObject([
    { media: [{ fileName: 'Schema.pdf' }] },
  ]);
});

test('adds to the text that is already typed in an open thread', async () => {
  const fixture = await createFixture();
  const thread = await insertThread(fixture);
  await insertMessage(fixture.teacher, thread);
  const device = await renderSignedInApp(fixture.guardian);
  await openTab('Messages');
  await pressControl(/Hämtning/);
  await fillField('Write a message', 'Här är schemat.');

  await shareItems(device, { files: [SHARED_PDF], texts: ['Vecka 3'] });
  await pressControl(/New or in a conversation/);
  await pressControl(/Hämtning/);
  await pressControl('Send');

  await waitFor(async () =>
    expect((await listMessages(fixture.teacher, thread))[0]).toMatchObject({
      body: 'Här är schemat.\nVecka 3',
      media: [{ fileName: 'Schema.pdf' }],
    })
  );
});

test('puts text in a new thread', async () => {
  const device = await renderSignedInApp((await createFixture()).guardian);

  await shareItems(device, { texts: ['Vecka 3'] });
  await pressControl(/New or in a conversation/);
  await pressControl('New message');

  expect(await screen.findByDisplayValue('Vecka 3')).toBeOnTheScreen();
});

describe('a submission', () => {
  let device;

  async function shareToSubmission(share) {
    await shareItems(device, share);
    await pressControl(/Choose an assignment/);
    await pressControl(/Vattnets kretslopp/);
    await screen.findByRole('button', { name: 'Hand in' });
  }

  beforeEach(async () => {
    const fixture = await createFixture();
    await insertDraftSubmission(fixture.student, await insertAssignment(fixture), {
      text: 'Solen värmer.',
    });
    device = await renderSignedInApp(fixture.student);
  });

  test('keeps the working copy that the server has', async () => {
    await shareToSubmission({ texts: ['Det regnar.'] });

    expect(screen.getByDisplayValue('Solen värmer.\nDet regnar.')).toBeOnTheScreen();
  });

  test('takes a second share in the editor that is open', async () => {
    await shareToSubmission({ files: [SHARED_PDF] });

    await shareToSubmission({ files: [{ ...SHARED_PDF, fileName: 'Karta.pdf' }] });

    const fileNames = screen.getAllByText(/\.pdf$/, { includeHiddenElements: true });
    expect(fileNames.map(name => name.props.children)).toEqual(['Schema.pdf', 'Karta.pdf']);
  });

  test('leaves the files that do not fit for the next share', async () => {
    await shareToSubmission({ files: Array(20).fill({}) });
    await shareToSubmission({ files: [SHARED_PDF] });

    await shareItems(device, { texts: ['Vecka 3'] });

    await expectText('Add to Kvist');
    expect(screen.getByText('Schema.pdf')).toBeOnTheScreen();
  });
});

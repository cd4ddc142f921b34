import { screen } from '@testing-library/react-native';

import { createFixture } from '../../support/app/appServer';
import { expectText, openTab, pressControl, renderSignedInApp } from '../../support/app/renderApp';
import { insertHomework } from '../../support/factories/homework';
import { insertWeeklyLetter } from '../../support/factories/weeklyLetters';

test("lists only the selected child's homework and weekly letters", async () => {
  const fixture = await createFixture({
    sibling: { name: 'Ylva Dahl', role: 'student', group: 'otherClass' },
    studentGuardian: { guardianOf: ['student', 'sibling'] },
  });
  const { groupIds, schoolTeacher, otherClassTeacher } = fixture;
  for (const [groupId, author, className] of [
    [groupIds.class, schoolTeacher, '6B'],
    [groupIds.otherClass, otherClassTeacher, '4A'],
  ]) {
    await insertHomework(fixture, { groupId, title: `Läxa ${className}` }, author);
    await insertWeeklyLetter(fixture, { groupId, title: `Brev ${className}` }, author);
  }
  await renderSignedInApp(fixture.studentGuardian);
  await screen.findByText('Läxa 6B');

  await pressControl(/Ylva/, 'radio');

  await expectText('Läxa 4A');
  expect(screen.getByText('Brev 4A')).toBeOnTheScreen();
  expect(screen.queryByText(/^(Läxa|Brev) 6B/)).not.toBeOnTheScreen();

  await openTab('Homework');
  expect(await screen.findByText(/^Läxa/)).toHaveTextContent('Läxa 4A');
  await pressControl('Weekly letters', 'radio');
  expect(await screen.findByText(/^Brev/)).toHaveTextContent('Brev 4A');
});

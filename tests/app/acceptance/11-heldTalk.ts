import { screen } from '@testing-library/react-native';

import { createFixture } from '../../support/app/appServer';
import { ANSWER_LABEL, openTalkAs } from '../../support/app/talkActions';
import { holdTalk, insertTalk, putAnswer } from '../../support/factories/developmentTalks';

test("blocks editing a guardian's answer in a held talk", async () => {
  const { teacher, child, guardian } = await createFixture();
  const talk = await insertTalk(teacher, child);
  await putAnswer(guardian, talk, 'Hon trivs.');
  await holdTalk(teacher, talk);

  await openTalkAs(guardian);

  expect(screen.getByText('Hon trivs.')).toBeOnTheScreen();
  expect(screen.getByText(/answers can no longer be changed/)).toBeOnTheScreen();
  expect(screen.queryByLabelText(ANSWER_LABEL)).not.toBeOnTheScreen();
});

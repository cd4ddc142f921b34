import { readRosterFile } from '@kvist/server/modules/roster/rosterFile';
import { expect, test } from 'vitest';

import { writeTemporaryFile } from '../support/server/cli';

const HEADER = 'id,name,role,school,school_kind,group,protected,personal_number';

test.each(['198001139297.0', '1.98001139297E+11'])('reads the personal number %s', async text => {
  const filePath = await writeTemporaryFile(`${HEADER}\np1,Sara,admin,Ängen,preschool,,,${text}`);

  const { entries } = await readRosterFile(filePath);

  expect(entries).toMatchObject([{ person: { personalNumber: '198001139297' } }]);
});

test('reports an empty file as empty', async () => {
  await expect(readRosterFile(await writeTemporaryFile(''))).rejects.toThrow('The file is empty');
});

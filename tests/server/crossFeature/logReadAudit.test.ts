import { expect, test } from 'vitest';

import { getBody } from '../../support/actors';
import { holdTalk, insertTalk } from '../../support/factories/developmentTalks';
import { insertLogEntry } from '../../support/factories/learningLog';
import { insertPlan } from '../../support/factories/plans';
import { createFixture } from '../../support/server/fixture';
import { server } from '../../support/server/testServer';

test.each([
  ['Home', 'guardian', () => '/feed'],
  ['a list of several logs', 'guardian', () => '/log-entries'],
  ['search', 'colleague', () => '/search?query=sandslott'],
  ['a plan', 'colleague', ({ plan }) => `/plans/${plan.id}/documentation`],
  ['a development talk', 'colleague', ({ talk }) => `/development-talks/${talk.id}/log-entries`],
])("audits an entry shown in %s as a read of the child's log", async (_, readerKey, buildPath) => {
  const fixture = await createFixture();
  const { teacher, child, [readerKey]: reader } = fixture;
  const plan = await insertPlan(fixture);
  const entry = await insertLogEntry(teacher, child, { title: 'Sandslott', planId: plan.id });
  const talk = await insertTalk(teacher, child);
  await holdTalk(teacher, talk, { logEntryIds: [entry.id] });

  await getBody(reader.get(buildPath({ plan, talk })));

  const events = await server
    .db('auditEvents')
    .where({ actorUserId: reader.id, action: 'log.read' });
  expect(events).toMatchObject([{ targetId: child.id }]);
});

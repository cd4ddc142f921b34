import { expect, test } from 'vitest';

import { getBody } from '../../support/actors';
import { holdTalk, insertTalk } from '../../support/factories/developmentTalks';
import { insertLogEntry } from '../../support/factories/learningLog';
import { insertPlan } from '../../support/factories/plans';
import { createFixture } from '../../support/server/fixture';
import { server } from '../../support/server/testServer';

test.each([
  ['Home', () => '/feed'],
  ['a list of several logs', () => '/log-entries'],
  ['search', () => '/search?query=sandslott'],
  ['a plan', ({ plan }) => `/plans/${plan.id}/documentation`],
  ['a development talk', ({ talk }) => `/development-talks/${talk.id}/log-entries`],
])("audits an entry shown in %s as a read of the child's log", async (_, buildPath) => {
  const fixture = await createFixture();
  const { teacher, guardian, child } = fixture;
  const plan = await insertPlan(fixture);
  const entry = await insertLogEntry(teacher, child, { title: 'Sandslott', planId: plan.id });
  const talk = await insertTalk(teacher, child);
  await holdTalk(teacher, talk, { logEntryIds: [entry.id] });

  await getBody(guardian.get(buildPath({ plan, talk })));

  const events = await server
    .db('auditEvents')
    .where({ actorUserId: guardian.id, action: 'log.read' });
  expect(events).toMatchObject([{ targetId: child.id }]);
});

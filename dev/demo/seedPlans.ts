import { randomUUID } from 'node:crypto';

import { planCreateSchema } from '@kvist/contract/plans';
import { createHeading, createRichText, type RichTextBlock } from '@kvist/contract/richText';
import { addDaysToDate, toSchoolDate } from '@kvist/contract/time';

import {
  createDemoContext,
  getDemoGroupId,
  getDemoUserId,
  uploadIllustration,
} from './demoContext';
import { DEMO_PLANS, type DemoPlan } from './plans';
import type { Dependencies, RequestContext } from '../../server/src/context';
import { createPlanActivity } from '../../server/src/modules/plans/activities';
import { createPlanReflection } from '../../server/src/modules/plans/reflections';
import { createPlan } from '../../server/src/modules/plans/service';

function createBlocks(answer: string | string[]): RichTextBlock[] {
  if (typeof answer === 'string') return createRichText(answer).content;
  return [
    {
      type: 'bulletList',
      content: answer.map(text => ({ type: 'listItem', content: createBlocks(text) })),
    },
  ];
}

/** Sets the column directly, because the services would mark the records as edited. */
async function linkRecords(
  { db, principal }: RequestContext,
  planId: string,
  titles: string[]
): Promise<void> {
  for (const table of ['blogPosts', 'assignments']) {
    await db(table)
      .whereIn('title', titles)
      .whereIn('groupId', principal.groupIds)
      .update({ planId });
  }
  await db('logEntries')
    .whereIn('title', titles)
    .whereIn('ownerUserId', principal.childIds)
    .update({ planId });
}

async function seedPlan(dependencies: Dependencies, plan: DemoPlan): Promise<void> {
  const { db, clock } = dependencies;
  const { username, matrixTitle, evaluation } = plan;
  const getDate = (dayOffset: number): string =>
    addDaysToDate(toSchoolDate(clock.getCurrentTime()), dayOffset);
  const [startDate, endDate] = plan.period.map(getDate);
  const context = await createDemoContext(dependencies, {
    username,
    daysAgo: Math.max(1, -plan.period[0]),
  });
  const planId = randomUUID();
  const content = Object.entries(plan.sections).flatMap(([heading, answer]) => [
    createHeading(heading),
    ...createBlocks(answer),
  ]);
  const input = planCreateSchema.parse({
    id: planId,
    groupId: await getDemoGroupId(context, plan.group),
    status: plan.isDraft ? 'draft' : 'published',
    title: plan.title,
    body: { type: 'doc', content },
    startDate,
    endDate,
    goalIds: await db('goals').whereIn('code', plan.goalCodes).pluck('id'),
    matrixId: matrixTitle && (await db('matrices').where({ title: matrixTitle }).first('id')).id,
    mediaIds: [await uploadIllustration(context, plan.illustration)],
  });
  await createPlan(context, input);
  await linkRecords(context, planId, plan.linkedTitles ?? []);

  for (const [dayOffset, title, rosterId] of plan.activities ?? []) {
    await createPlanActivity(context, {
      id: randomUUID(),
      planId,
      title,
      date: getDate(dayOffset),
      responsibleUserId: await getDemoUserId(context, rosterId),
      isDone: dayOffset < 0,
    });
  }
  for (const [dayOffset, text] of plan.reflections ?? []) {
    await createPlanReflection(context, {
      id: randomUUID(),
      planId,
      kind: 'reflection',
      date: getDate(dayOffset),
      text,
    });
  }
  if (evaluation) {
    await createPlanReflection(context, {
      id: randomUUID(),
      planId,
      kind: 'evaluation',
      date: endDate,
      text: evaluation,
    });
  }
}

export async function seedPlans(dependencies: Dependencies): Promise<void> {
  for (const plan of DEMO_PLANS) await seedPlan(dependencies, plan);
}

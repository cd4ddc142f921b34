import { randomUUID } from 'node:crypto';

import { createRichText } from '@kvist/contract/richText';

import { getBody } from '../actors';
import { buildPeriod, getDateInDays } from '../dates';

/** By default the plan is published, current and belongs to the preschool group. */
export function buildPlan(fixture, fields = {}) {
  return {
    id: randomUUID(),
    groupId: fixture.groupIds.group,
    title: 'Vinterns spår',
    ...buildPeriod(-7, 7),
    body: createRichText('Vi letar spår i snön.'),
    status: 'published',
    ...fields,
  };
}

export function insertPlan(fixture, fields = {}) {
  return getBody(fixture.teacher.post('/plans', buildPlan(fixture, fields)));
}

export function insertSchoolPlan(fixture, fields = {}) {
  const plan = buildPlan(fixture, { groupId: fixture.groupIds.class, title: 'Vatten', ...fields });
  return getBody(fixture.schoolTeacher.post('/plans', plan));
}

export function buildActivity(plan, fields = {}) {
  return {
    id: randomUUID(),
    planId: plan.id,
    title: 'Spårjakt',
    date: getDateInDays(0),
    ...fields,
  };
}

export function insertActivity({ teacher }, plan, fields = {}) {
  return getBody(teacher.post('/plan-activities', buildActivity(plan, fields)));
}

export function buildReflection(plan, fields = {}) {
  return {
    id: randomUUID(),
    planId: plan.id,
    date: getDateInDays(0),
    text: 'Små grupper fungerade bäst.',
    ...fields,
  };
}

export function insertReflection({ teacher }, plan, fields = {}) {
  return getBody(teacher.post('/plan-reflections', buildReflection(plan, fields)));
}

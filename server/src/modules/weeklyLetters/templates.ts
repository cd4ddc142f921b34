import type { BlogPost } from '@kvist/contract/blog';
import { MAX_PAGE_SIZE } from '@kvist/contract/limits';
import type { Media } from '@kvist/contract/media';
import {
  createHeading,
  createRichText,
  extractPlainText,
  type RichTextBlock,
  type RichTextListItem,
} from '@kvist/contract/richText';
import { addDaysToDate, toSchoolDate } from '@kvist/contract/time';
import type {
  WeeklyLetterTemplate,
  WeeklyLetterTemplateQuery,
} from '@kvist/contract/weeklyLetters';
import { getIsoWeek, getMondayOfDate, getMondayOfWeek } from '@kvist/contract/weeks';
import { format } from 'date-fns/format';
import { sv } from 'date-fns/locale/sv';
import { parseISO } from 'date-fns/parseISO';
import { compact, uniqBy, upperFirst } from 'es-toolkit';

import { selectWeeklyLetters } from './queries';
import { narrowContext } from '../../access/scope';
import { weeklyLetterAccess } from '../../access/weeklyLetters';
import type { RequestContext } from '../../context';
import { buildSql } from '../../db/query';
import { listBlogPosts } from '../blog/queries';
import { listPlanActivities } from '../plans/activityQueries';

const MAX_SUMMARY_PHOTO_COUNT = 10;

interface GroupWeek {
  groupId: string;
  weekStartDate: string;
}

interface SummarySection {
  blocks: RichTextBlock[];
  media: Media[];
}

/** A post's title, its first block of text, and its first photo that every family may see. */
function summarizePost({ title, body, media }: BlogPost): SummarySection {
  const firstBlock = body.content.find(block => extractPlainText(block).trim() !== '');
  return {
    blocks: compact([title !== '' && createHeading(title), firstBlock]),
    media: media.filter(item => item.kind === 'image' && !item.restriction).slice(0, 1),
  };
}

async function listPostSections(
  context: RequestContext,
  { groupId, weekStartDate }: GroupWeek
): Promise<SummarySection[]> {
  if (context.principal.schoolKind !== 'preschool') return [];
  const page = await listBlogPosts(context, {
    groupId,
    weekStartDate,
    status: 'published',
    limit: MAX_PAGE_SIZE,
  });
  return page.items.reverse().map(summarizePost);
}

/** The following week's activities. Those of a draft plan are left out: families read the letter. */
async function listActivitySections(
  context: RequestContext,
  { groupId, weekStartDate }: GroupWeek
): Promise<SummarySection[]> {
  const from = addDaysToDate(weekStartDate, 7);
  const to = addDaysToDate(from, 6);
  const page = await listPlanActivities(context, { groupId, from, to, limit: MAX_PAGE_SIZE });
  const activities = page.items.filter(activity => activity.planStatus === 'published');
  if (activities.length === 0) return [];
  const listItems = activities.map(({ date, title }): RichTextListItem => {
    const weekday = upperFirst(format(parseISO(date), 'EEEE', { locale: sv }));
    return { type: 'listItem', content: createRichText(`${weekday}: ${title}`).content };
  });
  const heading = createHeading(`Planerat vecka ${getIsoWeek(from).week}`);
  return [{ blocks: [heading, { type: 'bulletList', content: listItems }], media: [] }];
}

/** The parts of a week summary, in order. */
const SUMMARY_SOURCES = [listPostSections, listActivitySections];

async function findWeekSummary(
  context: RequestContext,
  groupWeek: GroupWeek
): Promise<WeeklyLetterTemplate | undefined> {
  const sections = (
    await Promise.all(SUMMARY_SOURCES.map(listSections => listSections(context, groupWeek)))
  ).flat();
  if (sections.length === 0) return undefined;
  const media = sections.flatMap(section => section.media);
  return {
    source: 'weekSummary',
    body: { type: 'doc', content: sections.flatMap(section => section.blocks) },
    reminders: [],
    media: uniqBy(media, item => item.id).slice(0, MAX_SUMMARY_PHOTO_COUNT),
  };
}

async function findPreviousLetter(
  context: RequestContext,
  { groupId, weekStartDate }: GroupWeek
): Promise<WeeklyLetterTemplate | undefined> {
  const filter = buildSql(
    context.db,
    ":readFilter and status = 'published' and week_start_date < :weekStartDate",
    {
      weekStartDate,
      readFilter: weeklyLetterAccess.buildReadFilter(narrowContext(context, { groupId })),
    }
  );
  const [letter] = await selectWeeklyLetters(context, filter, 1);
  if (!letter) return undefined;
  return { source: 'previousLetter', body: letter.body, reminders: letter.reminders, media: [] };
}

export async function listWeeklyLetterTemplates(
  context: RequestContext,
  { groupId, ...isoWeek }: WeeklyLetterTemplateQuery
): Promise<WeeklyLetterTemplate[]> {
  const letterMonday = getMondayOfWeek(isoWeek);
  const currentMonday = getMondayOfDate(toSchoolDate(context.clock.getCurrentTime()));
  // A letter for a future week summarizes the week in which it is written.
  const summaryMonday = letterMonday > currentMonday ? currentMonday : letterMonday;
  return compact(
    await Promise.all([
      findPreviousLetter(context, { groupId, weekStartDate: letterMonday }),
      findWeekSummary(context, { groupId, weekStartDate: summaryMonday }),
    ])
  );
}

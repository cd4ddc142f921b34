import type { LinkedGoal } from '@kvist/contract/goals';
import { html, type Html } from '@kvist/contract/html';
import type { Matrix } from '@kvist/contract/matrices';
import type { Media } from '@kvist/contract/media';
import type { PlanReflection } from '@kvist/contract/planReflections';
import type { ReportedPlan, TermReport } from '@kvist/contract/planReports';
import type { Period, Plan } from '@kvist/contract/plans';
import { createRichText } from '@kvist/contract/richText';
import { renderRichTextHtml } from '@kvist/contract/richTextHtml';
import { compact } from 'es-toolkit/array';
import { useTranslation } from 'react-i18next';

import { usePlanTemplate } from './usePlanTemplate';
import { useFormatters } from '../../hooks/format';
import { useGoalText } from '../../hooks/goals';
import { useScope } from '../../hooks/scope';
import { isImage } from '../../utils/attachments';
import { omitUnansweredQuestions } from '../../utils/plans';
import type { PrintDocument } from '../../utils/print/printDocument';
import { renderTextListHtml } from '../../utils/print/textListHtml';

interface PlanDocuments {
  createPlanDocument(plan: Plan, matrix: Matrix | undefined): PrintDocument;
  createTermReportDocument(report: TermReport, selection: ReportSelection): PrintDocument;
}

interface ReportSelection {
  groupName: string;
  period: Period;
  photoIds: string[];
}

function renderTable(headings: string[], rows: (string | number)[][]): Html {
  if (rows.length === 0) return html``;
  return html`<table>
    <thead>
      <tr>
        ${headings.map(heading => html`<th>${heading}</th>`)}
      </tr>
    </thead>
    ${rows.map(
      cells =>
        html`<tr>
          ${cells.map(cell => html`<td>${cell}</td>`)}
        </tr>`
    )}
  </table>`;
}

/** Builds the two PDFs in the user's language. */
export function usePlanDocuments(): PlanDocuments {
  const { t } = useTranslation();
  const { school } = useScope();
  const { formatPattern } = useFormatters();
  const { getAreaName, getGoalLabel } = useGoalText();
  const { questions } = usePlanTemplate();

  const formatDate = (date: string): string => formatPattern(date, 'd MMMM yyyy');
  const formatPeriod = ({ startDate, endDate }: Period): string =>
    `${formatDate(startDate)} – ${formatDate(endDate)}`;
  const formatGoal = (goal: LinkedGoal): string => `${getAreaName(goal)}: ${getGoalLabel(goal)}`;
  const renderPlanBody = ({ body }: Plan): Html =>
    renderRichTextHtml(omitUnansweredQuestions(body, questions));

  function renderMatrix({ criteria }: Matrix): Html {
    return html`<h2>${t('matrices.sectionTitle')}</h2>
      ${criteria.map(
        ({ text, levels }) =>
          html`<h3>${text}</h3>
            <ol>
              ${levels.map(level => html`<li>${level}</li>`)}
            </ol>`
      )}`;
  }

  function createPlanDocument(plan: Plan, matrix: Matrix | undefined): PrintDocument {
    const fileNames = plan.media.filter(item => !isImage(item)).map(item => item.fileName);
    return {
      title: plan.title,
      media: plan.media,
      renderBody: renderPhotos => html`
        <h1>${plan.title}</h1>
        <p class="muted">${[school.name, plan.groupName, formatPeriod(plan)].join(' · ')}</p>
        <div>${renderPlanBody(plan)}</div>
        <div>${renderTextListHtml(t('goals.title'), plan.goals.map(formatGoal))}</div>
        <div>${matrix && renderMatrix(matrix)}</div>
        <div>${renderTextListHtml(t('plans.attachments'), fileNames)}</div>
        ${renderPhotos(plan.media)}
      `,
    };
  }

  function renderEvaluation({ text, date, authorName }: PlanReflection): Html {
    return html`<blockquote>
      ${renderRichTextHtml(createRichText(text))}
      <div class="muted">${compact([authorName, formatDate(date)]).join(' · ')}</div>
    </blockquote>`;
  }

  function renderReportedPlan(plan: ReportedPlan, photos: Html): Html {
    const entryCount = t('termReport.entryCount', { count: plan.documentationCount });
    const goalRows = plan.goals.map(goal => [formatGoal(goal), plan.countByGoalId[goal.id] ?? 0]);
    return html`<div class="section">
      <h2>${plan.title}</h2>
      <p class="muted">${formatPeriod(plan)} · ${entryCount}</p>
      <div>${renderPlanBody(plan)}</div>
      ${renderTable([t('goals.title'), t('termReport.entries')], goalRows)}
      <h3>${t('planReflections.title')}</h3>
      <div>${plan.evaluations.map(renderEvaluation)}</div>
      ${!plan.isEvaluated && html`<p class="muted">${t('termReport.notEvaluated')}</p>`} ${photos}
    </div>`;
  }

  function createTermReportDocument(
    report: TermReport,
    { groupName, period, photoIds }: ReportSelection
  ): PrintDocument {
    const title = `${t('termReport.title')}, ${groupName}`;
    const listChosenPhotos = ({ photos }: ReportedPlan): Media[] =>
      photos.filter(({ id }) => photoIds.includes(id));
    const areaHeadings = [t('termReport.area'), t('plans.views.plans'), t('termReport.entries')];
    const areaRows = report.areas.map(row => [
      getAreaName(row),
      row.planCount,
      row.documentationCount,
    ]);
    return {
      title,
      media: report.plans.flatMap(listChosenPhotos),
      renderBody: renderPhotos => html`
        <h1>${title}</h1>
        <p class="muted">${school.name} · ${formatPeriod(period)}</p>
        <h2>${t('termReport.coverage')}</h2>
        <p class="muted">${t('termReport.coverageHint')}</p>
        <div>${renderTable(areaHeadings, areaRows)}</div>
        ${report.plans.map(plan => renderReportedPlan(plan, renderPhotos(listChosenPhotos(plan))))}
      `,
    };
  }

  return { createPlanDocument, createTermReportDocument };
}

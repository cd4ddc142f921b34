import type { ScreenRoute } from '../../src/types/navigation';

// No record has this id, so nothing about it is cached, and the server answers 404.
const id = '00000000-0000-4000-8000-000000000000';
const selection = { selectedId: id };

export interface RoleRoutes {
  username: string;
  schoolName?: string;
  routes: ScreenRoute[];
}

/** The screens that read from the server, each under one role that uses it. */
export const ROLE_ROUTES: RoleRoutes[] = [
  {
    username: 'sara.lind',
    routes: [
      { name: 'Blog' },
      { name: 'Blog', params: selection },
      { name: 'BlogPostEditor', params: { recordId: id } },
      { name: 'UnassignedPhotos' },
      { name: 'PhotoPermissions' },
      { name: 'PhotoReview', params: { childId: id, childName: 'Elsa Berg' } },
      { name: 'LearningLog' },
      { name: 'LogEntry', params: selection },
      { name: 'LogEntryEditor', params: { recordId: id } },
      { name: 'LogApprovals' },
      {
        name: 'CoverageRecords',
        params: { groupId: id, area: 'Språk', areaName: 'Språk', month: '2026-11' },
      },
      { name: 'Portfolio', params: { ownerUserId: id, ownerName: 'Elsa Berg' } },
      { name: 'Planning' },
      { name: 'Planning', params: selection },
      { name: 'PlanEditor', params: { recordId: id } },
      { name: 'PlanActivityEditor', params: { recordId: id, planId: id, groupId: id } },
      { name: 'PlanReflectionEditor', params: { recordId: id, planId: id, kind: 'evaluation' } },
      { name: 'PlanDocumentation', params: { planId: id, planTitle: 'Spår i snön' } },
      { name: 'TermReport', params: { groupId: id, groupName: 'Ekorren' } },
      { name: 'Messages' },
      { name: 'Messages', params: selection },
      { name: 'Messages', params: { ...selection, isBroadcast: true } },
      { name: 'ThreadEditor', params: {} },
      { name: 'Attendance' },
      { name: 'Attendance', params: selection },
      { name: 'WeeklyLetters' },
      { name: 'WeeklyLetters', params: selection },
      { name: 'WeeklyLetterEditor', params: { recordId: id } },
      { name: 'DevelopmentTalks' },
      { name: 'DevelopmentTalks', params: selection },
      { name: 'TalkSummaryEditor', params: { recordId: id } },
      { name: 'TimeSlots' },
      { name: 'GroupMembers' },
      { name: 'Settings' },
      { name: 'NotificationSettings' },
      {
        name: 'DocumentViewer',
        params: { id, fileName: 'Schema.pdf', mime: 'application/pdf', bytes: 1000 },
      },
    ],
  },
  {
    username: 'johan.eriksson',
    routes: [
      { name: 'Assignments' },
      { name: 'Assignments', params: { assignmentId: id } },
      { name: 'AssignmentEditor', params: { recordId: id } },
      { name: 'SubmissionRedirect', params: selection },
      { name: 'Students' },
      { name: 'Matrices' },
      { name: 'Matrices', params: selection },
      { name: 'MatrixEditor', params: { recordId: id } },
      { name: 'AssessmentEditor', params: { groupId: id, studentId: id, matrixId: id } },
      { name: 'AssessmentCorrection', params: { recordId: id } },
      { name: 'ClassAssessmentEditor', params: { groupId: id, matrixId: id, criterionId: id } },
      { name: 'HomeworkEditor', params: { recordId: id } },
    ],
  },
  {
    username: 'hugo.berg',
    routes: [
      { name: 'Assignments' },
      { name: 'Assignments', params: selection },
      { name: 'SubmissionEditor', params: { recordId: id } },
      { name: 'LearningLog' },
      { name: 'Assessment', params: selection },
    ],
  },
  {
    username: 'maria.berg',
    schoolName: 'Björkskolan',
    routes: [
      { name: 'HomeworkAndLetters' },
      { name: 'HomeworkAndLetters', params: selection },
      { name: 'Progress' },
      { name: 'Progress', params: { selectedId: 'Biologi' } },
      { name: 'Attendance' },
      { name: 'DevelopmentTalks' },
    ],
  },
  { username: 'emre.demir', routes: [{ name: 'ChildProfile' }] },
  {
    username: 'lena.astrom',
    schoolName: 'Björkskolan',
    routes: [
      { name: 'AdminGroups', params: selection },
      { name: 'AdminPeople' },
      { name: 'AdminPeople', params: selection },
      { name: 'AuditLog' },
    ],
  },
];

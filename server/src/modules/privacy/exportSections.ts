import { getPublishedToPersonFilter } from '../../access/privacy';

/*
 * The queries of a person's export, by section name. Their bindings are `now`, the fields of
 * ExportScope and the filters in access/privacy.ts. Every name and column needs a label.
 */

function getListColumn(query: string): string {
  return `(select coalesce(json_agg(item), '[]') from (${query}) item)`;
}

function getAttachmentsColumn(table: string): string {
  return `${getListColumn(`
    select media.id, media.kind, file_name as "fileName", caption
    from attachments join media on media.id = media_id
    where record_id = ${table}.id and :photoFilter order by position`)} as attachments`;
}

function getCommentsColumn(table: string, childIdColumn: string): string {
  return `${getListColumn(`
    select author.display_name as author, comments.created_at as "createdAt", comments.body as text
    from comments left join users author on author.id = comments.author_id and :identityFilter
    where parent_id = ${table}.id and ${childIdColumn} = :personId
      and (comments.is_author_staff or author.id is not null)
    order by comments.created_at`)} as comments`;
}

function getChildColumn(childIdColumn: string): string {
  return `(select display_name from users
    where users.id = ${childIdColumn} and users.id = any(:familyIds)) as child`;
}

function getGroupMaterialQuery(table: string, groupIds: string, childFilter = 'false'): string {
  return `select id, title, published_at, body, ${getAttachmentsColumn(table)} from ${table}
    where school_id in (select school_id from memberships where user_id = :personId)
      and (${childFilter} or id in (
        select record_id from attachments join photo_tags using (media_id)
        where child_id = :personId))
      and ${getPublishedToPersonFilter(table, groupIds)}
    order by published_at`;
}

const ROSTER_SECTIONS = {
  person: `
    select id, display_name as name, roster_id, username, birth_date, created_at, last_signed_in_at
    from users where id = :personId`,
  memberships: `
    select schools.name as school, groups.name as group, role, starts_at, ends_at
    from memberships join schools on schools.id = school_id left join groups on groups.id = group_id
    where user_id = :personId order by starts_at`,
  guardianLinks: `
    select ${getChildColumn('child_user_id')}, starts_at, least(ends_at, blocked_at) as ends_at
    from guardian_links where :guardianLinkFilter order by starts_at`,
  photoPermissionAnswers: `
    select ${getChildColumn('child_id')}, level, answered_at as created_at
    from photo_permission_answers where :photoAnswerFilter order by answered_at`,
};

const DOCUMENTATION_SECTIONS = {
  logEntries: `
    select log_entries.id, title, occurred_on as date, ${getChildColumn('owner_user_id')},
      case when :identityFilter then author.display_name end as author,
      status, deleted_at, body, per_child_note, child_quote,
      array(select label from record_goals join goals on goals.id = goal_id
        where record_id = log_entries.id order by position) as goals,
      ${getAttachmentsColumn('log_entries')}, ${getCommentsColumn('log_entries', 'owner_user_id')}
    from log_entries left join users author on author.id = author_id
    where :logEntryFilter order by sort_at`,
  blogPosts: getGroupMaterialQuery(
    'blog_posts',
    'audience_group_ids',
    ':personId = any(child_ids)'
  ),
  weeklyLetters: getGroupMaterialQuery('weekly_letters', 'array[weekly_letters.group_id]'),
  plans: getGroupMaterialQuery('plans', 'array[plans.group_id]'),
  developmentTalks: `
    select id, created_at, status, scheduled_at as starts_at, location,
      jsonb_path_query_array(questions, '$[*].text') as questions,
      case when :talkSummaryFilter then summary end as summary,
      case when :talkSummaryFilter then goals end as goals
    from development_talks where student_id = :personId order by created_at`,
  developmentTalkAnswers: `
    select question ->> 'text' as title, ${getChildColumn('student_id')},
      author.display_name as author, answer.updated_at as created_at, answer.text
    from development_talk_answers answer
    join development_talks on development_talks.id = talk_id
    join jsonb_array_elements(questions) question on question ->> 'id' = question_id
    join users author on author.id = answer.author_id
    where :talkAnswerFilter order by answer.updated_at`,
  timeSlotBookings: `
    select ${getChildColumn('student_id')}, time_slots.starts_at, time_slots.location, cancelled_at
    from time_slot_bookings join development_talks on development_talks.id = talk_id
    left join time_slots on time_slots.id = time_slot_id
    where :bookingFilter order by time_slot_bookings.created_at`,
};

const SCHOOL_WORK_SECTIONS = {
  submissions: `
    select submissions.id, title, subject, state as status,
      ${getListColumn(`
        select submitted_at as "submittedAt", late, text,
          ${getAttachmentsColumn('submission_versions')}
        from submission_versions where submission_id = submissions.id and :versionFilter
        order by submitted_at`)} as submission_versions,
      ${getListColumn(`
        select type as status, created_at as "createdAt", comment as text from submission_events
        where submission_id = submissions.id order by created_at`)} as submission_events,
      ${getCommentsColumn('submissions', 'student_id')}
    from submissions join assignments on assignments.id = assignment_id
    where student_id = :personId order by submissions.created_at`,
  assignmentOverrides: `
    select title, assignment_overrides.due_at, is_excused
    from assignment_overrides join assignments on assignments.id = assignment_id
    where student_id = :personId and published_at is not null order by assignments.due_at`,
  assessments: `
    select id, title, subject, created_at, is_formative, comment as text,
      ${getListColumn(`
        select criterion ->> 'text' as title,
          criterion -> 'levels' ->> (marks ->> (criterion ->> 'id'))::int as text
        from jsonb_array_elements(criteria) criterion`)} as marks
    from assessments where student_id = :personId order by created_at`,
};

const COMMUNICATION_SECTIONS = {
  threads: `
    select id, subject as title, ${getChildColumn('child_id')},
      ${getListColumn(`
        select case when :identityFilter then author.display_name end as author,
          sent_at as "createdAt", withdrawn_at as "deletedAt", body as text,
          ${getAttachmentsColumn('messages')}
        from messages left join users author on author.id = sender_id
        where thread_id = threads.id and :messageFilter order by sent_at`)} as messages
    from threads where :threadFilter order by last_message_at`,
  attendanceNotices: `
    select id, kind, ${getChildColumn('child_id')}, start_date, end_date, pickup_name, pickup_time,
      cancelled_at
    from attendance_notices where :noticeFilter order by start_date`,
  comments: `
    select id, created_at, body as text from comments where :ownCommentFilter order by created_at`,
  uploads: `
    select created_at,
      json_build_array(json_build_object('id', id, 'kind', kind, 'fileName', file_name))
        as attachments
    from media where :ownUploadFilter and :photoFilter order by created_at`,
};

const ACCOUNT_SECTIONS = {
  createdRecords: `
    select type, count(*) from records
    where creator_id = :personId and creator_id = :readerId group by type order by type`,
  readReceipts: `
    select type, read_at from read_receipts join records on records.id = record_id
    where :ownAccountFilter order by read_at`,
  sessions: `
    select device_name as name, created_at, last_used_at,
      array(select platform from devices where session_id = sessions.id) as devices
    from sessions where :ownAccountFilter order by created_at`,
  notificationSettings: `
    select disabled_categories, quiet_start, quiet_end from notification_settings
    where :ownAccountFilter`,
  driveConnections: `
    select provider as name, connected_at as created_at from drive_connections
    where :ownAccountFilter order by provider`,
  auditEvents: `
    select created_at, action, actor_role as role from audit_events
    where :auditEventFilter order by created_at`,
};

export const EXPORT_SECTIONS = {
  ...ROSTER_SECTIONS,
  ...DOCUMENTATION_SECTIONS,
  ...SCHOOL_WORK_SECTIONS,
  ...COMMUNICATION_SECTIONS,
  ...ACCOUNT_SECTIONS,
};

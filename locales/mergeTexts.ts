import type { AuditAction, NoticeType, RefusalCode } from '@/domain/core/codes';

interface CodeTexts {
  refusals: Record<RefusalCode, string>;
  noticeTypes: Record<NoticeType, { title: string; body: string }>;
  auditActions: Record<AuditAction, string>;
}

type SubjectTexts = Record<string, Record<string, unknown>>;

function collectSection<Section extends keyof CodeTexts>(
  subjects: SubjectTexts,
  section: Section
): CodeTexts[Section] {
  return Object.assign({}, ...Object.values(subjects).map((texts) => texts[section]));
}

/** Adds top-level sections for codes, so that a code's text is found without knowing its subject. */
export function mergeTexts<Subjects extends SubjectTexts>(
  subjects: Subjects
): Subjects & CodeTexts {
  return {
    ...subjects,
    refusals: collectSection(subjects, 'refusals'),
    noticeTypes: collectSection(subjects, 'noticeTypes'),
    auditActions: collectSection(subjects, 'auditActions'),
  };
}

import { z } from 'zod';

import { idSchema, instantSchema } from '../common/schemas';

export const versionStatusSchema = z.enum([
  'draft',
  'in_review',
  'changes_requested',
  'approved',
  'scheduled',
  'publishing',
  'published',
  'failed',
]);
export type VersionStatus = z.infer<typeof versionStatusSchema>;

/** The part of a version that an approval covers. */
export const contentSchema = z.object({
  text: z.string(),
  title: z.string(),
  assetIds: z.array(idSchema),
  altTexts: z.record(idSchema, z.string()),
});
export type Content = z.infer<typeof contentSchema>;

/** A number that the network does not report is null, never 0. */
export const metricsSchema = z.object({
  reach: z.number().nullable(),
  reactions: z.number().nullable(),
  clicks: z.number().nullable(),
});
export type Metrics = z.infer<typeof metricsSchema>;

export const versionSchema = contentSchema.extend({
  id: idSchema,
  workspaceId: idSchema,
  campaignId: idSchema,
  connectionId: idSchema,
  status: versionStatusSchema,
  /** Counts content saves, from 1. */
  revision: z.number(),
  /** A user id on a version is null once that account is deleted. */
  authorId: idSchema.nullable(),
  lastEditorId: idSchema.nullable(),
  submitterId: idSchema.nullable(),
  submittedAt: instantSchema.nullable(),
  /** The planned time until the version is scheduled. */
  scheduledAt: instantSchema.nullable(),
  publishedAt: instantSchema.nullable(),
  publishedUrl: z.string().nullable(),
  metrics: metricsSchema.nullable(),
  metricsReadAt: instantSchema.nullable(),
  createdAt: instantSchema,
  /** The time of the last content save. It decides between edits that conflict. */
  updatedAt: instantSchema,
});
export type Version = z.infer<typeof versionSchema>;

export const EXCERPT_LENGTH = 200;

/** A version as list rows show it. */
export const versionSummarySchema = versionSchema
  .pick({
    id: true,
    campaignId: true,
    connectionId: true,
    status: true,
    revision: true,
    authorId: true,
    lastEditorId: true,
    submitterId: true,
    submittedAt: true,
    scheduledAt: true,
    publishedAt: true,
    publishedUrl: true,
    metrics: true,
    updatedAt: true,
  })
  .extend({
    campaignName: z.string(),
    brandId: idSchema.nullable(),
    authorName: z.string().nullable(),
    /** The first `EXCERPT_LENGTH` code points of the text. */
    excerpt: z.string(),
    coverAssetId: idSchema.nullable(),
    commentCount: z.number(),
  });
export type VersionSummary = z.infer<typeof versionSummarySchema>;

export const decisionSchema = z.enum(['approved', 'changes_requested']);
export type Decision = z.infer<typeof decisionSchema>;

export const approvalSchema = z.object({
  id: idSchema,
  versionId: idSchema,
  /** Null for a guest and for a deleted account. */
  approverId: idSchema.nullable(),
  approverName: z.string().nullable(),
  decision: decisionSchema,
  revision: z.number(),
  note: z.string(),
  at: instantSchema,
});
export type Approval = z.infer<typeof approvalSchema>;

export const snapshotSchema = contentSchema.extend({
  id: idSchema,
  versionId: idSchema,
  /** `conflict` holds content that lost to a concurrent edit, and `restore` what a restore replaced. */
  reason: z.enum(['submission', 'decision', 'conflict', 'restore']),
  /** The revision that had this content; null for a losing edit, which never became one. */
  revision: z.number().nullable(),
  authorId: idSchema.nullable(),
  authorName: z.string().nullable(),
  createdAt: instantSchema,
});
export type Snapshot = z.infer<typeof snapshotSchema>;

/** Decisions and snapshots, each newest first. */
export const versionHistorySchema = z.object({
  approvals: z.array(approvalSchema),
  snapshots: z.array(snapshotSchema),
});
export type VersionHistory = z.infer<typeof versionHistorySchema>;

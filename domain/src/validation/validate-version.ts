import { getMediaKind } from '../assets/media-types';
import type { Asset } from '../assets/schemas';
import { DomainError } from '../common/errors';
import type { Instant } from '../common/instants';
import type { Connection } from '../connections/schemas';
import type { Content } from '../versions/schemas';
import { type DestinationRules, getDestinationRules, type RuleSource } from './destination-rules';
import { createFinding, type Finding } from './findings';
import { validateMedia } from './validate-media';
import { validateText } from './validate-text';

export interface ValidationInput {
  content: Content;
  connection: RuleSource & Pick<Connection, 'status'>;
  /** Those of `content.assetIds` that exist, in any order. */
  assets: Asset[];
  /** The instant against which the expiry of uploads is checked. */
  publishAt: Instant;
}

/** Returns the rules for a post with these attachments, since they can change the text limit. */
export function getPostRules(connection: RuleSource, assets: Asset[]): DestinationRules {
  const hasOnlyImages =
    assets.length > 0 && assets.every((asset) => getMediaKind(asset) === 'image');
  return getDestinationRules(connection, { hasOnlyImages });
}

/** Checks content against its destination. Errors come before warnings. */
export function validateVersion(input: ValidationInput): Finding[] {
  const { content, connection, publishAt } = input;
  const assets = content.assetIds.flatMap(
    (id) => input.assets.find((asset) => asset.id === id) ?? [],
  );
  const rules = getPostRules(connection, assets);
  const findings = [
    ...validateText(content, rules),
    ...validateMedia(content, assets, rules.media, publishAt),
    ...(connection.status === 'active' ? [] : [createFinding('connection_inactive')]),
  ];
  return [
    ...findings.filter((finding) => finding.severity === 'error'),
    ...findings.filter((finding) => finding.severity === 'warning'),
  ];
}

/** Throws `version_invalid` with the first error's code and limit in its details. */
export function requireValidVersion(input: ValidationInput): void {
  const error = validateVersion(input).find((finding) => finding.severity === 'error');
  if (!error) return;
  const { code, limit, assetIds } = error;
  throw new DomainError(
    'version_invalid',
    `content breaks a rule of its destination (finding=${code}, limit=${limit}, assetIds=[${assetIds.join()}])`,
    { finding: code, ...(limit !== null && { limit }) },
  );
}

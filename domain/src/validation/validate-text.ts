import { countText } from '../text/count-text';
import { findEntities, type TextEntity } from '../text/find-entities';
import type { Content } from '../versions/schemas';
import type { DestinationRules } from './destination-rules';
import { createFinding, type Finding } from './findings';

function validateLength(text: string, rules: DestinationRules): Finding[] {
  const { charLimit, minTextLength = 0, maxTextBytes } = rules;
  if (text.trim() === '') return [createFinding('text_empty')];
  const length = countText(text, rules.counting);
  if (length > charLimit) return [createFinding('text_too_long', { limit: charLimit })];
  if (length < minTextLength) return [createFinding('text_too_short', { limit: minTextLength })];
  if (maxTextBytes !== undefined && countText(text, { unit: 'utf8' }) > maxTextBytes) {
    return [createFinding('text_too_many_bytes', { limit: maxTextBytes })];
  }
  return [];
}

function validateTitle(title: string, rules: DestinationRules): Finding[] {
  if (!rules.title) return [];
  const { minLength, maxLength, counting } = rules.title;
  if (countText(title.trim(), counting) < minLength) {
    return [createFinding('title_too_short', { limit: minLength })];
  }
  if (countText(title, counting) > maxLength) {
    return [createFinding('title_too_long', { limit: maxLength })];
  }
  return [];
}

function validateEntities(text: string, rules: DestinationRules): Finding[] {
  const { maxMentionCount = Infinity, maxLinkCount = Infinity, maxHashtagCount = Infinity } = rules;
  const hasLimit = [maxMentionCount, maxLinkCount, maxHashtagCount].some(Number.isFinite);
  if (!hasLimit && !rules.hasInertLinks) return [];

  const entities = findEntities(text);
  const countDistinct = (type: TextEntity['type']) =>
    new Set(
      entities
        .filter((entity) => entity.type === type)
        .map(({ start, end }) => text.slice(start, end)),
    ).size;

  const findings: Finding[] = [];
  if (countDistinct('mention') > maxMentionCount) {
    findings.push(createFinding('too_many_mentions', { limit: maxMentionCount }));
  }
  if (countDistinct('url') > maxLinkCount) {
    findings.push(createFinding('too_many_links', { limit: maxLinkCount }));
  }
  if (countDistinct('hashtag') > maxHashtagCount) {
    findings.push(createFinding('too_many_hashtags', { limit: maxHashtagCount }));
  }
  if (rules.hasInertLinks && countDistinct('url') > 0) findings.push(createFinding('links_inert'));
  return findings;
}

export function validateText({ text, title }: Content, rules: DestinationRules): Finding[] {
  const hasForbiddenBrackets = rules.forbidsAngleBrackets && /[<>]/.test(title + text);
  return [
    ...validateLength(text, rules),
    ...validateTitle(title, rules),
    ...(hasForbiddenBrackets ? [createFinding('angle_brackets')] : []),
    ...validateEntities(text, rules),
  ];
}

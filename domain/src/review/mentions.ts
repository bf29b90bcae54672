export interface Mentionable {
  userId: string;
  displayName: string;
}

export interface CommentSegment {
  text: string;
  /** The members with this name; empty for plain text. */
  userIds: string[];
}

const MAX_QUERY_LENGTH = 30;
/** Latin only: in a script without spaces, a mention can touch the words around it. */
const WORD_CHARACTER = /[\w\xC0-\u024F]/;

/** Splits `body` at each `@Name` of a member. The longest name that matches wins. */
export function splitByMentions(body: string, members: Mentionable[]): CommentSegment[] {
  const mentions = members
    .map((member) => `@${member.displayName}`)
    .sort((left, right) => right.length - left.length);
  const segments: CommentSegment[] = [];
  let offset = 0;
  for (const { index } of body.matchAll(/@/g)) {
    if (index < offset || WORD_CHARACTER.test(body.charAt(index - 1))) continue;
    const text = mentions.find(
      (mention) =>
        body.startsWith(mention, index) &&
        !WORD_CHARACTER.test(body.charAt(index + mention.length)),
    );
    if (!text) continue;
    const userIds = members
      .filter((member) => `@${member.displayName}` === text)
      .map((member) => member.userId);
    segments.push({ text: body.slice(offset, index), userIds: [] }, { text, userIds });
    offset = index + text.length;
  }
  segments.push({ text: body.slice(offset), userIds: [] });
  return segments.filter((segment) => segment.text !== '');
}

export function findMentionedUserIds(body: string, members: Mentionable[]): string[] {
  return [...new Set(splitByMentions(body, members).flatMap((segment) => segment.userIds))];
}

/** Returns the members who match the `@name` being typed at the end of `textBeforeCaret`. */
export function suggestMentions<Member extends Mentionable>(
  textBeforeCaret: string,
  members: Member[],
): Member[] {
  const start = textBeforeCaret.lastIndexOf('@');
  const query = textBeforeCaret.slice(start + 1).toLowerCase();
  const isInsideWord = WORD_CHARACTER.test(textBeforeCaret.charAt(start - 1));
  if (start === -1 || isInsideWord || query.length > MAX_QUERY_LENGTH) return [];
  return members.filter(({ displayName }) => ` ${displayName.toLowerCase()}`.includes(` ${query}`));
}

/** Replaces the `@name` being typed before `caret` with the member's full name. */
export function completeMention(body: string, caret: number, member: Mentionable): string {
  const start = body.slice(0, caret).lastIndexOf('@');
  return `${body.slice(0, start)}@${member.displayName} ${body.slice(caret).replace(/^ /, '')}`;
}

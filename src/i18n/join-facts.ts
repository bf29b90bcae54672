import { i18n } from '@lingui/core';
import { isRightToLeftLocale, type Locale } from '@yonkoma/domain/common/locales';

const SEPARATOR = ' · ';
const RIGHT_TO_LEFT_MARK = '\u200F';
const FIRST_STRONG_ISOLATE = '\u2068';
const POP_DIRECTIONAL_ISOLATE = '\u2069';

/**
 * Joins the facts that are present into one line. In a right-to-left language each is isolated, or a
 * Latin name would set the line's direction and pull the next fact's number to its own side.
 */
export function joinFacts(facts: (string | false | 0 | null | undefined)[]): string {
  const presentFacts = facts.filter(Boolean);
  if (presentFacts.length < 2 || !isRightToLeftLocale(i18n.locale as Locale))
    return presentFacts.join(SEPARATOR);
  const isolatedFacts = presentFacts.map(
    (fact) => `${FIRST_STRONG_ISOLATE}${fact}${POP_DIRECTIONAL_ISOLATE}`,
  );
  return RIGHT_TO_LEFT_MARK + isolatedFacts.join(SEPARATOR);
}

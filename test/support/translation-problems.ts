import { type CompiledMessage, compileMessageOrThrow } from '@lingui/message-utils/compileMessage';

interface Plural {
  name: string;
  /** Keyed by CLDR category, or by the number of an exact match such as `=0`. */
  forms: Record<string, CompiledMessage>;
}

const SAMPLE_INTEGERS = Array.from({ length: 200 }, (_, index) => index);

function listPlurals(tokens: CompiledMessage): Plural[] {
  return tokens.flatMap((token) => {
    if (typeof token === 'string' || token[1] !== 'plural') return [];
    const { offset: _offset, ...forms } = token[2] as Plural['forms'];
    return [{ name: token[0], forms }, ...Object.values(forms).flatMap(listPlurals)];
  });
}

function listPlaceholders(tokens: CompiledMessage): string[] {
  const formTokens = listPlurals(tokens).flatMap(({ forms }) => Object.values(forms).flat());
  const names = [...tokens, ...formTokens].flatMap((token) =>
    typeof token === 'string' ? [] : [token[0]],
  );
  return [...new Set(names)].sort();
}

function findPluralProblems({ name, forms }: Plural, locale: string): string[] {
  const rules = new Intl.PluralRules(locale);
  return rules.resolvedOptions().pluralCategories.flatMap((category) => {
    const form = forms[category];
    if (!form) return [`plural form is missing (name=${name}, category=${category})`];
    // Russian `one` also covers 21, so only a form for a single number may spell that number out.
    const integerCount = SAMPLE_INTEGERS.filter(
      (integer) => integer > 0 && rules.select(integer) === category,
    ).length;
    const hasNumber = form.some((token) => token === '#');
    return integerCount > 1 && !hasNumber
      ? [`plural form lacks # (name=${name}, category=${category})`]
      : [];
  });
}

/** Describes each way in which `translation` cannot stand for the ICU message `source`. */
export function findTranslationProblems(
  source: string,
  translation: string,
  locale: string,
): string[] {
  if (translation.trim() === '') return ['translation is missing'];
  let tokens: CompiledMessage;
  try {
    tokens = compileMessageOrThrow(translation);
  } catch (error) {
    return [`translation is not valid ICU (${(error as Error).message})`];
  }
  const sourceTokens = compileMessageOrThrow(source);
  const expected = listPlaceholders(sourceTokens).join();
  const actual = listPlaceholders(tokens).join();
  if (actual !== expected) return [`placeholders differ (expected=${expected}, actual=${actual})`];

  const plurals = listPlurals(tokens);
  const droppedPlurals = listPlurals(sourceTokens).filter(({ name }) =>
    plurals.every((plural) => plural.name !== name),
  );
  return [
    ...droppedPlurals.map(({ name }) => `placeholder must be a plural (name=${name})`),
    ...plurals.flatMap((plural) => findPluralProblems(plural, locale)),
  ];
}

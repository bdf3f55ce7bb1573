export const FAST_SUFFIX = ':fast';
export const LONG_SUFFIX = ':long';

export type ParsedModelId = {
  /** Lowercase, with no provider prefix, release date or suffix: `claude-haiku-4-5`. */
  baseId: string;
  isFast: boolean;
  isLong: boolean;
};

const PROVIDER_PREFIX = /^(?:.*\/)?(?:(?:[a-z]+\.)?anthropic\.)?/;
const CONTEXT_SIZE_SUFFIX = /\[\w+\]$/;
const CLOUD_VERSION_SUFFIX = /-v\d+:\d+$/;
const DATE_SUFFIX = /[-@]\d{4}-?\d{2}-?\d{2}$/;

/** Parses an id such as `claude-haiku-4-5-20251001` or `claude-opus-5-6:fast`. */
export function parseModelId(model: string): ParsedModelId {
  const lowercaseId = model.trim().toLowerCase();
  return {
    baseId: lowercaseId
      .replace(FAST_SUFFIX, '')
      .replace(LONG_SUFFIX, '')
      .replace(PROVIDER_PREFIX, '')
      .replace(CONTEXT_SIZE_SUFFIX, '')
      .replace(CLOUD_VERSION_SUFFIX, '')
      .replace(DATE_SUFFIX, ''),
    isFast: lowercaseId.includes(FAST_SUFFIX),
    isLong: lowercaseId.includes(LONG_SUFFIX),
  };
}

/** Returns "Opus 5.6" for `claude-opus-5-6` and "GPT-6.2 Sol" for `gpt-6.2-sol`. Any other name keeps its spelling. */
export function getModelName(model: string): string {
  const { baseId } = parseModelId(model);
  const claudeMatch = /^claude-([a-z]+)-(\d+(?:-\d+)?)$/.exec(baseId);
  if (claudeMatch !== null) {
    const [, family, version] = claudeMatch;
    return `${capitalizeWord(family)} ${version.replace('-', '.')}`;
  }
  if (/^gpt-\d/.test(baseId)) {
    const [, version, ...words] = baseId.split('-');
    return [`GPT-${version}`, ...words.map(capitalizeWord)].join(' ');
  }
  return baseId === model.toLowerCase() ? model : baseId;
}

function capitalizeWord(word: string): string {
  return word.charAt(0).toUpperCase() + word.slice(1);
}

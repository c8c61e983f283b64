import type { ContentBundle } from '../library/bundleSchema';

export type DhikrPhrase = ContentBundle['dhikr']['phrases'][number];

interface DhikrStep {
  phrase: DhikrPhrase;
  repetitions: number;
}

/** What one counter counts. `id` is stored and exported: never rename one. */
export type DhikrSet =
  | { kind: 'fixed'; id: string; steps: DhikrStep[] }
  | { kind: 'open'; id: string; phrase?: DhikrPhrase };

export const AFTER_PRAYER_SET_ID = 'afterPrayer';
export const FREE_SET: DhikrSet = { kind: 'open', id: 'free' };

function findPhrase(
  bundle: ContentBundle,
  phraseId: string,
): DhikrPhrase | undefined {
  return bundle.dhikr.phrases.find(phrase => phrase.id === phraseId);
}

export function getAfterPrayerSet(bundle: ContentBundle): DhikrSet {
  const steps = bundle.dhikr.afterPrayer
    .map(phraseId => findPhrase(bundle, phraseId))
    .filter(phrase => phrase !== undefined)
    .map(phrase => ({ phrase, repetitions: phrase.count ?? 1 }));
  return { kind: 'fixed', id: AFTER_PRAYER_SET_ID, steps };
}

/** The set has a target only if the phrase's source gives a number. */
export function findPhraseSet(
  bundle: ContentBundle,
  phraseId: string,
): DhikrSet | undefined {
  const phrase = findPhrase(bundle, phraseId);
  if (!phrase) {
    return undefined;
  }
  const id = `phrase:${phraseId}`;
  return phrase.count === undefined
    ? { kind: 'open', id, phrase }
    : { kind: 'fixed', id, steps: [{ phrase, repetitions: phrase.count }] };
}

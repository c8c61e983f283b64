import { ENTRY_TYPES, type JournalEntry } from '../../src/journal/tables';
import { addDays, type IsoDate } from '../../src/time/isoDate';
import { HOUR_MS } from '../../src/time/units';

/** Fits 10,000 entries into about ten years. */
const NEXT_DAY_PROBABILITY = 0.365;

const SAMPLES = {
  thought: {
    titles: ['After Fajr', 'A long week', 'Akşam yürüyüşü', 'Im Zug'],
    moodIds: ['anxiety', 'patience', 'weariness', 'sadness'],
    sentences: [
      'The house was quiet after Fajr, and I did not reach for my phone.',
      'I worried all day about a meeting that took ten minutes.',
      'I should call my brother before another week goes by.',
      'Sabretmek beklemek değil, beklerken güzel davranmakmış.',
      'Akşam ezanı okunurken sahilde yürüdüm, içim ferahladı.',
      'Heute war ich müde und trotzdem freundlicher als gestern.',
    ],
  },
  prayer: {
    titles: ['For my mother', 'Before the exam', 'Cuma duası', 'Für Emre'],
    moodIds: ['hope', 'fear', 'regret', 'grief'],
    sentences: [
      'Allah, give my mother health and an easy night.',
      'Make what is good for me easy, and make me content with it.',
      'Forgive the words I said in anger.',
      'Rabbim, kalbime huzur, evimize bereket ver.',
      'İmanımı güçlendir, yoluma ışık tut.',
      'Schenke mir Geduld mit den Kindern und mit mir selbst.',
    ],
  },
  gratitude: {
    titles: ['Small things', 'Good news', 'Çok şükür', 'Ein schöner Tag'],
    moodIds: ['gratitude', 'peace'],
    sentences: [
      'Warm bread, tea, and everyone home for dinner.',
      'The test results came back clear. Alhamdulillah.',
      'A neighbour brought soup without being asked.',
      'Bugün babamın sesini duydum, çok şükür.',
      'Yağmurdan sonra toprak kokusu bütün yorgunluğumu aldı.',
      'Danke für den Spaziergang und das Gespräch mit Ayşe.',
    ],
  },
};

/** A Park–Miller generator of numbers in (0, 1). `seed` is a positive integer. */
function createRandom(seed: number): () => number {
  const modulus = 2 ** 31 - 1;
  let state = seed;
  return () => {
    state = (state * 48271) % modulus;
    return state / modulus;
  };
}

/** One entry, with `fields` in place of the defaults. */
export function createSampleEntry(
  fields: Partial<JournalEntry> = {},
): JournalEntry {
  const { date = '2027-01-14', createdAt = `${date}T09:00:00.000Z` } = fields;
  return {
    id: 'sample',
    type: 'thought',
    title: null,
    body: SAMPLES.thought.sentences[0],
    moodId: null,
    textId: null,
    programDayRef: null,
    date,
    createdAt,
    updatedAt: createdAt,
    ...fields,
  };
}

/** `count` entries in three languages, newest first. Most are short; one in twenty is long. */
export function createSampleEntries(
  count: number,
  {
    seed = 1,
    lastDate = '2027-01-14',
  }: { seed?: number; lastDate?: IsoDate } = {},
): JournalEntry[] {
  const getRandom = createRandom(seed);
  let date = lastDate;

  function pickItem<Item>(items: readonly Item[]): Item {
    return items[Math.floor(getRandom() * items.length)];
  }

  return Array.from({ length: count }, (_, index) => {
    if (index > 0 && getRandom() < NEXT_DAY_PROBABILITY) {
      date = addDays(date, -1);
    }
    const type = pickItem(ENTRY_TYPES);
    const { titles, moodIds, sentences } = SAMPLES[type];
    const maxSentenceCount = getRandom() < 0.05 ? 70 : 8;
    const sentenceCount = Math.ceil(getRandom() * maxSentenceCount);
    return createSampleEntry({
      id: `sample-${seed}-${index}`,
      type,
      title: getRandom() < 0.5 ? pickItem(titles) : null,
      body: Array.from({ length: sentenceCount }, () =>
        pickItem(sentences),
      ).join(' '),
      moodId: getRandom() < 0.5 ? pickItem(moodIds) : null,
      date,
      createdAt: new Date(
        Date.parse(date) + 18 * HOUR_MS - index,
      ).toISOString(),
    });
  });
}

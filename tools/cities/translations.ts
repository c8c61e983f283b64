import { mapLanguages } from '../../src/places/cityName';
import {
  findMostImportantPlace,
  type LocalizedNames,
  type Place,
} from './geoNames';
import { readTable } from './readTable';

export interface Translation {
  names: LocalizedNames;
  /** Further names that rank like the displayed ones. */
  aliases: string[];
}

interface TranslationRow extends Translation {
  country: string;
  sourceName: string;
}

const COUNTRY_ALIASES: Partial<Record<string, string[]>> = {
  AE: ['UAE', 'BAE', 'VAE'],
  CY: ['KKTC', 'Kuzey Kıbrıs'],
  CZ: ['Czech Republic'],
  GB: ['UK', 'Great Britain', 'Großbritannien', 'İngiltere'],
  NL: ['Holland', 'The Netherlands'],
  PS: ['Palestine', 'Filistin', 'Palästina'],
  SA: ['KSA', 'Arabistan'],
  TR: ['Turkey', 'Türkiye'],
  US: ['USA', 'ABD', 'America'],
};

/** English words for a kind of region, which would remain untranslated. */
const REGION_TYPE_WORDS =
  /^(State|Province|Region|Department|Republic|City|Canton|Municipality) of | (Autonomous )?(Province|Region|Governorate|District|County|Department|Municipality|Prefecture|Division|Parish|Oblast|Republic|(?<!Free )State)$/;

function readTranslationRows(fileName: string): TranslationRow[] {
  return readTable(fileName).map(
    ([country, sourceName, tr, en, de, aliases]) => ({
      country,
      sourceName,
      names: { tr, en, de },
      aliases: [sourceName, ...(aliases?.split(',') ?? [])],
    }),
  );
}

const cityRows = readTranslationRows('cityNames.tsv');
const regionRows = readTranslationRows('regionNames.tsv');

/** Throws if a row of cityNames.tsv matches none of `places`. */
export function matchCityTranslations(
  places: Place[],
): Map<Place, Translation> {
  const translations = new Map<Place, Translation>();
  const unmatchedNames: string[] = [];
  for (const row of cityRows) {
    const place = findMostImportantPlace(
      places.filter(
        ({ country, name }) =>
          name === row.sourceName && country === row.country,
      ),
    );
    if (place) {
      translations.set(place, row);
    } else {
      unmatchedNames.push(row.sourceName);
    }
  }
  if (unmatchedNames.length > 0) {
    throw new Error(
      `Unknown names in cityNames.tsv: ${unmatchedNames.join(', ')}`,
    );
  }
  return translations;
}

export function translateRegion({
  country,
  regionCode,
  regionName,
}: Place): Translation {
  const shortName = regionName.replace(REGION_TYPE_WORDS, '');
  const translation =
    regionRows.find(
      row => row.country === country && row.sourceName === regionName,
    ) ??
    // Many regions are named after a city.
    cityRows.find(
      row =>
        row.country === country &&
        [row.sourceName, ...Object.values(row.names)].includes(shortName),
    );
  const postalCodes = /^[A-Z]+$/.test(regionCode) ? [regionCode] : [];
  return {
    names: translation?.names ?? mapLanguages(() => shortName),
    aliases: [...(translation?.aliases ?? []), ...postalCodes],
  };
}

/** Runs at build time because Hermes has no `Intl.DisplayNames`. */
export function translateCountry(country: string): Translation {
  return {
    names: mapLanguages(
      language =>
        new Intl.DisplayNames(language, { type: 'region' }).of(country) ??
        country,
    ),
    aliases: [country, ...(COUNTRY_ALIASES[country] ?? [])],
  };
}

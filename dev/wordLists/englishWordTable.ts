import { createRequire } from 'node:module'
import { join } from 'node:path'
import { pathToFileURL } from 'node:url'
import { z } from 'zod'
import { ENGLISH_TAGS } from '@/features/masking/wordLists/englishWords'
import { readBirthNames } from './birthNames'
import { buildWordTable, type WordTable } from './wordTable'

const SPELLINGS = ['english', 'british', 'american']
/** SCOWL sizes: a smaller size holds more frequent words. */
const COMMON_WORD_SIZES = [10, 20, 35]
const RARE_WORD_SIZES = [40, 50, 55, 60, 70]

/** The census lists are in order of frequency. */
const FREQUENT_MALE_COUNT = 500
const FREQUENT_FEMALE_COUNT = 800
const FREQUENT_SURNAME_COUNT = 1000
const SURNAME_COUNT = 20_000

const FAKER_LOCALES = `en cy en_AU en_GH en_HK en_IE en_IN en_NG en_NP en_ZA de
  es es_MX fr fr_SN id_ID it nl pl pt_BR ro sv tr vi yo_NG zu_ZA`.split(/\s+/)

const wordsSchema = z.array(z.string())
const censusSchema = z.object({
  first_male: wordsSchema,
  first_female: wordsSchema,
  last: wordsSchema,
})
const namesBySexSchema = z.record(z.string(), wordsSchema).nullish()
const fakerPersonSchema = z.object({
  first_name: namesBySexSchema,
  last_name: namesBySexSchema,
})
const fakerLocationSchema = z.object({
  country: wordsSchema.nullish(),
  state: wordsSchema.nullish(),
  county: wordsSchema.nullish(),
  city_name: wordsSchema.nullish(),
  time_zone: wordsSchema.nullish(),
})
const PLACE_LOCALES = ['base', 'en', 'en_GB', 'en_IE', 'en_AU', 'en_CA']

const loadModule = createRequire(join(process.cwd(), 'package.json'))

/** Lower-cases `words`, adds their unaccented forms and drops phrases. */
function toKeys(words: string[]): string[] {
  return words
    .map((word) => word.toLowerCase())
    .flatMap((word) => [word, word.normalize('NFD').replace(/\p{M}/gu, '')])
    .filter((word) => /^\p{Script=Latin}{2,}$/u.test(word))
}

function readScowlWords(directory: string, sizes: number[]): string[] {
  return SPELLINGS.flatMap((spelling) =>
    sizes.flatMap((size) =>
      wordsSchema.parse(
        loadModule(join(directory, `${spelling}-words-${size}.json`))
      )
    )
  ).filter((word) => word === word.toLowerCase())
}

type FakerLocales = Record<string, { person?: unknown; location?: unknown }>

/** A time zone such as Europe/London names a city. */
function readFakerPlaces(locales: FakerLocales): string[] {
  return PLACE_LOCALES.flatMap((locale) =>
    Object.values(fakerLocationSchema.parse(locales[locale]?.location ?? {}))
  )
    .flatMap((places) => places ?? [])
    .flatMap((place) => place.split('/'))
}

function readFakerNames(
  locales: FakerLocales,
  field: 'first_name' | 'last_name'
): string[] {
  return FAKER_LOCALES.flatMap((locale) => {
    const person = fakerPersonSchema.parse(locales[locale]?.person ?? {})
    return Object.values(person[field] ?? {}).flat()
  })
}

export async function buildEnglishWordTable(directories: {
  scowl: string
  census: string
  births: string
  faker: string
}): Promise<WordTable> {
  const census = censusSchema.parse(
    loadModule(join(directories.census, 'lib/names.js'))
  )
  const locales: FakerLocales = await import(
    pathToFileURL(join(directories.faker, 'dist/index.js')).href
  )
  const commonWords = readScowlWords(directories.scowl, COMMON_WORD_SIZES)
  const rareWords = readScowlWords(directories.scowl, RARE_WORD_SIZES)
  // Children are named after words and places, which keep their usual sense in a consultation.
  const nonNames = new Set(
    toKeys([...commonWords, ...rareWords, ...readFakerPlaces(locales)])
  )
  const birthNames = toKeys(readBirthNames(directories.births)).filter(
    (name) => !nonNames.has(name)
  )

  const wordsByTag = {
    [ENGLISH_TAGS.commonWord]: commonWords,
    [ENGLISH_TAGS.rareWord]: rareWords,
    [ENGLISH_TAGS.givenName]: [
      ...census.first_male,
      ...census.first_female,
      ...birthNames,
      ...readFakerNames(locales, 'first_name'),
    ],
    [ENGLISH_TAGS.frequentGivenName]: [
      ...census.first_male.slice(0, FREQUENT_MALE_COUNT),
      ...census.first_female.slice(0, FREQUENT_FEMALE_COUNT),
    ],
    [ENGLISH_TAGS.surname]: [
      ...census.last.slice(0, SURNAME_COUNT),
      ...readFakerNames(locales, 'last_name'),
    ],
    [ENGLISH_TAGS.frequentSurname]: census.last.slice(
      0,
      FREQUENT_SURNAME_COUNT
    ),
  }

  return buildWordTable(
    Object.fromEntries(
      Object.entries(wordsByTag).map(([tag, words]) => [tag, toKeys(words)])
    )
  )
}

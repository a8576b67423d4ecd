import { readdirSync, readFileSync } from 'node:fs'
import { join } from 'node:path'
import {
  JAPANESE_TAGS,
  toHiragana,
} from '@/features/masking/wordLists/japaneseWords'
import { addTag, type WordTable } from './wordTable'

const KANJI_WORD_PATTERN = /^[一-鿿々ヶノ之]+$/
const JAPANESE_WORD_PATTERN = /^[一-鿿々ぁ-ゖァ-ヺー]+$/
const MAX_KANJI_WORD_LENGTH = 4
const MAX_PROPER_KANJI_LENGTH = 3
/** A name character occurs in this many names, and in this share of the words that hold it. */
const MIN_CHARACTER_NAME_COUNT = 2
const MIN_CHARACTER_NAME_SHARE = 0.15

type Category = 'surname' | 'givenName' | 'fullName' | 'properNoun' | 'word'

interface Entry {
  surface: string
  reading: string
  category: Category
  /** IPADIC's word cost; a lower cost means a likelier reading. */
  cost: number
}

function getCategory([, subtype, kind, part]: string[]): Category {
  if (subtype !== '固有名詞') return 'word'
  if (kind !== '人名') return 'properNoun'
  if (part === '姓') return 'surname'
  return part === '名' ? 'givenName' : 'fullName'
}

/** Reads every entry but the inflected forms of verbs and adjectives. */
function readEntries(directory: string): Entry[] {
  return readdirSync(directory)
    .filter((fileName) => fileName.endsWith('.csv'))
    .flatMap((name) => readFileSync(join(directory, name), 'utf8').split('\n'))
    .map((row) => row.split(','))
    .filter((fields) => fields[9] === '*' || fields[9] === '基本形')
    .map(([surface = '', , , cost, ...features]) => ({
      surface,
      reading: features[7] ?? '',
      category: getCategory(features),
      cost: Number(cost),
    }))
    .filter((entry) => JAPANESE_WORD_PATTERN.test(entry.surface))
}

/** The detectors look up runs of one script, so other words would only add size. */
function isSearchable({ surface, category }: Entry): boolean {
  if (/^(?:[ァ-ヺー]{1,10}|[ぁ-ゖ]{1,5})$/.test(surface)) return true
  const maxLength =
    category === 'word' ? MAX_KANJI_WORD_LENGTH : MAX_PROPER_KANJI_LENGTH
  return KANJI_WORD_PATTERN.test(surface) && surface.length <= maxLength
}

function findLikelyNames(entries: Entry[]): string[] {
  const cheapestEntries = new Map<string, Entry>()
  for (const entry of entries) {
    const lowestCost = cheapestEntries.get(entry.surface)?.cost ?? Infinity
    if (entry.cost < lowestCost) cheapestEntries.set(entry.surface, entry)
  }
  return [...cheapestEntries.values()]
    .filter(({ category }) => category !== 'word' && category !== 'properNoun')
    .map((entry) => entry.surface)
}

function countCharacters(words: string[]): Map<string, number> {
  const counts = new Map<string, number>()
  for (const word of new Set(words)) {
    if (!KANJI_WORD_PATTERN.test(word)) continue
    for (const character of word) {
      counts.set(character, (counts.get(character) ?? 0) + 1)
    }
  }
  return counts
}

function findNameCharacters(names: string[], words: string[]): string[] {
  const wordCounts = countCharacters(words)
  return [...countCharacters(names)]
    .filter(([character, nameCount]) => {
      const totalCount = nameCount + (wordCounts.get(character) ?? 0)
      return (
        nameCount >= MIN_CHARACTER_NAME_COUNT &&
        nameCount / totalCount >= MIN_CHARACTER_NAME_SHARE
      )
    })
    .map(([character]) => character)
}

export function buildJapaneseWordTable(ipadicDirectory: string): WordTable {
  const entries = readEntries(join(ipadicDirectory, 'lib/dict'))
  const getEntries = (category: Category): Entry[] =>
    entries.filter((entry) => entry.category === category)
  const getSurfaces = (category: Category): string[] =>
    getEntries(category).map((entry) => entry.surface)
  const getSearchableSurfaces = (category: Category): string[] =>
    getEntries(category)
      .filter(isSearchable)
      .map((entry) => entry.surface)
  const getReadings = (category: Category): string[] =>
    getEntries(category).map((entry) => toHiragana(entry.reading))

  const words = getSurfaces('word')
  const wordsByTag = {
    [JAPANESE_TAGS.word]: getSearchableSurfaces('word'),
    [JAPANESE_TAGS.properNoun]: getSearchableSurfaces('properNoun'),
    [JAPANESE_TAGS.surname]: getSurfaces('surname'),
    [JAPANESE_TAGS.givenName]: getSurfaces('givenName'),
    [JAPANESE_TAGS.fullName]: getSurfaces('fullName'),
    [JAPANESE_TAGS.likelyName]: findLikelyNames(entries),
    [JAPANESE_TAGS.surnameReading]: getReadings('surname'),
    [JAPANESE_TAGS.givenNameReading]: getReadings('givenName'),
    [JAPANESE_TAGS.surnameCharacter]: findNameCharacters(
      getSurfaces('surname'),
      words
    ),
    [JAPANESE_TAGS.givenNameCharacter]: findNameCharacters(
      getSurfaces('givenName'),
      words
    ),
  }

  const table: WordTable = new Map()
  for (const [tag, surfaces] of Object.entries(wordsByTag)) {
    addTag(table, surfaces, tag)
  }
  return table
}

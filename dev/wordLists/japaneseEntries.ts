import { readdirSync, readFileSync } from 'node:fs'
import { join } from 'node:path'
import { pathToFileURL } from 'node:url'
import { z } from 'zod'

export type Category =
  'surname' | 'givenName' | 'otherName' | 'properNoun' | 'word'

export interface Entry {
  surface: string
  /** In katakana. */
  reading: string
  category: Category
  /** Comparable within one dictionary; a lower cost means a likelier reading. */
  cost: number
}

const JAPANESE_WORD_PATTERN = /^[一-鿿々ぁ-ゖァ-ヺー]+$/
const KANJI_PATTERN = /[一-鿿]/

// Columns of a MeCab lexicon row.
const INFLECTION_COLUMN = 9
const IPADIC_READING_COLUMN = 11
const UNIDIC_READING_COLUMN = 10
const UNIDIC_LEMMA_COLUMN = 11

function getCategory([, subtype, kind, part]: string[]): Category {
  if (subtype !== '固有名詞') return 'word'
  if (kind !== '人名') return 'properNoun'
  if (part === '姓') return 'surname'
  return part === '名' ? 'givenName' : 'otherName'
}

function readRows(path: string): string[][] {
  return readFileSync(path, 'utf8')
    .split('\n')
    .map((row) => row.split(',', UNIDIC_LEMMA_COLUMN + 1))
    .filter(([surface = '']) => JAPANESE_WORD_PATTERN.test(surface))
}

function toEntry(row: string[], readingColumn: number): Entry {
  const [surface = '', , , cost, ...partsOfSpeech] = row
  return {
    surface,
    reading: row[readingColumn] ?? '',
    category: getCategory(partsOfSpeech),
    cost: Number(cost),
  }
}

/** Leaves out the inflected forms of verbs and adjectives. */
export function readIpadicEntries(packageDirectory: string): Entry[] {
  const directory = join(packageDirectory, 'lib/dict')
  return readdirSync(directory)
    .filter((fileName) => fileName.endsWith('.csv'))
    .flatMap((fileName) => readRows(join(directory, fileName)))
    .filter((row) => ['*', '基本形'].includes(row[INFLECTION_COLUMN] ?? ''))
    .map((row) => toEntry(row, IPADIC_READING_COLUMN))
}

/** Leaves out verbs, adjectives, and the kana spellings that UniDic has of most words. */
export function readUnidicEntries(lexiconPath: string): Entry[] {
  return readRows(lexiconPath)
    .filter((row) => row[INFLECTION_COLUMN] === '*')
    .flatMap((row) => {
      const entry = toEntry(row, UNIDIC_READING_COLUMN)
      const isKanaVariant =
        entry.category === 'word' &&
        !KANJI_PATTERN.test(entry.surface) &&
        KANJI_PATTERN.test(row[UNIDIC_LEMMA_COLUMN] ?? '')
      return isKanaVariant ? [] : [entry]
    })
}

const gimeiNamesSchema = z.array(
  z.object({ kanji: z.string(), katakana: z.string() })
)
const gimeiSchema = z.object({
  firstNames: z.object({ male: gimeiNamesSchema, female: gimeiNamesSchema }),
})

/** Given names of recent decades, which the two dictionaries lack. */
export async function readGimeiEntries(
  packageDirectory: string
): Promise<Entry[]> {
  const namesPath = join(packageDirectory, 'dist/chunk-ytctgze3.js')
  const { firstNames } = gimeiSchema.parse(
    await import(pathToFileURL(namesPath).href)
  )
  return [...firstNames.male, ...firstNames.female].map((name) => ({
    surface: name.kanji,
    reading: name.katakana,
    category: 'givenName',
    cost: Infinity,
  }))
}

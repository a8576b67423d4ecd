import { getBucketKey } from '@/features/masking/wordLists/wordList'

export type WordTable = Map<string, Set<string>>

export function buildWordTable(
  wordsByTag: Record<string, string[]>
): WordTable {
  const table: WordTable = new Map()
  for (const [tag, words] of Object.entries(wordsByTag)) {
    for (const word of words) {
      table.set(word, (table.get(word) ?? new Set<string>()).add(tag))
    }
  }
  return table
}

/** Serialises `table` in the bucket format that `createWordList` reads. */
export function serializeWordTable(table: WordTable): string {
  const buckets: Record<string, Record<string, string[]>> = {}
  for (const word of [...table.keys()].sort()) {
    const bucketKey = getBucketKey(word)
    const tags = [...(table.get(word) ?? [])].sort().join('')
    const bucket = (buckets[bucketKey] ??= {})
    bucket[tags] ??= []
    bucket[tags].push(word.slice(bucketKey.length))
  }
  const entries = Object.entries(buckets).map(([bucketKey, bucket]) => [
    bucketKey,
    Object.entries(bucket)
      .map(([tags, endings]) => `${tags}: ${endings.join(' ')} `)
      .join(';'),
  ])
  // One top-level key, because bundlers make a named export of each.
  const wordList = { buckets: Object.fromEntries(entries) }
  return `${JSON.stringify(wordList, null, 2)}\n`
}

/** Returns one letter for each tag of `word`, or '' if the list lacks it. */
type WordList = (word: string) => string

/** The larger the script, the shorter the prefix that makes a small bucket. */
export function getBucketKey(word: string): string {
  if (word < 'ぁ') return word.slice(0, 3)
  return word.slice(0, word < '一' ? 2 : 1)
}

/** Searching for the leading space too is several times slower, since every entry has one. */
function findEnding(bucket: string, ending: string): number {
  if (ending === '') return bucket.indexOf('  ')
  let offset = bucket.indexOf(`${ending} `)
  while (offset >= 0 && bucket[offset - 1] !== ' ') {
    offset = bucket.indexOf(`${ending} `, offset + 1)
  }
  return offset
}

/**
 * `buckets` maps a prefix to `tags: ending ending ;tags: ending `. A lookup
 * searches that string in place, so a list needs no parsing and no index.
 */
export function createWordList(buckets: Record<string, string>): WordList {
  return (word) => {
    const bucketKey = getBucketKey(word)
    const bucket = buckets[bucketKey]
    if (bucket === undefined || word.includes(' ')) return ''
    const offset = findEnding(bucket, word.slice(bucketKey.length))
    if (offset < 0) return ''
    const tagsStart = bucket.lastIndexOf(';', offset) + 1
    return bucket.slice(tagsStart, bucket.indexOf(':', tagsStart))
  }
}

/** Returns one letter for each tag of `word`, or '' if the list lacks it. */
export type WordList = (word: string) => string

/** The larger the script, the shorter the prefix that makes a small bucket. */
export function getBucketKey(word: string): string {
  if (word < 'ぁ') return word.slice(0, 3)
  return word.slice(0, word < '一' ? 2 : 1)
}

function parseBucket(bucket: string): Map<string, string> {
  const tagsByEnding = new Map<string, string>()
  for (const group of bucket.split(';')) {
    const [tags = '', endings = ''] = group.split(':')
    for (const ending of endings.split(' ')) tagsByEnding.set(ending, tags)
  }
  return tagsByEnding
}

/**
 * `buckets` maps a prefix to `tags:ending ending;tags:ending`. A bucket is
 * parsed on its first lookup, so importing a list costs no parsing.
 */
export function createWordList(buckets: Record<string, string>): WordList {
  const parsedBuckets = new Map<string, Map<string, string>>()

  return (word) => {
    const bucketKey = getBucketKey(word)
    let tagsByEnding = parsedBuckets.get(bucketKey)
    if (!tagsByEnding) {
      const bucket = buckets[bucketKey]
      if (bucket === undefined) return ''
      tagsByEnding = parseBucket(bucket)
      parsedBuckets.set(bucketKey, tagsByEnding)
    }
    return tagsByEnding.get(word.slice(bucketKey.length)) ?? ''
  }
}

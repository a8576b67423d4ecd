/** Returns one letter for each tag of `word`, or '' if the list lacks it. */
export type WordList = (word: string) => string

/** Kanji are numerous enough for one character to make a small bucket. */
export function getBucketKey(word: string): string {
  return word.slice(0, word >= '一' ? 1 : 2)
}

function parseBucket(bucketKey: string, bucket: string): Map<string, string> {
  const tagsByWord = new Map<string, string>()
  for (const group of bucket.split(';')) {
    const [tags = '', endings] = group.split(':')
    for (const ending of endings?.split(' ') ?? []) {
      tagsByWord.set(bucketKey + ending, tags)
    }
  }
  return tagsByWord
}

/**
 * `buckets` maps a prefix to `tags:ending ending;tags:ending`. A bucket is
 * parsed on its first lookup, so importing a list costs no parsing.
 */
export function createWordList(buckets: Record<string, string>): WordList {
  const parsedBuckets = new Map<string, Map<string, string>>()

  return (word) => {
    const bucketKey = getBucketKey(word)
    let tagsByWord = parsedBuckets.get(bucketKey)
    if (!tagsByWord) {
      tagsByWord = parseBucket(bucketKey, buckets[bucketKey] ?? '')
      parsedBuckets.set(bucketKey, tagsByWord)
    }
    return tagsByWord.get(word) ?? ''
  }
}

import { splitLexemes, type Lexeme } from '../text/lexemes'
import { ALLERGENS, BODY_PARTS, MEASUREMENTS } from './anatomy'
import { EXPANSIONS, INTERVENTIONS, SYNONYMS } from './care'
import { DRUGS } from './drugs'
import { CONDITIONS, GENERAL_FINDINGS, LOCAL_FINDINGS } from './findings'
import { CUES, STOP_WORDS } from './grammar'
import { UNITS } from './units'

/**
 * In each list, a line break or semicolon separates concepts, and a comma
 * separates the English and Japanese synonyms of one concept. The first synonym
 * is the concept's key. Regular inflections and American spellings need no entry.
 */
const LIST_BY_KIND = {
  word: SYNONYMS,
  allergen: ALLERGENS,
  bodyPart: BODY_PARTS,
  measurement: MEASUREMENTS,
  intervention: INTERVENTIONS,
  localFinding: LOCAL_FINDINGS,
  generalFinding: GENERAL_FINDINGS,
  condition: CONDITIONS,
  drug: DRUGS,
  unit: UNITS,
  ...CUES,
}

export type ConceptKind = keyof typeof LIST_BY_KIND | 'number'

interface Concept {
  kind: ConceptKind
  key: string
}

interface TrieNode {
  /** Empty for a stop word; undefined when no term ends here. */
  concepts?: Concept[]
  children?: Map<string, TrieNode>
}

interface LexiconMatch {
  concepts: Concept[]
  lexemeCount: number
}

let lexiconRoot: TrieNode | undefined

function splitList(list: string, separator: RegExp): string[] {
  return list
    .split(separator)
    .map((item) => item.trim())
    .filter((item) => item !== '')
}

function insertTerm(root: TrieNode, term: string, concepts: Concept[]): void {
  let node = root
  for (const { stem } of splitLexemes(term)) {
    node.children ??= new Map()
    const child = node.children.get(stem) ?? {}
    node.children.set(stem, child)
    node = child
  }
  node.concepts = concepts
}

function findLongestMatch(
  root: TrieNode,
  lexemes: Lexeme[],
  startIndex: number
): LexiconMatch | null {
  let match: LexiconMatch | null = null
  let node: TrieNode | undefined = root
  for (let index = startIndex; node; index++) {
    node = node.children?.get(lexemes[index]?.stem ?? '')
    if (node?.concepts) {
      match = { concepts: node.concepts, lexemeCount: index - startIndex + 1 }
    }
  }
  return match
}

function insertExpansion(root: TrieNode, entry: string): void {
  const [terms = '', expansion = ''] = entry.split('=')
  const concepts = splitLexemes(expansion).flatMap(
    (lexeme): Concept[] =>
      findLongestMatch(root, [lexeme], 0)?.concepts ?? [
        { kind: 'number', key: lexeme.word },
      ]
  )
  splitList(terms, /,/).forEach((term) => insertTerm(root, term, concepts))
}

function buildLexicon(): TrieNode {
  const root: TrieNode = {}
  splitList(STOP_WORDS, /[,\n]/).forEach((word) => insertTerm(root, word, []))
  // `Object.entries` widens the keys to `string`.
  const lists = Object.entries(LIST_BY_KIND) as [ConceptKind, string][]
  for (const [kind, list] of lists) {
    for (const entry of splitList(list, /[;\n]/)) {
      const terms = splitList(entry, /,/)
      const concepts = [{ kind, key: terms[0] ?? entry }]
      terms.forEach((term) => insertTerm(root, term, concepts))
    }
  }
  splitList(EXPANSIONS, /[;\n]/).forEach((entry) =>
    insertExpansion(root, entry)
  )
  return root
}

/** Returns the longest term that starts at `startIndex`. The first call parses the lists. */
export function matchLexicon(
  lexemes: Lexeme[],
  startIndex: number
): LexiconMatch | null {
  lexiconRoot ??= buildLexicon()
  return findLongestMatch(lexiconRoot, lexemes, startIndex)
}

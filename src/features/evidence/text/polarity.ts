import { isDefinite } from './attachments'
import { isContent, isFinding, type Token, type TokenKind } from './token'

/** `hypothetical` is a condition, a warning or a doubt; `unclear` is an ambiguous scope. */
export type Polarity = 'affirmed' | 'negated' | 'hypothetical' | 'unclear'

interface Scope {
  polarity: Polarity
  /** Unlisted words that may still come between the cue and its finding. */
  remainingWordCount: number
  hasContent: boolean
}

const AFFIRMED_SCOPE: Scope = {
  polarity: 'affirmed',
  remainingWordCount: Infinity,
  hasContent: false,
}

/** `no acute bony fracture` reaches over adjectives. */
const DENIAL_SCOPE: Scope = {
  polarity: 'negated',
  remainingWordCount: 3,
  hasContent: false,
}
/** `not helping the pain` stops at its verb. */
const VERB_NEGATION_SCOPE: Scope = { ...DENIAL_SCOPE, remainingWordCount: 0 }

const SCOPE_BY_CUE: Partial<Record<TokenKind, Scope>> = {
  denial: DENIAL_SCOPE,
  verbNegation: VERB_NEGATION_SCOPE,
  hypothesis: { ...AFFIRMED_SCOPE, polarity: 'hypothetical' },
}
const TRAILING_CUES = new Set<TokenKind>([
  'trailingNegation',
  'trailingAffirmation',
  'trailingHypothesis',
  'contrast',
])

const NORMALITY_KEYS = ['normal', 'regular']
const EPISODE_KEYS = ['worse', 'attack']

/** How many tokens a list or a Japanese clause may span. */
const MAX_LOOKAHEAD = 12

function getFollowingTokens(tokens: Token[], index: number): Token[] {
  return tokens.slice(index + 1, index + 1 + MAX_LOOKAHEAD)
}

/** `no fever, cough or rash` is one list; `no fever, cough for a week` may not be. */
function isListContinued(following: Token[]): boolean {
  return following.some(({ kind }) => kind === 'conjunction')
}

function advanceNegatedScope(
  scope: Scope,
  token: Token,
  following: Token[]
): Scope {
  const unclearScope: Scope = { ...scope, polarity: 'unclear' }
  switch (token.kind) {
    case 'contrast':
    case 'yes':
      return AFFIRMED_SCOPE
    case 'firstPerson':
    case 'participant':
    case 'thirdPerson':
      // `I don't feel like I have a fever` is not `no I have a fever`.
      return scope === VERB_NEGATION_SCOPE ? unclearScope : AFFIRMED_SCOPE
    case 'affirmation':
      return scope.hasContent ? AFFIRMED_SCOPE : scope
    case 'indefinite':
      return scope === VERB_NEGATION_SCOPE ? DENIAL_SCOPE : scope
    case 'circumstance':
      return scope.hasContent ? unclearScope : scope
    case 'comma':
      if (scope === DENIAL_SCOPE) return AFFIRMED_SCOPE
      if (!scope.hasContent) return scope
      return isListContinued(following) ? scope : unclearScope
    case 'word':
      // Unpunctuated speech: `no murmur regular rhythm`.
      if (scope.hasContent && NORMALITY_KEYS.includes(token.key))
        return AFFIRMED_SCOPE
      return scope.remainingWordCount === 0
        ? { ...unclearScope, hasContent: true }
        : {
            ...scope,
            remainingWordCount: scope.remainingWordCount - 1,
            hasContent: true,
          }
    default:
      return isContent(token) ? { ...scope, hasContent: true } : scope
  }
}

function advanceScope(scope: Scope, token: Token, following: Token[]): Scope {
  if (scope.polarity === 'hypothetical') {
    return token.kind === 'contrast' ? AFFIRMED_SCOPE : scope
  }
  const openedScope = SCOPE_BY_CUE[token.kind]
  if (openedScope) return openedScope
  return scope.polarity === 'affirmed'
    ? scope
    : advanceNegatedScope(scope, token, following)
}

/** `抗原` in `コロナ抗原陰性` extends the finding's name, while `改善` in `咳の改善なし` is what is denied. */
function canNegateAcross(token: Token, negation: Token): boolean {
  if (token.kind === 'comma' || token.kind === 'number') return false
  if (token.kind !== 'word' || token.key === 'test') return true
  return negation.key === 'negative' && !/^[a-z]/.test(token.key)
}

/** Returns the polarity that a later cue gives: `strep test is negative`, `咳や鼻水はない`. */
function findTrailingPolarity(
  token: Token,
  following: Token[]
): Polarity | null {
  const cueIndex = following.findIndex(({ kind }) => TRAILING_CUES.has(kind))
  const cue = following[cueIndex]
  if (cue?.kind === 'trailingNegation') {
    const between = following.slice(0, cueIndex)
    // `X線で骨折なし` denies the fracture and not the X-ray.
    const isSetting = !isFinding(token) && between.some(isFinding)
    const isReached =
      !isSetting && between.every((other) => canNegateAcross(other, cue))
    return isReached ? 'negated' : 'unclear'
  }
  const isConditional =
    cue?.kind === 'trailingHypothesis' ||
    (cue?.kind === 'trailingAffirmation' &&
      following[cueIndex + 1]?.kind === 'trailingHypothesis')
  return isConditional ? 'hypothetical' : null
}

/** Turns round the cues of `negative strep test` and `fever: none`. */
function orientCue(token: Token, index: number, tokens: Token[]): Token {
  const [previous, next] = [tokens[index - 1], tokens[index + 1]]
  const isAfterContent = previous !== undefined && isContent(previous)
  if (
    token.kind === 'trailingNegation' &&
    !isAfterContent &&
    next &&
    isContent(next)
  ) {
    return { ...token, kind: 'denial' }
  }
  const isLast = !next || next.kind === 'sentenceEnd'
  const isDenial = token.kind === 'denial' || token.key === 'never'
  return isDenial && isAfterContent && isLast
    ? { ...token, kind: 'trailingNegation' }
    : token
}

/** `No other rash`, `not the pain` and `no gout flares` do not deny the finding. */
function isPresupposed(tokens: Token[], index: number): boolean {
  return (
    isDefinite(tokens, index) ||
    EPISODE_KEYS.includes(tokens[index + 1]?.key ?? '')
  )
}

/** `Stop ibuprofen` agrees both with `I take it` and with `don't take it`. */
function isStoppedDrug(tokens: Token[], index: number): boolean {
  return (
    tokens[index]?.kind === 'drug' &&
    (tokens[index - 1]?.kind === 'stopping' ||
      tokens[index + 1]?.kind === 'stopping')
  )
}

/** Returns the polarity of each token of one sentence. */
export function getPolarities(sentenceTokens: Token[]): Polarity[] {
  const tokens = sentenceTokens.map(orientCue)
  let scope = AFFIRMED_SCOPE
  return tokens.map((token, index) => {
    const following = getFollowingTokens(tokens, index)
    scope = advanceScope(scope, token, following)
    if (scope.polarity === 'negated' && isPresupposed(tokens, index))
      return 'unclear'
    if (scope.polarity === 'affirmed' && isStoppedDrug(tokens, index))
      return 'unclear'
    return scope.polarity === 'affirmed' && isContent(token)
      ? (findTrailingPolarity(token, following) ?? 'affirmed')
      : scope.polarity
  })
}

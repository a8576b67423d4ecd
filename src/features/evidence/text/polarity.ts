import { isClinical, isContent, type Token, type TokenKind } from './token'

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

/** `no acute bony fracture` reaches over adjectives; `not helping the pain` stops at its verb. */
const SCOPE_BY_CUE: Partial<Record<TokenKind, Scope>> = {
  denial: { polarity: 'negated', remainingWordCount: 3, hasContent: false },
  verbNegation: {
    polarity: 'negated',
    remainingWordCount: 0,
    hasContent: false,
  },
  hypothesis: { ...AFFIRMED_SCOPE, polarity: 'hypothetical' },
}
const POLARITY_BY_TRAILING_CUE: Partial<Record<TokenKind, Polarity>> = {
  trailingNegation: 'negated',
  trailingAffirmation: 'affirmed',
  trailingHypothesis: 'hypothetical',
}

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
      return scope === SCOPE_BY_CUE.verbNegation ? unclearScope : AFFIRMED_SCOPE
    case 'affirmation':
      return scope.hasContent ? AFFIRMED_SCOPE : scope
    case 'circumstance':
      return scope.hasContent ? unclearScope : scope
    case 'comma':
      if (scope === SCOPE_BY_CUE.denial) return AFFIRMED_SCOPE
      if (!scope.hasContent) return scope
      return isListContinued(following) ? scope : unclearScope
    case 'word':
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

/** Returns the polarity that a later cue gives: `strep test is negative`, `咳や鼻水はない`. */
function findTrailingPolarity(following: Token[]): Polarity | null {
  let isAdjacent = true
  for (const [index, token] of following.entries()) {
    const polarity = POLARITY_BY_TRAILING_CUE[token.kind]
    if (polarity === 'negated') return isAdjacent ? polarity : 'unclear'
    if (polarity === 'affirmed') {
      const isConditional = following[index + 1]?.kind === 'trailingHypothesis'
      return isConditional ? 'hypothetical' : null
    }
    if (polarity) return polarity
    if (token.kind === 'contrast') return null
    if (token.kind === 'comma' || token.kind === 'number') isAdjacent = false
    if (token.kind === 'word' && token.key !== 'test') isAdjacent = false
  }
  return null
}

/** Returns the polarity of each token of one sentence. */
export function getPolarities(tokens: Token[]): Polarity[] {
  let scope = AFFIRMED_SCOPE
  return tokens.map((token, index) => {
    const following = getFollowingTokens(tokens, index)
    scope = advanceScope(scope, token, following)
    const canBeFollowed = isClinical(token) || token.kind === 'number'
    return scope.polarity === 'affirmed' && canBeFollowed
      ? (findTrailingPolarity(following) ?? 'affirmed')
      : scope.polarity
  })
}

// Node has these and the phone's engine does not, so no test would notice them.
const message = 'Hermes or React Native lacks this, or implements it wrongly.'

const MISSING_GLOBALS = [
  'Buffer',
  'Iterator',
  'TextDecoder',
  'URL',
  'URLSearchParams',
  'crypto',
  'structuredClone',
]

const MISSING_STATIC_MEMBERS = [
  'AbortSignal.any',
  'AbortSignal.timeout',
  'Array.fromAsync',
  'Intl.PluralRules',
  'Intl.Segmenter',
  'Map.groupBy',
  'Object.groupBy',
  'RegExp.escape',
  'z.url',
]

const MISSING_METHODS = ['throwIfAborted', 'toSorted']

export const hermesRules = {
  'no-restricted-globals': [
    'error',
    ...MISSING_GLOBALS.map((name) => ({ name, message })),
    ...['fetch', 'XMLHttpRequest', 'WebSocket'].map((name) => ({
      name,
      message: 'Use the HttpClient service, which follows no redirect.',
    })),
    { name: '__DEV__', message: 'An entry point hands in whatever differs.' },
  ],
  'no-restricted-properties': [
    'error',
    ...MISSING_STATIC_MEMBERS.map((name) => {
      const [object, property] = name.split('.')
      return { object, property, message }
    }),
    ...MISSING_METHODS.map((property) => ({ property, message })),
  ],
  'no-restricted-syntax': [
    'error',
    { selector: 'Literal[regex.flags=/v/]', message },
    {
      selector: "NewExpression[callee.name='RegExp'][arguments.1.value=/v/]",
      message,
    },
  ],
}

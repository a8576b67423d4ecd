/** What each directory of src/ may import, besides itself, `types` and `utils`. */
const LAYER_IMPORTS = {
  types: [],
  utils: ['services'],
  services: [],
  theme: [],
  i18n: [],
  storage: ['services'],
  native: ['services'],
  components: ['theme', 'i18n'],
  stores: ['features', 'storage', 'services'],
  screens: [
    'components',
    'theme',
    'i18n',
    'features',
    'stores',
    'services',
    'navigation',
  ],
  navigation: ['screens', 'components', 'theme', 'stores', 'features'],
}

/** A feature imports only the features before it, so they form no cycle. */
const FEATURE_ORDER = [
  'settings',
  'lock',
  'billing',
  'models',
  'dictionary',
  'presets',
  'importExport',
  'masking',
  'speakers',
  'transcription',
  'recording',
  'evidence',
  'summary',
  'noteOutput',
  'noteEditing',
  'noteRecovery',
  'documentCapture',
  'notes',
  'retention',
  'pipeline',
]

const OUTSIDE_SOURCE = {
  regex: '^(\\.\\./)+(dev|test|server|scripts)/',
  message: 'src/ must work without this directory.',
}

function allowOnly(files, allowedPaths) {
  return {
    files,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            OUTSIDE_SOURCE,
            {
              regex: `^@/(?!(${allowedPaths.join('|')})(/|$))`,
              message: 'See the import directions in docs/architecture.md.',
            },
          ],
        },
      ],
    },
  }
}

export const importDirections = [
  allowOnly(
    ['src/*.tsx'],
    [
      ...Object.keys(LAYER_IMPORTS).filter((layer) => layer !== 'native'),
      'features',
    ]
  ),
  ...Object.entries(LAYER_IMPORTS).map(([layer, importedLayers]) =>
    allowOnly([`src/${layer}/**`], [layer, 'types', 'utils', ...importedLayers])
  ),
  allowOnly(['src/types/**'], ['types']),
  ...FEATURE_ORDER.map((feature, index) =>
    allowOnly(
      [`src/features/${feature}/**`],
      [
        'types',
        'utils',
        'services',
        'storage',
        ...FEATURE_ORDER.slice(0, index + 1).map((name) => `features/${name}`),
      ]
    )
  ),
  allowOnly(['server/**'], ['types', 'features/summary/prompt']),
]

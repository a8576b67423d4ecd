import wordListNotices from '@/features/masking/wordLists/notices.json'
import libraryNotices from './libraryNotices.json'

/** Names and legal notices are shown as their authors give them, untranslated. */
export interface Attribution {
  name: string
  credit: string
  notice: string
}

const APACHE_NOTICE =
  'Apache License 2.0: https://www.apache.org/licenses/LICENSE-2.0'

function buildAttribution(
  name: string,
  author: string,
  licence: string,
  notice: string
): Attribution {
  return {
    name,
    credit: `${author} · ${licence}`,
    notice: `${name}, by ${author}.\n${notice}`,
  }
}

function buildApacheAttribution(name: string, author: string): Attribution {
  return buildAttribution(name, author, 'Apache-2.0', APACHE_NOTICE)
}

const MODELS = [
  buildAttribution(
    'SenseVoice Small',
    'Alibaba Group, FunAudioLLM',
    'FunASR',
    'FunASR model licence: https://github.com/modelscope/FunASR/blob/main/MODEL_LICENSE'
  ),
  buildAttribution(
    'Silero VAD',
    'Silero Team',
    'MIT',
    'MIT licence: https://github.com/snakers4/silero-vad'
  ),
  buildApacheAttribution('CAM++', 'Alibaba Group, 3D-Speaker'),
  buildApacheAttribution('Qwen3', 'Alibaba Cloud, Qwen'),
  buildAttribution(
    'Gemma 4',
    'Google',
    'ai.google.dev/gemma',
    'Licence terms: https://ai.google.dev/gemma'
  ),
]

const FONT = buildAttribution(
  'Inter',
  'The Inter Project Authors',
  'OFL-1.1',
  'SIL Open Font License 1.1: https://openfontlicense.org'
)

/** Built into the native libraries, so they are not among the JavaScript packages. */
const NATIVE_LIBRARIES = [
  buildAttribution(
    'llama.cpp',
    'The ggml authors',
    'MIT',
    'MIT licence: https://github.com/ggml-org/llama.cpp'
  ),
  buildApacheAttribution('sherpa-onnx', 'k2-fsa'),
  buildAttribution(
    'ONNX Runtime',
    'Microsoft',
    'MIT',
    'MIT licence: https://github.com/microsoft/onnxruntime'
  ),
  buildApacheAttribution('OpenSSL', 'The OpenSSL Project Authors'),
  buildApacheAttribution('Tesseract OCR', 'The Tesseract authors'),
]

const WORD_LISTS = wordListNotices.map(({ name, source, notice }) => ({
  name,
  credit: source,
  notice,
}))

export const ATTRIBUTION_SECTIONS = [
  { id: 'models', attributions: MODELS },
  { id: 'data', attributions: [...WORD_LISTS, FONT] },
  { id: 'software', attributions: [...NATIVE_LIBRARIES, ...libraryNotices] },
] as const

// Fetches the language data that Android's text recognition bundles (Apache-2.0).
import { fetchVerifiedFile } from './fetchVerifiedFile'

const BASE_URL =
  'https://raw.githubusercontent.com/tesseract-ocr/tessdata_fast/4.1.0'
const OUTPUT_DIRECTORY = 'android/app/src/main/assets/tessdata'
const SHA256_BY_FILE_NAME = {
  'eng.traineddata':
    '7d4322bd2a7749724879683fc3912cb542f19906c83bcc1a52132556427170b2',
  'jpn.traineddata':
    '1f5de9236d2e85f5fdf4b3c500f2d4926f8d9449f28f5394472d9e8d83b91b4d',
}

for (const [fileName, sha256] of Object.entries(SHA256_BY_FILE_NAME)) {
  await fetchVerifiedFile(
    `${BASE_URL}/${fileName}`,
    sha256,
    `${OUTPUT_DIRECTORY}/${fileName}`
  )
}

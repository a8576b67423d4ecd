import japaneseRegularUrl from '@fontsource/noto-sans-jp/files/noto-sans-jp-japanese-400-normal.woff2'
import japaneseMediumUrl from '@fontsource/noto-sans-jp/files/noto-sans-jp-japanese-500-normal.woff2'
import japaneseSemiboldUrl from '@fontsource/noto-sans-jp/files/noto-sans-jp-japanese-600-normal.woff2'
import japaneseBoldUrl from '@fontsource/noto-sans-jp/files/noto-sans-jp-japanese-700-normal.woff2'
import { FONT_FAMILIES } from '@/theme/typography'
import boldUrl from '../../assets/fonts/Inter-Bold.otf'
import mediumUrl from '../../assets/fonts/Inter-Medium.otf'
import regularUrl from '../../assets/fonts/Inter-Regular.otf'
import semiboldUrl from '../../assets/fonts/Inter-SemiBold.otf'

/** Kana, kanji, their punctuation and the full-width forms. */
const JAPANESE_UNICODE_RANGE = 'U+3000-9FFF, U+F900-FAFF, U+FF00-FFEF'

const FONT_FILES = [
  [FONT_FAMILIES.regular, regularUrl, japaneseRegularUrl],
  [FONT_FAMILIES.medium, mediumUrl, japaneseMediumUrl],
  [FONT_FAMILIES.semibold, semiboldUrl, japaneseSemiboldUrl],
  [FONT_FAMILIES.bold, boldUrl, japaneseBoldUrl],
] as const

/** Each family gets Noto Sans JP of its weight, as a phone falls back to its Japanese face. */
export async function loadFonts(): Promise<void> {
  const fontFaces = FONT_FILES.flatMap(([family, latinUrl, japaneseUrl]) => [
    new FontFace(family, `url(${latinUrl})`),
    new FontFace(family, `url(${japaneseUrl})`, {
      unicodeRange: JAPANESE_UNICODE_RANGE,
    }),
  ])
  fontFaces.forEach((fontFace) => document.fonts.add(fontFace))
  await Promise.all(fontFaces.map((fontFace) => fontFace.load()))
}

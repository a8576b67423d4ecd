import { useNavigation } from '@react-navigation/native'
import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Button } from '@/components/Button'
import { StatusCard } from '@/components/EmptyState'
import { ThemedText } from '@/components/ThemedText'
import type { TextEncoding } from '@/features/noteOutput/textEncoding'

interface UnsupportedCharactersCardProps {
  characters: string[]
  encoding: TextEncoding
}

const MAX_LISTED_COUNT = 12
const INVISIBLE_PATTERN = new RegExp('[\\p{C}\\p{M}\\p{Z}]', 'u')

/** A character with no visible form is given by its code point, as in `U+200B`. */
function formatCharacter(character: string): string {
  if (!INVISIBLE_PATTERN.test(character)) return character
  const hexDigits = (character.codePointAt(0) ?? 0).toString(16).toUpperCase()
  return `U+${hexDigits.padStart(4, '0')}`
}

export function UnsupportedCharactersCard({
  characters,
  encoding,
}: UnsupportedCharactersCardProps): ReactElement {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const listedCharacters = characters.slice(0, MAX_LISTED_COUNT)
  return (
    <StatusCard
      icon={TriangleAlert}
      title={t('qr.unsupported.title', {
        count: characters.length,
        encoding: t(`qr.scanner.encodings.${encoding}.name`),
      })}
      message={t('qr.unsupported.message')}
    >
      <ThemedText variant="large" weight="semibold" align="center">
        {listedCharacters.map(formatCharacter).join('  ')}
        {characters.length > MAX_LISTED_COUNT && '  …'}
      </ThemedText>
      <Button
        label={t('qr.unsupported.editNote')}
        variant="tinted"
        onPress={navigation.goBack}
      />
    </StatusCard>
  )
}

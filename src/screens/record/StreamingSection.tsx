import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import { AppText } from '@/components/AppText'
import { Card } from '@/components/Card'
import { SectionLabel } from '@/components/SectionLabel'
import { Skeleton } from '@/components/Skeleton'
import { DisplayText } from '@/screens/noteResult/DisplayText'
import { spacing } from '@/theme/metrics'
import type { Note } from '@/types/note'
import { EMPTY_SOAP, getSoapKey, splitLines, type Soap } from '@/types/soap'

const VISIBLE_LINE_COUNT = 2

interface StreamingSectionProps {
  note: Note
  partialSoap: Soap | null
}

/** The last lines of the section that is being written. */
export function StreamingSection({
  note,
  partialSoap,
}: StreamingSectionProps): ReactElement {
  const soap = partialSoap ?? EMPTY_SOAP
  const soapKeys = note.preset.sections.map(getSoapKey)
  const soapKey =
    soapKeys.filter((key) => soap[key] !== '').at(-1) ?? soapKeys[0] ?? 's'
  return (
    <Card isPadded style={styles.card}>
      <SectionLabel soapKey={soapKey} />
      {splitLines(soap[soapKey])
        .slice(-VISIBLE_LINE_COUNT)
        .map((line, index) => (
          <AppText key={index} variant="note" color="textMuted">
            <DisplayText text={line} maskMap={note.maskMap} />
          </AppText>
        ))}
      <Skeleton width="60%" />
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
})

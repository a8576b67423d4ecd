import { Fragment, type ReactElement } from 'react'
import { PlaceholderChip } from '@/components/PlaceholderChip'
import { ThemedText } from '@/components/ThemedText'
import { splitDisplayText } from '@/features/masking/displayText'
import type { MaskSpan } from '@/types/maskSpan'
import { splitHighlights } from './splitHighlights'

interface DisplayTextProps {
  /** Raw or masked. */
  text: string
  maskMap: MaskSpan[]
  highlightTerms?: string[]
}

/** Inline content for an `ThemedText`: masked text, with its placeholders marked. */
export function DisplayText({
  text,
  maskMap,
  highlightTerms = [],
}: DisplayTextProps): ReactElement {
  return (
    <>
      {splitDisplayText(text, maskMap).map((part, index) =>
        part.span && !part.span.userUnmasked ? (
          <PlaceholderChip key={index} text={part.text} />
        ) : (
          <Fragment key={index}>
            {highlightText(part.text, highlightTerms)}
          </Fragment>
        )
      )}
    </>
  )
}

function highlightText(
  text: string,
  terms: string[]
): (ReactElement | string)[] {
  return splitHighlights(text, terms).map((part, index) =>
    part.isHighlighted ? (
      <ThemedText key={index} weight="bold">
        {part.text}
      </ThemedText>
    ) : (
      part.text
    )
  )
}

import type { ChatMessage } from '@/services/languageModel'
import type { Language } from '@/types/language'
import type { Turn } from '@/types/segment'
import { getSoapKey } from '@/types/soap'
import type { SummaryPreset } from '@/types/summaryRequest'
import { escapePromptText } from './escapePromptText'
import { PROMPT_TEXTS } from './promptTexts'

function buildInstructions(preset: SummaryPreset, language: Language): string {
  const texts = PROMPT_TEXTS[language]
  const lines = [
    texts.task,
    ...texts.rules.map((rule) => `- ${rule}`),
    texts.sectionsHeading,
    ...preset.sections
      .map(getSoapKey)
      .map((key) => `"${key}": ${texts.sectionDescriptions[key]}`),
  ]
  if (preset.instructions !== '') {
    lines.push(
      `${texts.presetHeading} (${escapePromptText(preset.name)}):`,
      escapePromptText(preset.instructions)
    )
  }
  return lines.join('\n')
}

export function formatTranscriptLine(turn: Turn, language: Language): string {
  const label = PROMPT_TEXTS[language].speakerLabels[turn.speaker]
  return `${label}: ${escapePromptText(turn.text)}`
}

/** The instructions come first, so that a growing transcript extends a cached prefix. */
export function buildMessages(
  transcriptLines: string[],
  preset: SummaryPreset,
  language: Language
): ChatMessage[] {
  const userLines = [
    '<transcript>',
    ...transcriptLines,
    '</transcript>',
    PROMPT_TEXTS[language].closingInstruction,
  ]
  return [
    { role: 'system', content: buildInstructions(preset, language) },
    { role: 'user', content: userLines.join('\n') },
  ]
}

export function joinMessageContents(messages: ChatMessage[]): string {
  return messages.map((message) => message.content).join('\n')
}

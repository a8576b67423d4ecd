import Check from 'lucide-react-native/icons/check'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { Banner } from '@/components/Banner'
import { Tag } from '@/components/Tag'
import { ThemedText } from '@/components/ThemedText'
import type { ModelId } from '@/features/models/modelCatalogue'
import { findMemoryIssue } from '@/features/models/modelRequirements'
import { useAppState } from '@/stores/useAppStores'
import { spacing } from '@/theme/metrics'
import { ModelActions } from './ModelActions'
import { ModelButton } from './ModelButton'
import { useModelTexts } from './useModelTexts'

interface ModelRowProps {
  modelId: ModelId
  isRecommended?: boolean
  /** Gives a ready model a Delete button. */
  onDelete?(): void
  /** Gives a ready language model that is not in use a button that chooses it. */
  onChoose?(): void
}

const MIN_TEXT_WIDTH = 130

/** One model with its status and its Download, Cancel and Retry buttons. Put it in a `Card`. */
export function ModelRow({
  modelId,
  isRecommended = false,
  onDelete,
  onChoose,
}: ModelRowProps): ReactElement {
  const { t } = useTranslation()
  const { fontScale } = useWindowDimensions()
  const model = useAppState('models', (state) => state.models[modelId])
  const capacity = useAppState('models', (state) => state.capacity)
  const modelInUseId = useAppState(
    'models',
    (state) => state.readyModels.language?.id
  )
  const isReady = model.status === 'ready'
  const isInUse = modelId === modelInUseId
  const memoryIssue =
    capacity && (isReady || model.status === 'absent')
      ? findMemoryIssue(modelId, capacity, modelInUseId)
      : null
  const isOffered = memoryIssue === null
  const { name, details, statusLine, failure } = useModelTexts(
    model,
    memoryIssue
  )

  return (
    <View style={styles.row}>
      <View style={styles.mainLine}>
        <View style={[styles.texts, { flexBasis: MIN_TEXT_WIDTH * fontScale }]}>
          <ThemedText
            weight="semibold"
            color={isOffered ? 'text' : 'textMuted'}
          >
            {name}
          </ThemedText>
          <ThemedText variant="caption" color="textMuted">
            {details}
          </ThemedText>
          {statusLine !== null && (
            <ThemedText variant="caption" color="textMuted">
              {statusLine}
            </ThemedText>
          )}
          {isReady && isOffered && (
            <Tag
              label={t(isInUse ? 'models.inUse' : 'models.ready')}
              tone={model.kind === 'llm' && !isInUse ? 'neutral' : 'success'}
              icon={Check}
              style={styles.tag}
            />
          )}
          {isRecommended && model.status === 'absent' && (
            <Tag
              label={t('models.recommended')}
              tone="accent"
              style={styles.tag}
            />
          )}
        </View>
        <View style={styles.actions}>
          <ModelActions
            model={model}
            name={name}
            isOffered={isOffered}
            onDelete={onDelete}
          />
        </View>
      </View>
      {failure !== null && <Banner tone="caution" message={failure} />}
      {onChoose && isReady && isOffered && !isInUse && (
        <ModelButton
          name={name}
          label={t('models.use')}
          variant="tinted"
          onPress={onChoose}
        />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  row: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingVertical: 14 },
  // The actions move below the texts when the two do not fit on one line.
  mainLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
  },
  texts: { flexGrow: 1, flexShrink: 1, gap: 2 },
  tag: { paddingTop: spacing.xs },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
    maxWidth: '100%',
  },
})

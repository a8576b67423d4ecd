import Trash from 'lucide-react-native/icons/trash'
import { useRef, useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import ReanimatedSwipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable'
import { createStylesHook } from '@/theme/useTheme'
import { Icon } from './Icon'
import { ListRow, type ListRowProps } from './ListRow'
import { Touchable } from './Touchable'

interface SwipeToDeleteRowProps extends ListRowProps {
  onPress(): void
  onDelete(): void
}

/** A `ListRow` that reveals Delete when swiped left, and offers it as an accessibility action. */
export function SwipeToDeleteRow({
  onPress,
  onDelete,
  ...rowProps
}: SwipeToDeleteRowProps): ReactElement {
  const { t } = useTranslation()
  const styles = useStyles()
  const swipeableRef = useRef<SwipeableMethods>(null)
  const [isRevealed, setIsRevealed] = useState(false)
  const isDeletePendingRef = useRef(false)

  // `close` runs later on the UI thread, and throws if the deletion has unmounted the row.
  function closeBeforeDelete(): void {
    isDeletePendingRef.current = true
    swipeableRef.current?.close()
  }

  function runPendingDelete(): void {
    if (isDeletePendingRef.current) onDelete()
    isDeletePendingRef.current = false
  }

  return (
    <ReanimatedSwipeable
      ref={swipeableRef}
      overshootRight={false}
      childrenContainerStyle={styles.row}
      onSwipeableOpenStartDrag={() => setIsRevealed(true)}
      onSwipeableWillClose={runPendingDelete}
      onSwipeableClose={() => setIsRevealed(false)}
      renderRightActions={() => (
        <Touchable
          aria-label={t('common.delete')}
          aria-hidden={!isRevealed}
          disabled={!isRevealed}
          onPress={closeBeforeDelete}
          style={styles.deleteButton}
        >
          <Icon icon={Trash} color="danger" />
        </Touchable>
      )}
    >
      <ListRow
        {...rowProps}
        onPress={() => {
          if (!isRevealed) onPress()
        }}
        accessibilityActions={[{ name: 'delete', label: t('common.delete') }]}
        onAccessibilityAction={({ nativeEvent }) => {
          if (nativeEvent.actionName === 'delete') onDelete()
        }}
      />
    </ReanimatedSwipeable>
  )
}

const useStyles = createStylesHook((colors) => ({
  row: { backgroundColor: colors.card },
  deleteButton: {
    width: 88,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.dangerTint,
  },
}))

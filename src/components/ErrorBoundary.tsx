import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import { Component, type ReactElement, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Button } from './Button'
import { EmptyState } from './EmptyState'
import { Screen } from './Screen'

/** Replaces children that threw while rendering, and offers to mount them again. */
export class ErrorBoundary extends Component<
  { children: ReactNode },
  { hasError: boolean }
> {
  state = { hasError: false }

  static getDerivedStateFromError(): { hasError: boolean } {
    return { hasError: true }
  }

  render(): ReactNode {
    if (!this.state.hasError) return this.props.children
    return <Fallback onReload={() => this.setState({ hasError: false })} />
  }
}

function Fallback({ onReload }: { onReload(): void }): ReactElement {
  const { t } = useTranslation()
  return (
    <Screen
      footerVariant="plain"
      footer={<Button label={t('common.crash.reload')} onPress={onReload} />}
    >
      <EmptyState
        icon={TriangleAlert}
        tone="caution"
        title={t('common.crash.title')}
        message={t('common.crash.message')}
      />
    </Screen>
  )
}

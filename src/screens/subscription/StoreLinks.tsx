import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Platform } from 'react-native'
import { Button, type ButtonProps } from '@/components/Button'
import { ButtonRow } from '@/components/ButtonRow'
import { useAsyncAction } from '@/components/useAsyncAction'
import {
  LEGAL_URLS,
  MANAGE_SUBSCRIPTION_URLS,
} from '@/features/billing/storeLinks'
import { useAppStores } from '@/stores/useAppStores'

function LinkButton({
  url,
  ...buttonProps
}: Omit<ButtonProps, 'onPress'> & { url: string }): ReactElement {
  const { appLifecycle } = useAppStores().services
  const opening = useAsyncAction(() => appLifecycle.openUrl(url))
  return <Button {...buttonProps} onPress={opening.run} />
}

export function ManageSubscriptionLink(): ReactElement {
  const { t } = useTranslation()
  return (
    <LinkButton
      label={t('subscription.manage')}
      variant="tinted"
      url={Platform.select(MANAGE_SUBSCRIPTION_URLS)}
    />
  )
}

export function LegalLinks(): ReactElement {
  const { t } = useTranslation()
  const { terms, privacy } = LEGAL_URLS
  return (
    <ButtonRow>
      {terms !== null && (
        <LinkButton
          label={t('subscription.terms')}
          variant="plain"
          url={terms}
        />
      )}
      {privacy !== null && (
        <LinkButton
          label={t('subscription.privacy')}
          variant="plain"
          url={privacy}
        />
      )}
    </ButtonRow>
  )
}

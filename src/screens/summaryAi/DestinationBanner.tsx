import Network from 'lucide-react-native/icons/network'
import ShieldCheck from 'lucide-react-native/icons/shield-check'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Banner } from '@/components/Banner'
import { parseServerAddress } from '@/features/summary/remote/serverAddress'
import { isTextMasked, type RemoteAi } from '@/features/summary/summaryRoute'

interface DestinationBannerProps {
  remoteAi: RemoteAi
  url: string
}

/** Says in which form `url` would get text, or gives the rule while `url` is not an address. */
export function DestinationBanner({
  remoteAi,
  url,
}: DestinationBannerProps): ReactElement {
  const { t } = useTranslation()
  const { address } = parseServerAddress(url)
  if (address === null) {
    return (
      <Banner
        tone="neutral"
        message={t(`summaryAi.destination.${remoteAi}Rule`)}
      />
    )
  }
  const { host } = address
  return isTextMasked(remoteAi, address) ? (
    <Banner
      icon={ShieldCheck}
      message={t('summaryAi.destination.masked', { host })}
    />
  ) : (
    <Banner
      tone="caution"
      icon={Network}
      message={t('summaryAi.destination.unmasked', { host })}
    />
  )
}

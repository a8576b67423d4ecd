/**
 * The publisher's own HTTPS pages. Both app stores require them on a paywall, so
 * set them before a release. The paywall shows each link that is set.
 */
export const LEGAL_URLS: Record<'terms' | 'privacy', string | null> = {
  terms: null,
  privacy: null,
}

export const MANAGE_SUBSCRIPTION_URLS = {
  android: 'https://play.google.com/store/account/subscriptions',
  default: 'https://apps.apple.com/account/subscriptions',
}

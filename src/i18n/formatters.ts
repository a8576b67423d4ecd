import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays'
import { differenceInMinutes } from 'date-fns/differenceInMinutes'
import { format } from 'date-fns/format'
import { enGB } from 'date-fns/locale/en-GB'
import { ja } from 'date-fns/locale/ja'
import type { TFunction } from 'i18next'
import prettyBytes from 'pretty-bytes'
import type { Language } from '@/types/language'

/** A `Date` or an ISO 8601 string. */
type DateValue = Date | string

export interface Formatters {
  /** `10:58` */
  formatTime(date: DateValue): string
  /** `1 Mar 2027` */
  formatDate(date: DateValue): string
  /** `Today`, `Yesterday`, `Tomorrow` or `Mon 1 Mar` */
  formatDay(date: DateValue, now: Date): string
  /** `Today 10:58` */
  formatDayAndTime(date: DateValue, now: Date): string
  /** `Today 10:58 · 6 min`, without the duration when it is 0 */
  formatVisitTime(date: DateValue, durationSec: number, now: Date): string
  /** `40 s` or `6 min` */
  formatDuration(durationSec: number): string
  /** `6 min 20 s` */
  formatExactDuration(durationSec: number): string
  /** `3 days left`, `5 hours left` or `20 min left` */
  formatTimeLeft(expiresAt: DateValue, now: Date): string
  /** `1.4 GB` */
  formatBytes(sizeBytes: number): string
}

const DATE_FORMATS = {
  en: { locale: enGB, day: 'EEE d MMM', date: 'd MMM yyyy' },
  ja: { locale: ja, day: 'M月d日(EEE)', date: 'yyyy年M月d日' },
}

/** Rounds to 0.1 GB or 1 MB, because the digit options of pretty-bytes truncate. */
function roundBytes(sizeBytes: number): number {
  if (sizeBytes < 1e6) return sizeBytes
  const stepBytes = sizeBytes < 1e9 ? 1e6 : 1e8
  return Math.round(sizeBytes / stepBytes) * stepBytes
}

export function createFormatters(language: Language, t: TFunction): Formatters {
  const { locale, ...patterns } = DATE_FORMATS[language]

  const formatters: Formatters = {
    formatTime: (date) => format(date, 'HH:mm'),
    formatDate: (date) => format(date, patterns.date, { locale }),
    formatDay(date, now) {
      const dayOffset = differenceInCalendarDays(date, now)
      if (dayOffset === -1) return t('common.time.yesterday')
      if (dayOffset === 0) return t('common.time.today')
      if (dayOffset === 1) return t('common.time.tomorrow')
      return format(date, patterns.day, { locale })
    },
    formatDayAndTime: (date, now) =>
      `${formatters.formatDay(date, now)} ${formatters.formatTime(date)}`,
    formatVisitTime: (date, durationSec, now) =>
      joinDetails([
        formatters.formatDayAndTime(date, now),
        durationSec > 0 && formatters.formatDuration(durationSec),
      ]),
    formatDuration: (durationSec) =>
      durationSec < 60
        ? t('common.time.seconds', { seconds: Math.floor(durationSec) })
        : t('common.time.minutes', { minutes: Math.round(durationSec / 60) }),
    formatExactDuration(durationSec) {
      const minutes = Math.floor(durationSec / 60)
      const seconds = Math.floor(durationSec % 60)
      return minutes === 0 || seconds === 0
        ? formatters.formatDuration(durationSec)
        : t('common.time.minutesAndSeconds', { minutes, seconds })
    },
    formatTimeLeft(expiresAt, now) {
      const minutes = Math.max(1, differenceInMinutes(expiresAt, now))
      const hours = Math.floor(minutes / 60)
      if (hours === 0) return t('common.time.minutesLeft', { minutes })
      if (hours < 24) return t('common.time.hoursLeft', { count: hours })
      return t('common.time.daysLeft', { count: Math.round(hours / 24) })
    },
    formatBytes: (sizeBytes) =>
      prettyBytes(roundBytes(sizeBytes), { locale: language }),
  }
  return formatters
}

/** `04:12`; the minutes pass 59, as in `90:00`. */
export function formatElapsedTime(elapsedMs: number): string {
  const totalSec = Math.floor(elapsedMs / 1000)
  return [Math.floor(totalSec / 60), totalSec % 60]
    .map((value) => String(value).padStart(2, '0'))
    .join(':')
}

/** Joins the parts that are present, as in `SOAP · 6 min`. */
export function joinDetails(
  parts: (string | false | null | undefined)[]
): string {
  return parts.filter(Boolean).join(' · ')
}

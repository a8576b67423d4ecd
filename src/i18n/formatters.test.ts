import { expect, it } from 'vitest'
import { createI18n } from './createI18n'
import { createFormatters, formatElapsedTime } from './formatters'

const en = createFormatters('en', createI18n('en').t)
const ja = createFormatters('ja', createI18n('ja').t)
const now = new Date(2027, 2, 3, 11, 0)

it.each([
  [new Date(2027, 2, 3, 0, 0), 'Today', '今日'],
  [new Date(2027, 2, 2, 23, 59), 'Yesterday', '昨日'],
  [new Date(2027, 2, 4, 1, 0), 'Tomorrow', '明日'],
  [new Date(2027, 2, 1, 12, 0), 'Mon 1 Mar', '3月1日(月)'],
])('names the calendar day of %s', (date, english, japanese) => {
  expect([en.formatDay(date, now), ja.formatDay(date, now)]).toEqual([
    english,
    japanese,
  ])
})

it('joins the time and the duration of a visit', () => {
  const createdAt = new Date(2027, 2, 3, 10, 58).toISOString()

  expect(en.formatVisitTime(createdAt, 380, now)).toBe('Today 10:58 · 6 min')
  expect(ja.formatVisitTime(createdAt, 380, now)).toBe('今日 10:58 · 6分')
  expect(en.formatVisitTime(createdAt, 0, now)).toBe('Today 10:58')
})

it.each([
  [40, '40 s'],
  [60, '1 min'],
  [380, '6 min 20 s'],
])('formats %i seconds exactly', (durationSec, expected) => {
  expect(en.formatExactDuration(durationSec)).toBe(expected)
})

it.each([
  [0, '1 min left'],
  [59, '59 min left'],
  [60, '1 hour left'],
  [24 * 60 - 1, '23 hours left'],
  [24 * 60, '1 day left'],
  [71 * 60, '3 days left'],
])('formats %i minutes until expiry', (minutes, expected) => {
  const expiresAt = new Date(now.getTime() + minutes * 60_000)

  expect(en.formatTimeLeft(expiresAt, now)).toBe(expected)
})

it.each([
  [163_002_883, '163 MB'],
  [1_359_279_776, '1.4 GB'],
  [2_497_280_480, '2.5 GB'],
  [41e9, '41 GB'],
])('formats %i bytes', (sizeBytes, expected) => {
  expect(en.formatBytes(sizeBytes)).toBe(expected)
})

it.each([
  [0, '00:00'],
  [252_999, '04:12'],
  [5_400_000, '90:00'],
])('formats %i ms of elapsed time', (elapsedMs, expected) => {
  expect(formatElapsedTime(elapsedMs)).toBe(expected)
})

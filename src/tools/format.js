import dayjs from 'dayjs'
import 'dayjs/locale/de'
import 'dayjs/locale/es'
import 'dayjs/locale/fr'
import 'dayjs/locale/it'

import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from './durations'

const JUST_NOW_MS = 5 * SECOND_MS
const WEEK_DAY_COUNT = 7

const capitalize = (text) => text.charAt(0).toUpperCase() + text.slice(1)

/** Formats times (24-hour), ages and metric distances in `language`. */
export function createFormatter({ t, language, clock }) {
  // By number of fraction digits. Creating an Intl.NumberFormat is slow on Hermes.
  const numberFormats = {}
  const countDaysSince = (time) => dayjs(clock.now()).startOf('day').diff(dayjs(time).startOf('day'), 'day')

  function formatNumber(value, fractionDigits = 0) {
    numberFormats[fractionDigits] ??= new Intl.NumberFormat(language, {
      minimumFractionDigits: fractionDigits,
      maximumFractionDigits: fractionDigits
    })
    return numberFormats[fractionDigits].format(value)
  }

  function formatTime(time) {
    return dayjs(time).format('HH:mm')
  }

  function formatDay(time) {
    const date = dayjs(time).locale(language)
    const dayCount = countDaysSince(time)
    if (dayCount === 0) return t('common:format.today')
    if (dayCount === 1) return t('common:format.yesterday')
    if (dayCount > 1 && dayCount < WEEK_DAY_COUNT) return capitalize(date.format('dddd'))
    const isCurrentYear = date.isSame(clock.now(), 'year')
    return date.format(isCurrentYear ? t('common:format.datePattern') : t('common:format.dateWithYearPattern'))
  }

  function formatTimeOrDay(time) {
    return countDaysSince(time) === 0 ? formatTime(time) : formatDay(time)
  }

  /** A `time` in the future, which another phone's clock can produce, reads as "just now". */
  function formatAge(time, now = clock.now()) {
    const ageMs = now - time
    if (ageMs < JUST_NOW_MS) return t('common:format.age.justNow')
    if (ageMs < MINUTE_MS) return t('common:format.age.seconds', { value: Math.floor(ageMs / SECOND_MS) })
    if (ageMs < HOUR_MS) return t('common:format.age.minutes', { value: Math.floor(ageMs / MINUTE_MS) })
    if (ageMs < DAY_MS) return t('common:format.age.hours', { value: Math.floor(ageMs / HOUR_MS) })
    return t('common:format.age.days', { count: Math.floor(ageMs / DAY_MS) })
  }

  function formatDuration(durationMs) {
    if (durationMs < MINUTE_MS)
      return t('common:format.duration.seconds', { value: Math.floor(durationMs / SECOND_MS) })
    if (durationMs >= DAY_MS) return t('common:format.duration.days', { count: Math.floor(durationMs / DAY_MS) })

    const hourCount = Math.floor(durationMs / HOUR_MS)
    const minuteCount = Math.floor((durationMs % HOUR_MS) / MINUTE_MS)
    const parts = []
    if (hourCount > 0) parts.push(t('common:format.duration.hours', { value: hourCount }))
    if (minuteCount > 0) parts.push(t('common:format.duration.minutes', { value: minuteCount }))
    return parts.join(' ')
  }

  /** Rounds to 1 m below 100 m, to 10 m below 1 km, to 100 m below 10 km and to 1 km above. */
  function formatDistance(meters) {
    const roundedMeters = meters < 100 ? Math.round(meters) : Math.round(meters / 10) * 10
    if (roundedMeters < 1000) return `${formatNumber(roundedMeters)} m`
    const kilometers = Math.round(meters / 100) / 10
    const hasFraction = kilometers < 10 && !Number.isInteger(kilometers)
    return `${formatNumber(kilometers, hasFraction ? 1 : 0)} km`
  }

  function formatCompassPoint(point) {
    return t(`common:format.compass.${point}`)
  }

  return {
    formatAge,
    formatCompassPoint,
    formatDay,
    formatDistance,
    formatDuration,
    formatNumber,
    formatTime,
    formatTimeOrDay
  }
}

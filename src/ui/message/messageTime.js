import dayjs from 'dayjs'

/**
 * The time that determines the day under which `message` is listed. A chat is in arrival order, so
 * this is the arrival time, except for history, which all arrives at once.
 */
export const getListedTime = (message) => (message.isHistory ? message.createdAt : message.receivedAt)

export const isSameDay = (firstTime, secondTime) => dayjs(firstTime).isSame(secondTime, 'day')

export const formatDayAndTime = (format, time) => `${format.formatDay(time)} ${format.formatTime(time)}`

/** When `message` was written. The day is included when it is not the day under which the message is listed. */
export function formatMessageTime(format, message) {
  const { createdAt } = message
  return isSameDay(createdAt, getListedTime(message))
    ? format.formatTime(createdAt)
    : formatDayAndTime(format, createdAt)
}

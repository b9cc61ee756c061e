import { useEffect } from 'react'
import { AccessibilityInfo } from 'react-native'

import { addListener } from '@reduxjs/toolkit'
import { useTranslation } from 'react-i18next'
import { useDispatch } from 'react-redux'

import { describeMessage, getMemberName } from '../../../i18n'
import { createUnknownMember } from '../../../protocol/reach'
import { selectIsChatVisible } from '../../../store/app'
import { selectMember } from '../../../store/members'
import { messagesArrived } from '../../../store/messages'

function describeArrival(t, state, messages) {
  if (messages.length > 1) return t('chat:list.newCount', { count: messages.length })
  const [message] = messages
  const sender = selectMember(state, message.groupId, message.senderId) ?? createUnknownMember(message.senderId)
  return `${getMemberName(t, sender)}: ${describeMessage(t, message)}`
}

/** The visible chat posts no notifications, so it tells screen readers about new messages itself. */
export function useArrivalAnnouncements(groupId) {
  const { t } = useTranslation()
  const dispatch = useDispatch()

  useEffect(() => {
    function announce({ payload }, { getState }) {
      const messages = payload.messages.filter(({ isHistory, isListed }) => isListed && !isHistory)
      if (payload.groupId !== groupId || messages.length === 0 || !selectIsChatVisible(getState(), groupId)) return
      AccessibilityInfo.announceForAccessibility(describeArrival(t, getState(), messages))
    }
    return dispatch(addListener({ actionCreator: messagesArrived, effect: announce }))
  }, [dispatch, groupId, t])
}

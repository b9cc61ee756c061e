import Share from 'react-native-share'

export const share = {
  /** Resolves also when the user dismisses the sheet. */
  shareText: async ({ title, message }) => void (await Share.open({ title, message, failOnCancel: false }))
}

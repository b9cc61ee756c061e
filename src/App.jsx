import { I18nextProvider } from 'react-i18next'
import { Provider } from 'react-redux'

import { RootNavigator } from './navigation/RootNavigator'
import { UiProvider } from './ui'

/** The user interface of a runtime. The entry point starts the runtime, which keeps running without it. */
export function App({ runtime }) {
  return (
    <Provider store={runtime.store}>
      <I18nextProvider i18n={runtime.i18n}>
        <UiProvider platform={runtime.platform}>
          <RootNavigator onRestart={runtime.start} />
        </UiProvider>
      </I18nextProvider>
    </Provider>
  )
}

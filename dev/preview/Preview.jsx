import { useEffect, useState } from 'react'

import { App } from '../../src/App'
import { addPreviewPhone } from './addPreviewPhone'
import { CompanionPanel } from './CompanionPanel'
import { PhoneControls } from './PhoneControls'

export function Preview({ world }) {
  const [phones, setPhones] = useState([])

  useEffect(() => {
    Promise.all([addPreviewPhone(world, 0), addPreviewPhone(world, 1)]).then(setPhones)
  }, [world])

  async function addPhone() {
    const phone = await addPreviewPhone(world, world.phones.length)
    setPhones((current) => [...current, phone])
  }

  return (
    <>
      {phones.map((phone) => (
        <PhoneColumn key={phone.label} phone={phone} mesh={world.mesh} />
      ))}
      <aside className="side">
        <section>
          <h2>Try it</h2>
          <p>Create a group on one phone. On the other, open Join and press “Scan QR code” under it.</p>
          <button onClick={addPhone}>Add a phone</button>
        </section>
        <CompanionPanel mesh={world.mesh} />
      </aside>
    </>
  )
}

function PhoneColumn({ phone, mesh }) {
  const [restartCount, setRestartCount] = useState(0)

  async function restartPhone() {
    await phone.restart()
    setRestartCount(restartCount + 1)
  }

  return (
    <section className="column" aria-label={phone.label}>
      <h2>{phone.label}</h2>
      <div className="app phone">
        <App key={restartCount} runtime={phone.runtime} />
      </div>
      <PhoneControls phone={phone} mesh={mesh} onRestart={restartPhone} />
    </section>
  )
}

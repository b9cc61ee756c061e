import { sendText } from '../../src/store/outbox'
import { MINUTE_MS } from '../../src/tools/durations'
import { createGroupWorld, ONLINE } from '../support/groups'
import { silenceStorageWarnings } from './support'

silenceStorageWarnings()

const TEXTS = ['First', 'Second']

it.each([1, 2, 3, 4, 5, 6, 7, 8])(
  'when write %d fails, exactly the accepted ones of two concurrent texts arrive',
  async (writeNumber) => {
    const { clock, phones, groupId } = await createGroupWorld([ONLINE, ONLINE])
    const [anna, bruno] = phones
    const { disk } = anna.platform
    let writeCount = 0
    disk.onWrite = () => (disk.isFull = (writeCount += 1) === writeNumber)

    const results = await Promise.allSettled(TEXTS.map((text) => anna.dispatch(sendText(groupId, text))))
    await clock.advance(MINUTE_MS)

    const acceptedTexts = TEXTS.filter((text, index) => results[index].status === 'fulfilled')
    expect((await bruno.readBodies(groupId)).sort()).toEqual(acceptedTexts)
  }
)

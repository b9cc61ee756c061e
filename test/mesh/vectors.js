import { fromHex } from '../../src/tools/bytes'
import vectors from './meshtastic-vectors.json'

export const VECTOR_CASES = vectors.cases

export const getCase = (name) => VECTOR_CASES.find((vectorCase) => vectorCase.name === name)
export const getHexFrames = (name) => getCase(name).frames.map(({ hex }) => hex)
export const getFrames = (name) => getHexFrames(name).map((hex) => fromHex(hex))

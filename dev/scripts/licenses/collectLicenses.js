import fs from 'node:fs'
import path from 'node:path'

import { NON_PACKAGE_WORKS, OWN_WORK, PACKAGE_OVERRIDES } from './declaredWorks'
import { listPackages } from './listPackages'
import { parseLicenseFile } from './parseLicenseFile'

const ROOT_DIRECTORY = path.join(__dirname, '../../..')
const LICENSE_FILE_NAME = /^(licen[cs]e|copying|notice)/i

export const OUTPUT_PATH = path.join(ROOT_DIRECTORY, 'src/screens/LicensesScreen/licenses.json')

function describePackage({ name, directory, license }) {
  const fileNames = fs.readdirSync(path.join(ROOT_DIRECTORY, directory)).sort()
  const files = fileNames.filter((fileName) => LICENSE_FILE_NAME.test(fileName)).map((file) => `${directory}/${file}`)
  const [, override] = PACKAGE_OVERRIDES.find(([pattern]) => pattern.test(name)) ?? []
  const work = { name, license, files, ...override }
  if (!work.license || work.files.length === 0) {
    throw new Error(`${directory} has no licence file or no "license" field. Add it to PACKAGE_OVERRIDES.`)
  }
  return work
}

function listWorks() {
  const nonPackageWorks = Object.entries(NON_PACKAGE_WORKS).map(([name, work]) => ({ name, ...work }))
  const getSortKey = ({ name }) => name.replace('@', '')
  const thirdPartyWorks = [...nonPackageWorks, ...listPackages().map(describePackage)]
  return [OWN_WORK, ...thirdPartyWorks.sort((a, b) => getSortKey(a).localeCompare(getSortKey(b), 'en'))]
}

/**
 * Returns `{ works: [{ name, license, notice, textIndexes }], texts }`. Terms that differ only in case, punctuation
 * or line breaks share one entry of `texts`, and versions of a package with the same licence share one of `works`.
 */
export function collectLicenses() {
  const texts = []
  const textKeys = []

  function addText(terms) {
    const key = terms.toLowerCase().replace(/\W/g, '')
    if (!textKeys.includes(key)) {
      textKeys.push(key)
      texts.push(terms)
    }
    return textKeys.indexOf(key)
  }

  const works = listWorks().map(({ name, license, notice, files }) => {
    const parsedFiles = files.map((file) => parseLicenseFile(fs.readFileSync(path.join(ROOT_DIRECTORY, file), 'utf8')))
    return {
      name,
      license: license.replace(/[()]/g, ''),
      notice: notice ?? parsedFiles.flatMap((file) => file.notice || []).join('\n'),
      textIndexes: parsedFiles.map(({ terms }) => addText(terms))
    }
  })
  const uniqueWorks = new Map(works.map((work) => [JSON.stringify(work), work]))
  return { works: [...uniqueWorks.values()], texts }
}

import { dependencies } from '../../../package.json'
import committedLicenses from '../../../src/screens/LicensesScreen/licenses.json'
import { collectLicenses } from './collectLicenses'
import { listPackages } from './listPackages'
import { parseLicenseFile } from './parseLicenseFile'

const listPackageNames = () => listPackages().map(({ name }) => name)

test('licenses.json is current (run `npm run licenses` after a dependency changes)', () => {
  expect(committedLicenses).toEqual(collectLicenses())
})

test('every direct dependency is listed', () => {
  expect(listPackageNames()).toEqual(expect.arrayContaining(Object.keys(dependencies)))
})

test('a transitive dependency is listed', () => {
  expect(listPackageNames()).toContain('immer')
})

test('a build tool is not listed', () => {
  expect(listPackageNames()).not.toContain('metro')
})

test('the copyright notice is separated from the title and the terms', () => {
  const content =
    'The MIT License (MIT)\r\n\r\nCopyright (c) 2020 Ada\r\n\r\nPermission is hereby granted,\r\nfree.\r\n'

  expect(parseLicenseFile(content)).toEqual({
    notice: 'Copyright (c) 2020 Ada',
    terms: 'Permission is hereby granted, free.'
  })
})

import { dependencies } from '../../../package.json'
import licenses from './licenses.json'

test('the About screen credits every runtime dependency', () => {
  const creditedWorks = licenses.flatMap(({ works }) => works)

  expect(Object.keys(dependencies).filter((name) => !creditedWorks.includes(name))).toEqual([])
})

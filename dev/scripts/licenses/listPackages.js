import { packages } from '../../../package-lock.json'
import { BUILD_TOOLS } from './declaredWorks'

const LAST_PACKAGE_SEGMENT = /\/?node_modules\/(@[^/]+\/)?[^/]+$/

/** Node's module resolution, over the directories in package-lock.json. The project's own directory is ''. */
function resolveDirectory(parentDirectory, name) {
  const directory = [parentDirectory, 'node_modules', name].filter(Boolean).join('/')
  if (directory in packages) return directory
  if (parentDirectory === '') throw new Error(`package-lock.json has no entry for ${name}`)
  return resolveDirectory(parentDirectory.replace(LAST_PACKAGE_SEGMENT, ''), name)
}

/** Returns `{ name, directory, license }` for the direct and transitive runtime dependencies, without BUILD_TOOLS. */
export function listPackages() {
  const packagesByDirectory = new Map()

  function addDependencies(parentDirectory) {
    for (const name of Object.keys(packages[parentDirectory].dependencies ?? {})) {
      const directory = resolveDirectory(parentDirectory, name)
      if (packagesByDirectory.has(directory) || BUILD_TOOLS.some((pattern) => pattern.test(name))) continue
      packagesByDirectory.set(directory, { name, directory, license: packages[directory].license })
      addDependencies(directory)
    }
  }

  addDependencies('')
  return [...packagesByDirectory.values()]
}

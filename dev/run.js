// Usage: node dev/run.js FILE [ARGUMENT...]
// Runs FILE in Node with the module syntax of the app (ES modules without file extensions, JSX).
const path = require('node:path')

require('@babel/register')(require('./babel.node'))

process.argv.splice(1, 1)
require(path.resolve(process.argv[1]))

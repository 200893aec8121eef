// Lets a Node script require the ES modules of this repository.
const path = require('node:path');

require('@babel/register')({cwd: path.resolve(__dirname, '..')});

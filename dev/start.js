// Starts the browser preview on loopback. PORT and DOCUMENTS_DIRECTORY are optional.
const dns = require('node:dns');

const DEFAULT_PORT = '8081';
const port = process.env.PORT || DEFAULT_PORT;

// Metro listens on the first address of `localhost`. Browsers try both; most tools try IPv4 only.
dns.setDefaultResultOrder('ipv4first');

process.env.BROWSER = 'none';
process.argv.splice(2, 0, 'start', __dirname, '--web', '--localhost', '--port', port);
require('../scripts/expo');

// Serves dev/dist. Usage: node scripts/serve-preview.mjs [port]
import http from 'node:http';
import { fileURLToPath } from 'node:url';

import handleRequest from 'serve-handler';

const port = Number(process.argv[2] ?? 8090);
const options = { public: fileURLToPath(new URL('../dev/dist', import.meta.url)) };

http
  .createServer((request, response) => handleRequest(request, response, options))
  .listen(port, () => console.log(`Preview: http://localhost:${port}`));

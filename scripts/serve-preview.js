// Serves dev/dist. Usage: node scripts/serve-preview.js [port]
const http = require('node:http');
const path = require('node:path');

const handleRequest = require('serve-handler');

const port = Number(process.argv[2] ?? 8090);
const options = { public: path.resolve(__dirname, '../dev/dist') };

http
  .createServer((request, response) => handleRequest(request, response, options))
  .listen(port, () => console.log(`Preview: http://localhost:${port}`));

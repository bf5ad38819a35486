// Serves the output of `npm run build:preview` on the loopback port given as the first argument.
const http = require('node:http');
const path = require('node:path');

const serveStaticFiles = require('serve-handler');

const previewDirectory = path.resolve(__dirname, '../dist');

http
  .createServer((request, response) =>
    serveStaticFiles(request, response, { public: previewDirectory }),
  )
  .listen(Number(process.argv[2]), '127.0.0.1');

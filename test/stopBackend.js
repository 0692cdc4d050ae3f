const {once} = require('node:events');

module.exports = async function stopBackend() {
  if (globalThis.backendProcess.kill()) {
    await once(globalThis.backendProcess, 'exit');
  }
};

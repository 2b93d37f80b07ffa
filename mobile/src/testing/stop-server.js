module.exports = () => void globalThis.testServer.kill();

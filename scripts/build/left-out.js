// Stands for every export of the modules that the web app is built without.
function leftOut() {
  throw new Error("This is not in the web build. Take it off LEFT_OUT_OF_WEB in metro.config.js.");
}

module.exports = new Proxy({}, { get: () => leftOut });

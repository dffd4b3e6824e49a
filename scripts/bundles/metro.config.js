module.exports = { ...require("../../metro.config"), transformerPath: require.resolve("./shared-transform") };

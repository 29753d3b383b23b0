const { getConfig } = require("expo/config");
const path = require("node:path");

const { name, slug, scheme } = getConfig(path.dirname(__dirname), { skipPlugins: true }).exp;

module.exports = {
    name,
    slug,
    scheme,
    userInterfaceStyle: "automatic",
    platforms: ["ios", "android", "web"],
};

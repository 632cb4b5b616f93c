const { execSync } = require("node:child_process");

/** The route tests start the server, which must be today's. Bundling it takes about a second. */
module.exports = () => {
  execSync("npm run --silent build -- --server-only", { cwd: "..", stdio: "inherit" });
};

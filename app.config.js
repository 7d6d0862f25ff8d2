// Adds to app.json where a phone finds its server. Browsers use the one that served them.
module.exports = ({ config }) => ({
  ...config,
  extra: { serverUrl: process.env.GANTRY_SERVER_URL || undefined, serverPort: Number(process.env.PORT || 3000) },
});

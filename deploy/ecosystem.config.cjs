// An example for pm2. Both processes read /opt/chalkmark/.env and share one database.
const PORTS = [3000, 3001];

module.exports = {
  apps: PORTS.map(port => ({
    name: `chalkmark-${port}`,
    cwd: '/opt/chalkmark',
    script: 'dist/server.js',
    env: {NODE_ENV: 'production', PORT: port},
    // The server gives running requests 5 s to finish.
    kill_timeout: 10_000,
    exp_backoff_restart_delay: 200,
  })),
};

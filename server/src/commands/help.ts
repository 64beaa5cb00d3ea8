export const HELP = `Usage: pouch-tracker [command]

Runs the Pouch Tracker server, and the app in a browser.

Commands:
  serve               Serve the API and the app. This is the default.
  demo                Serve, with a sample account that has a history. Local servers only.
  console             Open the embedded database to psql, while the server is stopped.
  deletions           Print the one-way hashes of deleted accounts, to keep beside backups.
  after-restore FILE  Ready a restored database, given that list. "-" reads standard input.

Options:
  -h, --help          Show this text.
  -v, --version       Show the version.

Settings are environment variables. A local server needs none.
  PORT, HOST          Where to listen. Default: 8080 on 127.0.0.1.
  PUBLIC_URL          The address that people use. Default: http://localhost:PORT.
  DATA_DIR            The embedded database's folder. Default: ~/.pouch-tracker.
  DATABASE_URL        A PostgreSQL database to use instead.
  SMTP_URL, MAIL_FROM The mail server and sender. Without them, codes are printed here.
  TLS_CERT, TLS_KEY   PEM files with which to serve HTTPS.
  TRUST_PROXY         The addresses of a proxy that serves HTTPS in front.
  GOOGLE_CLIENT_ID, GOOGLE_CLIENT_SECRET, GOOGLE_ISSUER
                      Turn on "Continue with Google".
  BILLING             "sandbox" allows test purchases on a public server.

A server is public when HOST or PUBLIC_URL is not loopback. It then needs HTTPS,
PostgreSQL and SMTP.`;

# Copy .env.example to .env, fill it in, and run: docker compose up -d --build
name: pouch-tracker

services:
  # It has no network: the server reaches it through a shared Unix socket.
  database:
    image: postgres:17
    restart: unless-stopped
    network_mode: none
    # Terse errors quote no row's values.
    command: postgres -c log_error_verbosity=terse
    environment:
      POSTGRES_USER: pouch
      POSTGRES_HOST_AUTH_METHOD: trust
    volumes:
      - database:/var/lib/postgresql/data
      - socket:/var/run/postgresql
    healthcheck:
      test: pg_isready -h 127.0.0.1 -U pouch
      interval: 5s
      retries: 12

  server:
    build:
      context: ..
      dockerfile: deploy/Dockerfile
    restart: unless-stopped
    depends_on:
      database:
        condition: service_healthy
    environment:
      PUBLIC_URL: https://${DOMAIN:?Set DOMAIN in deploy/.env}
      DATABASE_URL: postgres://pouch@localhost/pouch?host=/var/run/postgresql
      TRUST_PROXY: 172.30.80.10
      SMTP_URL: ${SMTP_URL:?Set SMTP_URL in deploy/.env}
      MAIL_FROM: ${MAIL_FROM:-}
      GOOGLE_CLIENT_ID: ${GOOGLE_CLIENT_ID:-}
      GOOGLE_CLIENT_SECRET: ${GOOGLE_CLIENT_SECRET:-}
      BILLING: ${BILLING:-}
    volumes:
      - socket:/var/run/postgresql
    healthcheck:
      test: node -e "fetch('http://127.0.0.1:8080/health').then((r) => process.exit(+!r.ok))"
      interval: 15s

  proxy:
    image: caddy:2
    restart: unless-stopped
    depends_on:
      - server
    environment:
      DOMAIN: ${DOMAIN}
      SERVER_ADDRESS: server:8080
    ports:
      - 80:80
      - 443:443
    networks:
      default:
        ipv4_address: 172.30.80.10
    volumes:
      - ./Caddyfile:/etc/caddy/Caddyfile:ro
      - certificates:/data

networks:
  default:
    ipam:
      config:
        # Other containers get addresses from the upper half, so none can take the proxy's.
        - subnet: 172.30.80.0/24
          ip_range: 172.30.80.128/25

volumes:
  database:
  socket:
  certificates:

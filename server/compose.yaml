# Two instances behind Caddy, which obtains the TLS certificate for DOMAIN.
name: kinpact

x-server: &server
  build: .
  environment:
    DATABASE_URL: postgres://kinpact:${POSTGRES_PASSWORD:?set POSTGRES_PASSWORD}@database/kinpact
    TRUSTED_PROXY_COUNT: 1

services:
  database:
    image: postgres:17
    restart: unless-stopped
    environment:
      POSTGRES_USER: kinpact
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD}
    volumes:
      - database:/var/lib/postgresql/data
    healthcheck:
      test: [CMD, pg_isready, --host=localhost, --username=kinpact]
      interval: 2s
      retries: 30

  migrate:
    <<: *server
    command: [node, dist/migrate.js]
    depends_on:
      database: { condition: service_healthy }

  server:
    <<: *server
    restart: unless-stopped
    deploy: { replicas: 2 }
    depends_on:
      migrate: { condition: service_completed_successfully }

  proxy:
    image: caddy:2
    restart: unless-stopped
    command: [caddy, reverse-proxy, --from, '${DOMAIN:?set DOMAIN}', --to, 'server:3000']
    ports: ['80:80', '443:443']
    volumes:
      - certificates:/data
    depends_on: [server]

volumes:
  database:
  certificates:

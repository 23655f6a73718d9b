# Copy .env.example to .env, fill it in, and run `docker compose up --detach --build`.
name: student-deals

x-service: &service
  restart: unless-stopped
  logging:
    driver: local

x-database-url: &database-url postgres://deals:${POSTGRES_PASSWORD:?Set it in .env}@db/deals

services:
  db:
    <<: *service
    image: postgres:15-bookworm
    # PostgreSQL's error lines quote the values of the failed statement. The app logs the error without them.
    command: postgres -c log_min_messages=log -c log_min_error_statement=panic
    environment:
      POSTGRES_USER: deals
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:?Set it in .env}
    shm_size: 256mb
    volumes:
      - database:/var/lib/postgresql/data
    healthcheck:
      test: pg_isready --host=127.0.0.1 --username=deals
      interval: 5s
      start_period: 60s

  app:
    <<: *service
    build: .
    init: true
    # The server exits within 20 seconds.
    stop_grace_period: 30s
    environment:
      DATABASE_URL: *database-url
      PUBLIC_URL: ${PUBLIC_URL:?Set it in .env}
      SMTP_URL: ${SMTP_URL:?Set it in .env}
      MAIL_FROM: ${MAIL_FROM:?Set it in .env}
      MODERATOR_EMAILS: ${MODERATOR_EMAILS:-}
      STUDENT_EMAIL_DOMAINS: ${STUDENT_EMAIL_DOMAINS:-}
      GOOGLE_CLIENT_IDS: ${GOOGLE_CLIENT_IDS:-}
      MAP_TILE_URL: ${MAP_TILE_URL:-}
      CONTACT_EMAIL: ${CONTACT_EMAIL:-}
      APP_ID: ${APP_ID:-}
      APPLE_TEAM_ID: ${APPLE_TEAM_ID:-}
      ANDROID_CERT_FINGERPRINTS: ${ANDROID_CERT_FINGERPRINTS:-}
      TRUST_PROXY: 1
    volumes:
      - files:/data
    depends_on:
      db:
        condition: service_healthy

  caddy:
    <<: *service
    image: caddy:2
    environment:
      PUBLIC_URL: ${PUBLIC_URL:?Set it in .env}
    ports:
      - 80:80
      - 443:443
      - 443:443/udp
    volumes:
      - ./Caddyfile:/etc/caddy/Caddyfile:ro
      - certificates:/data
    depends_on:
      - app

  backup:
    <<: *service
    image: postgres:15-bookworm
    init: true
    stop_signal: SIGTERM
    entrypoint: bash
    command: /deploy/daily.sh
    environment:
      DATABASE_URL: *database-url
      DATA_DIR: /data
      BACKUP_DIR: /backups
      BACKUP_KEEP_DAYS: ${BACKUP_KEEP_DAYS:-7}
    volumes:
      - ./deploy:/deploy:ro
      - ./backups:/backups
      - files:/data
    depends_on:
      app:
        condition: service_healthy

volumes:
  database:
  files:
  certificates:

# One-host installation. Copy .env.example to .env first; docs/deployment.md has the steps.
name: walkround

services:
  server:
    build: ../server
    restart: unless-stopped
    # Longer than the 20 seconds that the server gives requests in progress.
    stop_grace_period: 30s
    ports:
      - 127.0.0.1:8080:8080
    environment:
      DATABASE_URL: postgres://walkround:${POSTGRES_PASSWORD:?}@postgres/walkround?sslmode=disable
      REDIS_URL: redis://:${REDIS_PASSWORD:?}@redis:6379
      JWT_SECRET: ${JWT_SECRET:?}
      S3_ENDPOINT: http://store:8333
      S3_BUCKET: walkround
      S3_ACCESS_KEY_ID: walkround
      S3_SECRET_ACCESS_KEY: ${S3_SECRET_ACCESS_KEY:?}
      SMTP_HOST: ${SMTP_HOST:-}
      SMTP_PORT: ${SMTP_PORT:-}
      SMTP_SECURITY: ${SMTP_SECURITY:-}
      SMTP_USERNAME: ${SMTP_USERNAME:-}
      SMTP_PASSWORD: ${SMTP_PASSWORD:-}
      SMTP_FROM: ${SMTP_FROM:-}
    depends_on:
      postgres: { condition: service_healthy }
      redis: { condition: service_started }
      store: { condition: service_started }

  postgres:
    image: postgres:15
    restart: unless-stopped
    shm_size: 256mb
    environment:
      POSTGRES_USER: walkround
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:?}
    healthcheck:
      test: [CMD, pg_isready, --host, 127.0.0.1, --username, walkround]
      interval: 5s
      retries: 12
    volumes:
      - postgres:/var/lib/postgresql/data

  redis:
    image: redis:7
    restart: unless-stopped
    # Nothing is written to disk, because queued mail holds temporary passwords.
    command: [redis-server, --save, '', --requirepass, '${REDIS_PASSWORD:?}']

  store:
    image: chrislusf/seaweedfs:4.18
    restart: unless-stopped
    # Only the S3 API checks credentials, so the other listeners stay on the container's loopback.
    command:
      - server
      - -s3
      - -dir=/data
      - -ip=127.0.0.1
      - -s3.ip.bind=0.0.0.0
      - -s3.port.iceberg=0
      - -volume.max=0
      - -volume.preStopSeconds=0
      - -master.volumeSizeLimitMB=1024
      - -master.telemetry=false
    environment:
      AWS_ACCESS_KEY_ID: walkround
      AWS_SECRET_ACCESS_KEY: ${S3_SECRET_ACCESS_KEY:?}
    # For backups from the host.
    ports:
      - 127.0.0.1:8333:8333
    volumes:
      - store:/data

volumes:
  postgres:
  store:

# A single-host deployment behind a TLS proxy. docs/deployment.md describes the settings.
name: emcee

x-server: &server
  build: .
  image: emcee-server
  restart: unless-stopped
  env_file: .env
  environment:
    DATABASE_URL: postgresql://emcee:${POSTGRES_PASSWORD:?}@postgres/emcee
    REDIS_URL: redis://redis
    REDIS_PREFIX: emcee
    ATTACHMENT_DIRECTORY: /data
    TRUSTED_PROXY_COUNT: 1
  volumes:
    - attachments:/data
  depends_on:
    migrations: { condition: service_completed_successfully }
    redis: { condition: service_started }

services:
  migrations:
    <<: *server
    command: flask db upgrade
    restart: 'no'
    depends_on:
      postgres: { condition: service_healthy }

  web:
    <<: *server
    ports:
      - 127.0.0.1:8000:8000
    ulimits:
      nofile: 65536

  deadline-worker:
    <<: *server
    command: celery --app=worker:celery_app worker --pool=threads --concurrency=8 --queues=emcee.deadlines

  slow-worker:
    <<: *server
    command: celery --app=worker:celery_app worker --pool=threads --concurrency=64 --queues=emcee.slow
    # On SIGTERM it finishes its jobs, and an image can take 120 s.
    stop_grace_period: 130s

  beat:
    <<: *server
    command: celery --app=worker:celery_app beat --schedule=/tmp/beat-schedule

  postgres:
    image: postgres:15
    restart: unless-stopped
    environment:
      POSTGRES_USER: emcee
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:?}
    volumes:
      - database:/var/lib/postgresql/data
    healthcheck:
      test: pg_isready --host 127.0.0.1 --username emcee
      interval: 5s

  redis:
    image: redis:7
    restart: unless-stopped
    command: redis-server --save '' --appendonly no

volumes:
  attachments:
  database:

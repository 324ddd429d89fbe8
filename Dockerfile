# One image for the web server, the workers and the operator's commands.

FROM node:20-slim AS web-app
WORKDIR /build
COPY package.json package-lock.json .npmrc ./
RUN npm ci
COPY . .
RUN npm run export:web -- --output-dir dist

FROM python:3.11-slim AS server-packages
WORKDIR /app
RUN pip install --no-cache-dir poetry==2.5.4
COPY server/pyproject.toml server/poetry.lock server/poetry.toml ./
RUN poetry install --only main --compile --no-interaction

FROM python:3.11-slim
WORKDIR /app
RUN useradd --system emcee && install --directory --owner emcee /data
COPY --from=server-packages /app/.venv .venv
COPY --from=web-app /build/dist web
COPY server/emcee_server emcee_server
COPY server/migrations migrations
COPY server/cli.py server/wsgi.py server/worker.py server/gunicorn.conf.py ./
ENV PATH=/app/.venv/bin:$PATH FLASK_APP=cli WEB_DIRECTORY=/app/web
USER emcee
EXPOSE 8000
CMD ["gunicorn", "--bind=0.0.0.0:8000", "wsgi:app"]

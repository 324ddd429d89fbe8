"""Production entry for Celery (`celery -A worker:celery_app`) and commands (`flask -A worker`)."""

from emcee_server.production import create_production_app

app = create_production_app()
celery_app = app.extensions["celery"]

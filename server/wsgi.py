"""Production web entry: `gunicorn wsgi:app`."""

from emcee_server.places.cities import load_city_indexes
from emcee_server.production import create_production_app

app = create_production_app("gevent")
load_city_indexes()

from dev.app import create_app

app = create_app("gevent")

import gc
from uuid import UUID

from celery import Celery
from celery.signals import worker_ready
from flask import Flask

from emcee_server.database import db
from emcee_server.jobs.definitions import PERIODIC_TASKS
from emcee_server.jobs.runner import run_job
from emcee_server.jobs.service import RUN_JOB_TASK_NAME, get_queue_name
from emcee_server.settings import Settings

RUN_PERIODIC_TASK_NAME = "run_periodic_task"


@worker_ready.connect
def _freeze_imported_objects(**_arguments: object) -> None:
    # Otherwise each full garbage collection pauses every job to visit the imported modules.
    gc.freeze()


def create_celery_app(app: Flask, settings: Settings) -> Celery:
    celery_app = Celery("emcee", broker=settings.redis_url, set_as_current=False)
    celery_app.conf.update(
        task_ignore_result=True,
        # The sweep repeats a lost trigger, so a request never waits for the broker to return.
        task_publish_retry=False,
        broker_transport_options={
            "global_keyprefix": f"{settings.redis_prefix}:",
            "socket_connect_timeout": 2,
            "max_retries": 0,
        },
        broker_connection_retry_on_startup=True,
        broker_connection_max_retries=None,
        worker_enable_remote_control=False,
        worker_hijack_root_logger=False,
        # With a prefetch limit, the threads pool stalls for up to a second between batches.
        worker_prefetch_multiplier=0,
        beat_schedule={
            name: {
                "task": RUN_PERIODIC_TASK_NAME,
                "args": [name],
                "schedule": task.interval,
                "options": {
                    "queue": get_queue_name(settings.redis_prefix, task.queue),
                    "expires": task.interval.total_seconds(),
                },
            }
            for name, task in PERIODIC_TASKS.items()
        },
    )

    @celery_app.task(name=RUN_JOB_TASK_NAME, shared=False)
    def run_job_in_context(job_id: str) -> None:
        with app.app_context():
            run_job(UUID(job_id))

    @celery_app.task(name=RUN_PERIODIC_TASK_NAME, shared=False)
    def run_periodic_task(name: str) -> None:
        with app.app_context():
            PERIODIC_TASKS[name].handler()
            db.session.commit()

    return celery_app

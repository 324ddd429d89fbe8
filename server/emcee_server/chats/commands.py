import click
from flask.cli import with_appcontext

from emcee_server.chats.models import SyncEpoch
from emcee_server.database import db


@click.command("reset-sync-epoch")
@with_appcontext
def reset_sync_epoch() -> None:
    """Make every client refetch its threads. Run it after restoring a backup."""
    epoch = SyncEpoch()
    db.session.add(epoch)
    db.session.commit()
    click.echo(f"The sync epoch is now {epoch.id}.")


COMMANDS = [reset_sync_epoch]

from sqlalchemy import event

from emcee_server.database import db


def count_queries(function):
    """Return how many SQL statements `function` executes."""
    statements = []

    def record_statement(connection, cursor, statement, *_):
        statements.append(statement)

    db.session.commit()
    event.listen(db.engine, "before_cursor_execute", record_statement)
    try:
        function()
    finally:
        event.remove(db.engine, "before_cursor_execute", record_statement)
    return len(statements)
